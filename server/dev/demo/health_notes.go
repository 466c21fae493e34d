package demo

func (s *seeder) seedHealthNotes() {}

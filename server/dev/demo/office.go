package demo

func (s *seeder) seedOffice() {}

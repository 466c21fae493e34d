package demo

func (s *seeder) seedDocuments() {}

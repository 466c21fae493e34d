package demo

func (s *seeder) seedHomeSchool() {}

package demo

func (s *seeder) seedLessons() {}

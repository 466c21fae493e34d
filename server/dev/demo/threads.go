package demo

func (s *seeder) seedThreads() {}

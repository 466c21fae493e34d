package demo

func (s *seeder) seedAllowance() {}

package demo

func (s *seeder) seedNotices() {}

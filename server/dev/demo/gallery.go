package demo

func (s *seeder) seedGallery() {}

package api

func (r *router) registerLessonRoutes() {}

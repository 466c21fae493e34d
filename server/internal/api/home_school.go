package api

func (r *router) registerHomeSchoolRoutes() {}

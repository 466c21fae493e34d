package api

func (r *router) registerThreadRoutes() {}

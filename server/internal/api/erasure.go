package api

func (r *router) registerErasureRoutes() {}

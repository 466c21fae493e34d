package api

func (r *router) registerAllowanceRoutes() {}

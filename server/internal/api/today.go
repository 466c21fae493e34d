package api

func (r *router) registerTodayRoutes() {}

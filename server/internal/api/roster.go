package api

func (r *router) registerRosterRoutes() {}

package api

func (r *router) registerOfficeRoutes() {}

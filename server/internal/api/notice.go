package api

func (r *router) registerNoticeRoutes() {}

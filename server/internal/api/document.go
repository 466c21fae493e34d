package api

func (r *router) registerDocumentRoutes() {}

package api

func (r *router) registerHealthNoteRoutes() {}

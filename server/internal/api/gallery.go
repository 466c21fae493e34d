package api

func (r *router) registerGalleryRoutes() {}

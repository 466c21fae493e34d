package api

func (r *router) registerReceiptRoutes() {}

package api

func (r *router) registerRecordExportRoutes() {}

package api

func (r *router) registerNoticeRoutes() {
	handle(r, newOperation("listNotices", "GET /notices"), r.portal.ListNotices)
	handle(r, newOperation("createNotice", "POST /notices"), r.portal.CreateNotice)
	handle(r, newOperation("getNotice", "GET /notices/{id}"), withID(r.portal.GetNotice))
	handle(r, newOperation("editNotice", "PUT /notices/{id}"), withIDAndBody(r.portal.EditNotice))
	handle(r, newOperation("pinNotice", "PUT /notices/{id}/pin"), withIDAndBody(r.portal.PinNotice))
	handleCommand(r, newOperation("removeNotice", "DELETE /notices/{id}"), commandWithID(r.portal.RemoveNotice))
}

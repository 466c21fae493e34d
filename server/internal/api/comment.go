package api

func (r *router) registerCommentRoutes() {
	handle(r, newOperation("listComments", "GET /comments"), r.portal.ListComments)
	handle(r, newOperation("createComment", "POST /comments"), r.portal.CreateComment)
	handle(r, newOperation("editComment", "PUT /comments/{id}"), withIDAndBody(r.portal.EditComment))
	handle(r, newOperation("translateComment", "PUT /comments/{id}/translation"), withIDAndBody(r.portal.TranslateComment))
	handleCommand(r, newOperation("removeComment", "DELETE /comments/{id}"), commandWithID(r.portal.RemoveComment))
}

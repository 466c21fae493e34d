package api

func (r *router) registerThreadRoutes() {
	handle(r, newOperation("listThreads", "GET /threads"), r.portal.ListThreads)
	handle(r, newOperation("createThread", "POST /threads"), r.portal.CreateThread)
	handle(r, newOperation("getThread", "GET /threads/{id}"), withID(r.portal.GetThread))
	handle(r, newOperation("editThread", "PUT /threads/{id}"), withIDAndBody(r.portal.EditThread))
	handle(r, newOperation("setThreadStatus", "PUT /threads/{id}/status"), withIDAndBody(r.portal.SetThreadStatus))
	handleCommand(r, newOperation("removeThread", "DELETE /threads/{id}"), commandWithID(r.portal.RemoveThread))
}

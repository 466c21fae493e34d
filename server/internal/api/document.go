package api

func (r *router) registerDocumentRoutes() {
	handle(r, newOperation("listDocuments", "GET /documents"), r.portal.ListDocuments)
	handle(r, newOperation("createDocument", "POST /documents"), r.portal.CreateDocument)
	handle(r, newOperation("getDocument", "GET /documents/{id}"), withID(r.portal.GetDocument))
	handleCommand(r, newOperation("removeDocument", "DELETE /documents/{id}"), commandWithID(r.portal.RemoveDocument))
}

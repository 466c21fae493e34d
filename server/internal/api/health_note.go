package api

func (r *router) registerHealthNoteRoutes() {
	handle(r, newOperation("getHealthNote", "GET /students/{id}/health-note"), withID(r.portal.GetHealthNote))
	handle(r, newOperation("setHealthNote", "PUT /students/{id}/health-note"), withIDAndBody(r.portal.SetHealthNote))
}

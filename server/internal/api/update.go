package api

func (r *router) registerUpdateRoutes() {
	handle(r, newOperation("listUpdates", "GET /updates"), r.portal.ListUpdates)
	handle(r, newOperation("postUpdates", "POST /updates"), r.portal.PostUpdates)
	handle(r, newOperation("getUpdate", "GET /updates/{id}"), withID(r.portal.GetUpdate))
	handle(r, newOperation("editUpdate", "PUT /updates/{id}"), withIDAndBody(r.portal.EditUpdate))
	handle(r, newOperation("translateUpdate", "PUT /updates/{id}/translation"), withIDAndBody(r.portal.TranslateUpdate))
	handleCommand(r, newOperation("removeUpdate", "DELETE /updates/{id}"), commandWithID(r.portal.RemoveUpdate))
	handle(r, newOperation("getSkillProgress", "GET /students/{id}/skill-progress"), withID(r.portal.GetSkillProgress))
}

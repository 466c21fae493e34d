package api

func (r *router) registerAllowanceRoutes() {
	handle(r, newOperation("getAllowanceLedger", "GET /students/{id}/allowance"), withID(r.portal.GetAllowanceLedger))
	handle(r, newOperation("getAllowanceSheet", "GET /allowance-sheet"), r.portal.GetAllowanceSheet)
	handle(r, newOperation("addAllowanceWeek", "POST /allowance-entries"), r.portal.AddAllowanceWeek)
	handle(r, newOperation("correctAllowanceEntry", "PUT /allowance-entries/{id}"), withIDAndBody(r.portal.CorrectAllowanceEntry))
	handleCommand(r, newOperation("removeAllowanceEntry", "DELETE /allowance-entries/{id}"), commandWithID(r.portal.RemoveAllowanceEntry))
}

package api

func (r *router) registerAlertRoutes() {
	handle(r, newOperation("listAlerts", "GET /alerts"), r.portal.ListAlerts)
	handle(r, newOperation("countUnreadAlerts", "GET /alerts/unread"), withoutInput(r.portal.CountUnreadAlerts))
	handle(r, newOperation("getAlert", "GET /alerts/{id}"), withID(r.portal.GetAlert))
	handleCommand(r, newOperation("markAlertsRead", "POST /alerts/read"), commandWithBody(r.portal.MarkAlertsRead))
	handleCommand(r, newOperation("recordOpening", "POST /openings"), commandWithBody(r.portal.RecordOpening))
}

package api

func (r *router) registerReceiptRoutes() {
	handle(r, newOperation("listReceipts", "GET /receipts"), r.portal.ListReceipts)
	handle(r, newOperation("remindParents", "POST /receipts/reminders"), r.portal.RemindParents)
	handle(r, newOperation("getAcknowledgement", "GET /acknowledgements"), r.portal.GetAcknowledgement)
	handle(r, newOperation("acknowledgeUrgentItem", "POST /acknowledgements"), withBody(r.portal.AcknowledgeUrgentItem))
}

package api

func (r *router) registerTodayRoutes() {
	handle(r, newOperation("getToday", "GET /today"), withoutInput(r.portal.GetToday))
}

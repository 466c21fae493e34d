package api

func (r *router) registerStudentRoutes() {
	handle(r, newOperation("listSessions", "GET /sessions"), r.portal.ListSessions)
	handle(r, newOperation("getSession", "GET /sessions/{id}"), withID(r.portal.GetSession))
	handle(r, newOperation("listStudents", "GET /students"), r.portal.ListStudents)
	handle(r, newOperation("getStudent", "GET /students/{id}"), withID(r.portal.GetStudent))
	handle(r, newOperation("getHome", "GET /students/{id}/home"), withID(r.portal.GetHome))
}

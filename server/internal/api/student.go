package api

func (r *router) registerStudentRoutes() {
	handle(r, newOperation("listSessions", "GET /sessions"), r.portal.ListSessions)
	handle(r, newOperation("getSession", "GET /sessions/{id}"), withID(r.portal.GetSession))
	handle(r, newOperation("listStudents", "GET /students"), r.portal.ListStudents)
	handle(r, newOperation("getStudent", "GET /students/{id}"), withID(r.portal.GetStudent))
	handle(r, newOperation("getHome", "GET /students/{id}/home"), withID(r.portal.GetHome))
	handle(r, newOperation("setPhotoConsent", "PUT /students/{id}/photo-consent"), withIDAndBody(r.portal.SetPhotoConsent))
	handle(r, newOperation("setStudentAvatar", "PUT /students/{id}/avatar"), withIDAndBody(r.portal.SetStudentAvatar))
}

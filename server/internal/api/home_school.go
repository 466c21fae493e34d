package api

func (r *router) registerHomeSchoolRoutes() {
	handle(r, newOperation("getHomeSchool", "GET /students/{id}/home-school"), withID(r.portal.GetHomeSchool))
	handle(r, newOperation("getSubmission", "GET /submissions/{id}"), withID(r.portal.GetSubmission))
	handle(r, newOperation("submitAnswer", "POST /answers"), r.portal.SubmitAnswer)
	handle(r, newOperation("reviewAnswer", "POST /reviews"), r.portal.ReviewAnswer)
	handle(r, newOperation("getReviewQueue", "GET /review-queue"), r.portal.GetReviewQueue)

	handle(r, newOperation("getMissionPlan", "GET /sessions/{id}/missions"), withID(r.portal.GetMissionPlan))
	handle(r, newOperation("createMission", "POST /missions"), r.portal.CreateMission)
	handle(r, newOperation("copyMissions", "POST /mission-copies"), r.portal.CopyMissions)
	handle(r, newOperation("getMission", "GET /missions/{id}"), withID(r.portal.GetMission))
	handle(r, newOperation("editMission", "PUT /missions/{id}"), withIDAndBody(r.portal.EditMission))
	handleCommand(r, newOperation("removeMission", "DELETE /missions/{id}"), commandWithID(r.portal.RemoveMission))
	handle(r, newOperation("listMissionSubmissions", "GET /missions/{id}/submissions"), r.portal.ListMissionSubmissions)
}

package api

import (
	"github.com/gofiber/fiber/v3"

	"anbu/server/internal/model"
)

func (r *router) registerOfficeRoutes() {
	handle(r, newOperation("getOfficeOverview", "GET /office/overview"), withoutInput(r.portal.GetOfficeOverview))
	handle(r, newOperation("listOfficeOverdueThreads", "GET /office/overdue-threads"), r.portal.ListOfficeOverdueThreads)
	handle(r, newOperation("listAuditEntries", "GET /audit-entries"), r.portal.ListAuditEntries)

	handle(r, newOperation("createSession", "POST /sessions"), r.portal.CreateSession)
	handle(r, newOperation("editSession", "PUT /sessions/{id}"), withIDAndBody(r.portal.EditSession))
	handle(r, newOperation("inviteSessionParents", "POST /sessions/{id}/invitations"), r.portal.InviteSessionParents)
	r.handleDownload(newOperation("exportSession", "GET /sessions/{id}/export"), func(c fiber.Ctx, user model.User) error {
		file, err := r.portal.ExportSession(c.Context(), user, c.Params("id"))
		if err != nil {
			return err
		}
		return sendWorkbook(c, file)
	})

	handle(r, newOperation("createStudent", "POST /students"), r.portal.CreateStudent)
	handle(r, newOperation("editStudent", "PUT /students/{id}"), withIDAndBody(r.portal.EditStudent))
	handleCommand(r, newOperation("linkParent", "PUT /students/{id}/parents/{parentId}"), r.portal.LinkParent)
	handleCommand(r, newOperation("unlinkParent", "DELETE /students/{id}/parents/{parentId}"), r.portal.UnlinkParent)
	handleCommand(r, newOperation("assignTeacher", "POST /office/assign-teacher"), commandWithBody(r.portal.AssignTeacher))
	handleCommand(r, newOperation("unassignTeacher", "POST /office/unassign-teacher"), commandWithBody(r.portal.UnassignTeacher))

	handle(r, newOperation("listUsers", "GET /users"), r.portal.ListUsers)
	handle(r, newOperation("createUser", "POST /users"), r.portal.CreateUser)
	handle(r, newOperation("getUser", "GET /users/{id}"), withID(r.portal.GetUser))
	handle(r, newOperation("editUser", "PUT /users/{id}"), withIDAndBody(r.portal.EditUser))
	handle(r, newOperation("deactivateUser", "POST /users/{id}/deactivate"), withID(r.portal.DeactivateUser))
	handle(r, newOperation("reactivateUser", "POST /users/{id}/reactivate"), withID(r.portal.ReactivateUser))
	handle(r, newOperation("inviteUser", "POST /users/{id}/invitation"), withID(r.portal.InviteUser))
}

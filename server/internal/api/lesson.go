package api

import (
	"github.com/gofiber/fiber/v3"

	"anbu/server/internal/access"
	"anbu/server/internal/media"
	"anbu/server/internal/model"
	"anbu/server/internal/portal"
)

func (r *router) registerLessonRoutes() {
	handle(r, newOperation("listLessons", "GET /lessons"), r.portal.ListLessons)
	handle(r, newOperation("scheduleLessons", "POST /lessons"), r.portal.ScheduleLessons)
	handle(r, newOperation("getLesson", "GET /lessons/{id}"), withID(r.portal.GetLesson))
	handle(r, newOperation("moveLesson", "PUT /lessons/{id}/time"), withIDAndBody(r.portal.MoveLesson))
	handle(r, newOperation("cancelLesson", "POST /lessons/{id}/cancel"), withID(r.portal.CancelLesson))
	handleCommand(r, newOperation("removeLesson", "DELETE /lessons/{id}"), commandWithID(r.portal.RemoveLesson))
	handle(r, newOperation("listLessonTeachers", "GET /students/{id}/lesson-teachers"), withID(r.portal.ListLessonTeachers))

	handleUpload(r, newOperation("attachLessonRecording", "POST /lessons/{id}/recording"), uploadLimit{media.MaxVideoBytes, access.ScheduleLesson},
		func(c fiber.Ctx, user model.User, file media.Upload) (portal.LessonView, error) {
			return r.portal.AttachLessonRecording(c.Context(), user, c.Params("id"), file)
		})
	handle(r, newOperation("removeLessonRecording", "DELETE /lessons/{id}/recording"), withID(r.portal.RemoveLessonRecording))
}

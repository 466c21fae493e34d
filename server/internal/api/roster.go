package api

import (
	"strconv"

	"github.com/danielgtaylor/huma/v2"
	"github.com/gofiber/fiber/v3"

	"anbu/server/internal/access"
	"anbu/server/internal/media"
	"anbu/server/internal/model"
	"anbu/server/internal/portal"
	"anbu/server/internal/roster"
)

func (r *router) registerRosterRoutes() {
	upload := newOperation("importRoster", "POST /sessions/{sessionId}/roster")
	upload.Parameters = []*huma.Param{{Name: "dryRun", In: "query", Schema: &huma.Schema{Type: huma.TypeBoolean}}}
	upload.Extensions = map[string]any{"x-max-rows": roster.MaxRows}
	handleUpload(r, upload, uploadLimit{roster.MaxBytes, access.Administer}, func(c fiber.Ctx, user model.User, file media.Upload) (portal.RosterResult, error) {
		isDryRun, err := strconv.ParseBool(c.Query("dryRun", "false"))
		if err != nil {
			return portal.RosterResult{}, model.NewValidationError("dryRun must be true or false")
		}
		return r.portal.ImportRoster(c.Context(), user, c.Params("sessionId"), file, isDryRun)
	})

	r.handleDownload(newOperation("downloadRosterTemplate", "GET /office/roster-template"), func(c fiber.Ctx, user model.User) error {
		file, err := r.portal.GetRosterTemplate(c.Context(), user)
		if err != nil {
			return err
		}
		return sendWorkbook(c, file)
	})
}

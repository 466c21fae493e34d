package api

import (
	"mime"

	"github.com/danielgtaylor/huma/v2"
	"github.com/gofiber/fiber/v3"

	"anbu/server/internal/model"
	"anbu/server/internal/portal"
	"anbu/server/internal/workbook"
)

// handleDownload registers a route whose handler writes a file.
func (r *router) handleDownload(operation huma.Operation, run func(fiber.Ctx, model.User) error) {
	r.addFiberRoute(operation, fiber.MIMEOctetStream, &huma.Schema{Type: huma.TypeString, Format: "binary"}, func(c fiber.Ctx) error {
		return run(c, getIdentity(c.Context()).User)
	})
}

// setDownloadName sets Content-Disposition, with the name encoded so that Korean survives.
func setDownloadName(c fiber.Ctx, fileName string) {
	c.Set(fiber.HeaderContentDisposition, mime.FormatMediaType("attachment", map[string]string{"filename": fileName}))
}

func sendWorkbook(c fiber.Ctx, file portal.WorkbookFile) error {
	c.Set(fiber.HeaderContentType, workbook.ContentType)
	setDownloadName(c, file.FileName)
	return c.Send(file.Content)
}

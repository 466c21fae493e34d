package api

import (
	"errors"
	"io"

	"github.com/gofiber/fiber/v3"

	"anbu/server/internal/model"
)

func (r *router) registerRecordExportRoutes() {
	handle(r, newOperation("getRecordExportSummary", "GET /students/{id}/record-export/summary"), withID(r.portal.GetRecordExportSummary))
	r.handleDownload(newOperation("downloadRecordExport", "GET /students/{id}/record-export"), r.sendRecordExport)
}

// sendRecordExport streams the archive with its exact Content-Length. A failure closes the
// connection short of that length, which a client reports as an error.
func (r *router) sendRecordExport(c fiber.Ctx, user model.User) error {
	export, err := r.portal.PrepareRecordExport(c.Context(), user, c.Params("id"))
	if err != nil {
		return err
	}
	// fasthttp closes the reader when the response ends or the client leaves, which ends the goroutine.
	reader, writer := io.Pipe()
	go func() {
		err := export.Write(writer)
		if err != nil && !errors.Is(err, io.ErrClosedPipe) {
			r.logger.Error("record export failed", "user_id", user.ID, "error", err)
		}
		writer.CloseWithError(err)
	}()
	c.Set(fiber.HeaderContentType, "application/zip")
	setDownloadName(c, export.FileName)
	return c.SendStream(reader, int(export.ByteCount))
}

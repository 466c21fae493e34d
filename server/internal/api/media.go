package api

import (
	"github.com/danielgtaylor/huma/v2"
	"github.com/gofiber/fiber/v3"

	"anbu/server/internal/media"
	"anbu/server/internal/model"
)

func (r *router) registerMediaRoutes() {
	upload := newOperation("uploadMedia", "POST /media")
	upload.Extensions = map[string]any{"x-max-image-bytes": media.MaxImageBytes}
	handleUpload(r, upload, uploadLimit{media.MaxPDFBytes, model.Roles}, func(c fiber.Ctx, user model.User, file media.Upload) (model.Media, error) {
		return r.portal.UploadMedia(c.Context(), user, file)
	})

	download := newOperation("downloadMedia", "GET /media/{key}")
	download.Parameters = []*huma.Param{
		{Name: "variant", In: "query", Schema: &huma.Schema{Type: huma.TypeString, Enum: []any{"thumbnail"}}},
	}
	r.handleDownload(download, r.sendMedia)
}

func (r *router) sendMedia(c fiber.Ctx, user model.User) error {
	stored, err := r.portal.GetMedia(c.Context(), user, c.Params("key"))
	if err != nil {
		return err
	}
	filePath := r.portal.Files.GetPath(stored.Key)
	if c.Query("variant") == "thumbnail" {
		filePath = r.portal.Files.GetThumbnailPath(stored.Key)
	}
	if err := c.SendFile(filePath, fiber.SendFile{ByteRange: true, CacheDuration: -1}); err != nil {
		return err
	}
	c.Set(fiber.HeaderContentType, stored.Mime)
	// The app keeps its own image cache, which it clears at sign-out. No HTTP cache may outlive that.
	c.Set(fiber.HeaderCacheControl, "private, no-store")
	setDownloadName(c, stored.FileName)
	return nil
}

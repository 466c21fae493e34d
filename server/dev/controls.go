package main

import (
	"time"

	"github.com/gofiber/fiber/v3"
	"github.com/gofiber/fiber/v3/middleware/cors"

	"anbu/server/dev/fake"
	"anbu/server/internal/model"
	"anbu/server/internal/server"
)

// controls exposes the stand-ins under /dev, without authentication.
type controls struct {
	server  *server.Server
	clock   *fake.Clock
	pushes  *fake.PushGateway
	mailbox *fake.Mailbox
}

func (d *controls) mountRoutes(app *fiber.App) {
	// The browser preview is served from another port.
	app.Use(cors.New(cors.Config{ExposeHeaders: []string{fiber.HeaderContentDisposition, fiber.HeaderDate}}))
	app.Get("/dev/mailbox", func(c fiber.Ctx) error { return c.JSON(d.mailbox.ListMessages()) })
	app.Get("/dev/mailbox/smtp", func(c fiber.Ctx) error { return c.JSON(fiber.Map{"url": d.mailbox.URL}) })
	app.Get("/dev/pushes", func(c fiber.Ctx) error { return c.JSON(d.pushes.ListPushes(c.Query("userId"))) })
	app.Post("/dev/sign-in", d.signIn)
	app.Put("/dev/clock", d.setClock)
}

// signIn returns a token for any account, without a code.
func (d *controls) signIn(c fiber.Ctx) error {
	var input struct {
		Email string `json:"email"`
	}
	if err := c.Bind().JSON(&input); err != nil {
		return fiber.ErrBadRequest
	}
	var user model.User
	if err := d.server.Portal.Database.Reader.Take(&user, "email = ?", input.Email).Error; err != nil {
		return fiber.ErrNotFound
	}
	result, err := d.server.Auth.IssueToken(c.Context(), user)
	if err != nil {
		return err
	}
	return c.JSON(result)
}

// setClock moves the server's clock and runs the jobs that have become due.
func (d *controls) setClock(c fiber.Ctx) error {
	var input struct {
		Now time.Time `json:"now"`
	}
	if err := c.Bind().JSON(&input); err != nil || input.Now.IsZero() {
		return fiber.ErrBadRequest
	}
	d.clock.Set(input.Now)
	d.server.Scheduler.RunAllNow()
	return c.SendStatus(fiber.StatusNoContent)
}

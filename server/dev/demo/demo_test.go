package demo_test

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"anbu/server/dev/demo"
	"anbu/server/dev/fake"
	"anbu/server/internal/server"
	"anbu/server/internal/servertest"
)

func TestEachGalleryPhotoHasItsOwnImage(t *testing.T) {
	clock := &fake.Clock{}
	s := servertest.Start(t, func(options *server.Options) { options.Clock = clock })

	demo.Seed(t.Context(), s.Server, clock)

	assert.Positive(t, s.CountRows("photos"))
	assert.Equal(t, s.CountRows("photos"), s.CountRows("attachments WHERE media_key IN (SELECT image_key FROM photos)"))
}

package alert

import (
	"context"
	"log/slog"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"anbu/server/internal/access"
	"anbu/server/internal/database"
	"anbu/server/internal/model"
)

type countingGateway struct {
	DisabledGateway
	sendCount int
}

func (g *countingGateway) Send(context.Context, Push) ([]string, error) {
	g.sendCount++
	return nil, nil
}

func openDatabaseWithQueuedPush(t *testing.T) *database.Database {
	t.Helper()
	db, err := database.Open(t.Context(), t.TempDir())
	require.NoError(t, err)
	t.Cleanup(func() { assert.NoError(t, db.Close()) })
	recipient := model.NewUser("parent@example.com", "Parent", model.RoleParent, 0)
	require.NoError(t, db.Writer.Create(&recipient).Error)
	event := Event{Target: model.TargetUser.WithID(recipient.ID), SelectRecipients: ToRoles(model.RoleParent)}
	_, err = FanOut(db.Writer, access.Viewer{}, event)
	require.NoError(t, err)
	return db
}

func TestPushIsNotRepeatedWhileItsResultCannotBeStored(t *testing.T) {
	db, gateway := openDatabaseWithQueuedPush(t), &countingGateway{}
	queue := NewPushQueue(db, gateway, model.SystemClock{}, slog.New(slog.DiscardHandler))
	require.NoError(t, db.Writer.Exec("PRAGMA query_only = on").Error)

	require.Error(t, queue.sendBatch(t.Context()))
	require.Error(t, queue.sendBatch(t.Context()))
	require.NoError(t, db.Writer.Exec("PRAGMA query_only = off").Error)
	require.NoError(t, queue.sendBatch(t.Context()))

	assert.Equal(t, 1, gateway.sendCount)
	var queuedCount int64
	require.NoError(t, db.Reader.Model(&pendingPush{}).Count(&queuedCount).Error)
	assert.Zero(t, queuedCount)
}

package api_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	. "anbu/server/internal/servertest"
)

// interruptSessionErasure erases the ended session of camp, and makes it fail after one student.
func interruptSessionErasure(t *testing.T, camp Camp) {
	t.Helper()
	writer := camp.Portal.Database.Writer
	require.NoError(t, writer.Exec(`CREATE TRIGGER fail_erasure BEFORE DELETE ON students
		WHEN (SELECT count(*) FROM students) = 1 BEGIN SELECT RAISE(ABORT, 'interrupted'); END`).Error)
	camp.Admin.Delete("/sessions/"+camp.Session.ID).RequireProblem(http.StatusInternalServerError, "internal_error")
	require.NoError(t, writer.Exec("DROP TRIGGER fail_erasure").Error)
	require.Equal(t, 1, camp.CountRows("students"))
}

func TestInterruptedSessionErasureLeavesNoPhotoWithoutItsTag(t *testing.T) {
	t.Parallel()
	camp := StartCamp(t)
	createGalleryPhoto(camp, camp.Admin, camp.Student)
	createGalleryPhoto(camp, camp.Admin, camp.OtherStudent)
	camp.EndSession()

	interruptSessionErasure(t, camp)

	assert.Zero(t, camp.CountRows("photos"))
}

func TestInterruptedSessionErasureIsLoggedAndReachesOpenApps(t *testing.T) {
	t.Parallel()
	camp := StartCamp(t)
	camp.EndSession()
	socket := camp.Parent.ConnectSocket()

	interruptSessionErasure(t, camp)

	assert.Contains(t, camp.Parent.DrainEvents(socket), "access:changed")
	assert.Equal(t, 1, camp.CountRows("audit_entries WHERE action = 'erase_session'"))
}

func TestInterruptedSessionErasureIsCompletedByRepeatingIt(t *testing.T) {
	t.Parallel()
	camp := StartCamp(t)
	camp.EndSession()
	interruptSessionErasure(t, camp)

	camp.Admin.Delete("/sessions/" + camp.Session.ID).RequireSuccess()

	assert.Zero(t, camp.CountRows("sessions"))
}

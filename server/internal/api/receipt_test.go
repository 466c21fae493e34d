package api_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"anbu/server/internal/model"
	"anbu/server/internal/portal"
	. "anbu/server/internal/servertest"
)

func formatReceiptQuery(target model.Target) string {
	return "?targetType=" + string(target.Type) + "&targetId=" + target.ID
}

func listParentReceipts(client Client, target model.Target) portal.ReceiptList {
	return Decode[portal.ReceiptList](client.Get("/receipts" + formatReceiptQuery(target)))
}

func sendReceiptReminder(client Client, body any) int {
	return Decode[portal.ReceiptReminderResult](client.Post("/receipts/reminders", body)).RemindedCount
}

func postNoticeTarget(camp Camp, fields JSON) model.Target {
	return model.TargetNotice.WithID(postCampNotice(camp, fields).ID)
}

func TestUpdateReceiptsListTheChildsParents(t *testing.T) {
	t.Parallel()
	camp := StartCamp(t)
	target := model.TargetUpdate.WithID(camp.PostUpdate("Swam today").ID)

	camp.Parent.Post("/openings", target).RequireSuccess()

	list := listParentReceipts(camp.Admin, target)
	assert.Equal(t, portal.ReceiptCounts{ParentCount: 1, OpenedCount: 1}, list.Counts)
	assert.Equal(t, []portal.ParentReceipt{{
		ParentID: camp.Parent.ID, DisplayName: "이수진", Children: []model.StudentName{{Name: "김서연", EnglishName: "Seoyeon"}},
		OpenedAt: new(model.NewInstant(StartTime)), Completed: true,
	}}, list.Items)
}

func TestReceiptsListAParentOfTwoChildrenOnce(t *testing.T) {
	t.Parallel()
	camp := StartCamp(t)
	camp.CreateStudent(camp.Session, "김민준", "Minjun", camp.Parent)

	list := listParentReceipts(camp.Admin, postNoticeTarget(camp, nil))

	require.Len(t, list.Items, 2)
	assert.Len(t, list.Items[0].Children, 2)
}

func TestTeacherSeesReceiptsOfHerOwnChildrenOnly(t *testing.T) {
	t.Parallel()
	camp := StartCamp(t)
	camp.CreateStudent(camp.Session, "김민준", "Minjun", camp.Parent, camp.OtherTeacher)

	list := listParentReceipts(camp.ForeignTeacher, postNoticeTarget(camp, JSON{"sessionId": nil}))

	assert.Equal(t, 1, list.Counts.ParentCount)
	require.Len(t, list.Items, 1)
	assert.Equal(t, []model.StudentName{{Name: "김서연", EnglishName: "Seoyeon"}}, list.Items[0].Children)
}

func TestReceiptsOmitUnlinkedParentsAndOtherSessions(t *testing.T) {
	t.Parallel()
	camp := StartCamp(t)
	createSummerNoticeReader(camp)
	target := postNoticeTarget(camp, nil)

	camp.RemoveLink(camp.Student, camp.Parent)

	list := listParentReceipts(camp.Admin, target)
	require.Len(t, list.Items, 1)
	assert.Equal(t, camp.OtherParent.ID, list.Items[0].ParentID)
}

func TestReceiptPagesListIncompleteParentsFirst(t *testing.T) {
	t.Parallel()
	camp := StartCamp(t)
	target := postNoticeTarget(camp, nil)
	camp.Parent.Post("/openings", target).RequireSuccess()
	path := "/receipts" + formatReceiptQuery(target) + "&limit=1"

	first := Decode[portal.ReceiptList](camp.Admin.Get(path))
	second := Decode[portal.ReceiptList](camp.Admin.Get(path + "&cursor=" + first.NextCursor))

	require.Len(t, second.Items, 1)
	assert.Equal(t, []string{camp.OtherParent.ID, camp.Parent.ID}, []string{first.Items[0].ParentID, second.Items[0].ParentID})
	assert.Equal(t, portal.ReceiptCounts{ParentCount: 2, OpenedCount: 1, RemindableCount: 1}, second.Counts)
}

func TestReceiptsAreForStaffWhoMayReadTheItem(t *testing.T) {
	t.Parallel()
	camp := StartCamp(t)
	target := model.TargetUpdate.WithID(camp.PostUpdate("Swam today").ID)

	camp.Parent.Get("/receipts" + formatReceiptQuery(target)).RequireForbidden()
	camp.Parent.Post("/receipts/reminders", target).RequireForbidden()
	camp.OtherTeacher.Get("/receipts" + formatReceiptQuery(target)).RequireNotFound()
	camp.OtherTeacher.Post("/receipts/reminders", target).RequireNotFound()
}

func TestReceiptsRefuseOtherTargetTypes(t *testing.T) {
	t.Parallel()
	camp := StartCamp(t)
	target := model.TargetStudent.WithID(camp.Student.ID)

	camp.Admin.Get("/receipts"+formatReceiptQuery(target)).RequireProblem(http.StatusUnprocessableEntity, "invalid_input")
	camp.Admin.Get("/receipts").RequireProblem(http.StatusUnprocessableEntity, "invalid_input")
	camp.Admin.Post("/receipts/reminders", target).RequireProblem(http.StatusUnprocessableEntity, "invalid_input")
}

func TestFirstOpeningReachesOnlyTheParentsStaff(t *testing.T) {
	t.Parallel()
	camp := StartCamp(t)
	target := postNoticeTarget(camp, nil)
	admin, teacher := camp.Admin.ConnectSocket(), camp.KoreanTeacher.ConnectSocket()
	otherTeacher, otherParent := camp.OtherTeacher.ConnectSocket(), camp.OtherParent.ConnectSocket()

	camp.Parent.Post("/openings", target).RequireSuccess()
	camp.Parent.Post("/openings", target).RequireSuccess()

	assert.Equal(t, target, WaitForEvent[model.Target](admin, "receipts:changed"))
	assert.Equal(t, []string{"receipts:changed"}, camp.KoreanTeacher.DrainEvents(teacher))
	assert.Empty(t, camp.OtherTeacher.DrainEvents(otherTeacher))
	assert.Empty(t, camp.OtherParent.DrainEvents(otherParent))
}

func TestReminderAlertsOnlyParentsWhoHaveNotOpened(t *testing.T) {
	t.Parallel()
	camp := StartCamp(t)
	target := postNoticeTarget(camp, nil)
	camp.Parent.Post("/openings", target).RequireSuccess()

	assert.Equal(t, 1, sendReceiptReminder(camp.Admin, target))

	assert.Len(t, camp.OtherParent.ListAlerts(), 2)
	assert.Len(t, camp.Parent.ListAlerts(), 1)
	assert.Len(t, camp.KoreanTeacher.ListAlerts(), 1)
}

func TestUpdateReminderIsPushed(t *testing.T) {
	t.Parallel()
	camp := StartCamp(t)
	target := model.TargetUpdate.WithID(camp.PostUpdate("Swam today").ID)
	camp.WaitForEmptyPushQueue()

	sendReceiptReminder(camp.KoreanTeacher, target)
	camp.WaitForEmptyPushQueue()

	pushes := camp.Pushes.ListPushes(camp.Parent.ID)
	require.Len(t, pushes, 2)
	assert.Equal(t, "아직 확인하지 않은 서연이의 소식이 있어요", pushes[1].Title)
}

func TestTeacherRemindsHerOwnFamiliesOnly(t *testing.T) {
	t.Parallel()
	camp := StartCamp(t)
	target := postNoticeTarget(camp, nil)

	sendReceiptReminder(camp.KoreanTeacher, target)

	assert.Len(t, camp.Parent.ListAlerts(), 2)
	assert.Len(t, camp.OtherParent.ListAlerts(), 1)
}

func TestReminderCanNameOneVisibleParent(t *testing.T) {
	t.Parallel()
	camp := StartCamp(t)
	body := JSON{"targetType": "notice", "targetId": postCampNotice(camp, nil).ID, "parentId": camp.OtherParent.ID}

	camp.KoreanTeacher.Post("/receipts/reminders", body).RequireNotFound()
	assert.Equal(t, 1, sendReceiptReminder(camp.Admin, body))
	assert.Zero(t, sendReceiptReminder(camp.Admin, body))
	assert.Len(t, camp.OtherParent.ListAlerts(), 2)
}

func TestParentIsRemindedAtMostOnceAnHour(t *testing.T) {
	t.Parallel()
	camp := StartCamp(t)
	target := model.TargetUpdate.WithID(camp.PostUpdate("Swam today").ID)
	sendReceiptReminder(camp.KoreanTeacher, target)

	camp.AdvanceClock(time.Hour - time.Millisecond)
	assert.Zero(t, sendReceiptReminder(camp.Admin, target))
	camp.AdvanceClock(time.Millisecond)
	assert.Equal(t, 1, sendReceiptReminder(camp.Admin, target))
	assert.Zero(t, sendReceiptReminder(camp.Admin, target))
	assert.Len(t, camp.Parent.ListAlerts(), 3)
}

func TestUrgentItemIsRemindedUntilAcknowledged(t *testing.T) {
	t.Parallel()
	camp := StartCamp(t)
	target := postNoticeTarget(camp, JSON{"urgent": true})
	camp.Parent.Post("/openings", target).RequireSuccess()
	camp.OtherParent.Post("/acknowledgements", target).RequireSuccess()

	expected := portal.ReceiptCounts{ParentCount: 2, OpenedCount: 2, AcknowledgedCount: 1, RemindableCount: 1}
	assert.Equal(t, expected, listParentReceipts(camp.Admin, target).Counts)
	assert.Equal(t, 1, sendReceiptReminder(camp.Admin, target))
	assert.Len(t, camp.Parent.ListAlerts(), 2)
}

func TestTeacherCannotRemindAfterTheSessionEnds(t *testing.T) {
	t.Parallel()
	camp := StartCamp(t)
	target := postNoticeTarget(camp, nil)

	camp.EndSession()

	assert.Equal(t, portal.ReceiptCounts{ParentCount: 1}, listParentReceipts(camp.KoreanTeacher, target).Counts)
	camp.KoreanTeacher.Post("/receipts/reminders", target).RequireProblem(http.StatusConflict, "session_ended")
}

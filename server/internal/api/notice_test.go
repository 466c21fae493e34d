package api_test

import (
	"fmt"
	"maps"
	"net/http"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"anbu/server/internal/model"
	"anbu/server/internal/portal"
	. "anbu/server/internal/servertest"
)

// postCampNotice posts a notice to camp.Session, with fields in place of the defaults.
func postCampNotice(camp Camp, fields JSON) portal.NoticeView {
	body := JSON{"title": "Island tour", "body": "Bring a hat", "sessionId": camp.Session.ID}
	maps.Copy(body, fields)
	maps.DeleteFunc(body, func(_ string, value any) bool { return value == nil })
	return Decode[portal.NoticeView](camp.Admin.Post("/notices", body))
}

func listNoticeTitles(client Client, query string) []string {
	titles := []string{}
	for _, notice := range DecodeItems[portal.NoticeView](client.Get("/notices" + query)) {
		titles = append(titles, notice.Title)
	}
	return titles
}

func createSummerNoticeReader(camp Camp) Client {
	parent := camp.CreateUser("summer-parent@example.com", "홍은주", model.RoleParent)
	camp.CreateStudent(camp.CreateSession("2027-07-05", "2027-07-31"), "홍도윤", "Doyun", parent)
	return parent
}

func TestNoticeAlertsEachParentAndTeacherOnce(t *testing.T) {
	t.Parallel()
	camp := StartCamp(t)
	camp.CreateStudent(camp.Session, "김민준", "Minjun", camp.Parent, camp.KoreanTeacher)

	notice := postCampNotice(camp, nil)

	for _, reader := range []Client{camp.Parent, camp.OtherParent, camp.KoreanTeacher, camp.ForeignTeacher, camp.OtherTeacher} {
		alerts := reader.ListAlerts()
		require.Len(t, alerts, 1, reader.Email)
		assert.Equal(t, notice.ID, alerts[0].TargetID)
		assert.Equal(t, "Island tour", alerts[0].Detail)
	}
	assert.Empty(t, camp.Admin.ListAlerts())
}

func TestNoticePushOmitsTheNoticeText(t *testing.T) {
	t.Parallel()
	camp := StartCamp(t)
	postCampNotice(camp, nil)
	camp.WaitForEmptyPushQueue()

	pushes := camp.Pushes.ListPushes(camp.Parent.ID)
	require.Len(t, pushes, 1)
	assert.Equal(t, "새 공지가 올라왔어요", pushes[0].Title)
	assert.NotRegexp(t, "Island|hat", pushes[0].Body)
}

func TestNoticeIsHiddenFromAnotherSession(t *testing.T) {
	t.Parallel()
	camp := StartCamp(t)
	outsider := createSummerNoticeReader(camp)
	socket := outsider.ConnectSocket()

	notice := postCampNotice(camp, nil)

	outsider.Get("/notices/" + notice.ID).RequireNotFound()
	assert.Empty(t, listNoticeTitles(outsider, ""))
	assert.Empty(t, outsider.ListAlerts())
	assert.Empty(t, outsider.DrainEvents(socket))
}

func TestNoticeWithoutASessionReachesEveryone(t *testing.T) {
	t.Parallel()
	camp := StartCamp(t)
	outsider := createSummerNoticeReader(camp)

	notice := postCampNotice(camp, JSON{"sessionId": nil})

	assert.Nil(t, Decode[portal.NoticeView](outsider.Get("/notices/"+notice.ID)).SessionName)
	assert.Len(t, outsider.ListAlerts(), 1)
}

func TestNoticeRowCarriesTheSessionName(t *testing.T) {
	t.Parallel()
	camp := StartCamp(t)
	postCampNotice(camp, nil)

	assert.Equal(t, &camp.Session.Name, DecodeItems[portal.NoticeView](camp.Parent.Get("/notices"))[0].SessionName)
}

func TestNoticeRowCarriesOnlyTheViewersReceipt(t *testing.T) {
	t.Parallel()
	camp := StartCamp(t)
	notice := postCampNotice(camp, JSON{"urgent": true})

	camp.Parent.Post("/acknowledgements", model.TargetNotice.WithID(notice.ID)).RequireSuccess()

	assert.NotNil(t, Decode[portal.NoticeView](camp.Parent.Get("/notices/"+notice.ID)).AcknowledgedAt)
	assert.Nil(t, Decode[portal.NoticeView](camp.OtherParent.Get("/notices/"+notice.ID)).OpenedAt)
}

func TestNoticePagesListPinnedFirst(t *testing.T) {
	t.Parallel()
	camp := StartCamp(t)
	for index, pinned := range []bool{true, false, true, false} {
		postCampNotice(camp, JSON{"title": fmt.Sprint(index), "pinned": pinned})
	}

	var titles []string
	cursor := ""
	for range 4 {
		page := Decode[portal.Page[portal.NoticeView]](camp.Parent.Get("/notices?limit=1&cursor=" + cursor))
		titles, cursor = append(titles, page.Items[0].Title), page.NextCursor
	}

	assert.Equal(t, []string{"2", "0", "3", "1"}, titles)
	assert.Empty(t, cursor)
}

func TestNoticeFiltersKeepOneSessionAndNoticesForEveryone(t *testing.T) {
	t.Parallel()
	camp := StartCamp(t)
	summer := camp.CreateSession("2027-07-05", "2027-07-31")
	camp.CreateStudent(summer, "김민준", "Minjun", camp.Parent)
	postCampNotice(camp, JSON{"title": "Winter"})
	postCampNotice(camp, JSON{"title": "Summer", "sessionId": summer.ID})
	postCampNotice(camp, JSON{"title": "All", "sessionId": nil})

	assert.Equal(t, []string{"All", "Winter"}, listNoticeTitles(camp.Parent, "?studentId="+camp.Student.ID))
	assert.Equal(t, []string{"All", "Summer"}, listNoticeTitles(camp.Admin, "?sessionId="+summer.ID))
}

func TestNoticeFiltersRefuseHiddenRecords(t *testing.T) {
	t.Parallel()
	camp := StartCamp(t)
	camp.Parent.Get("/notices?studentId=" + camp.OtherStudent.ID).RequireNotFound()
	camp.Parent.Get("/notices?sessionId=" + camp.CreateSession("2027-07-05", "2027-07-31").ID).RequireNotFound()
}

func TestOnlyAnAdminWritesNotices(t *testing.T) {
	t.Parallel()
	camp := StartCamp(t)
	path := "/notices/" + postCampNotice(camp, nil).ID
	content := JSON{"title": "Title", "body": "Body"}

	for _, client := range []Client{camp.Parent, camp.KoreanTeacher, camp.ForeignTeacher} {
		client.Post("/notices", content).RequireForbidden()
		client.Put(path, content).RequireForbidden()
		client.Put(path+"/pin", JSON{"pinned": true}).RequireForbidden()
		client.Delete(path).RequireForbidden()
	}
}

func TestReplayedNoticeIsCreatedOnce(t *testing.T) {
	t.Parallel()
	camp := StartCamp(t)
	camp.Admin = camp.Admin.WithHeader("Idempotency-Key", "notice-1")

	first, replay := postCampNotice(camp, nil), postCampNotice(camp, nil)

	assert.Equal(t, first, replay)
	assert.Len(t, camp.Parent.ListAlerts(), 1)
}

func TestNoticeOutsideTheLimitsIsRefused(t *testing.T) {
	t.Parallel()
	camp := StartCamp(t)
	for _, body := range []JSON{
		{"title": " ", "body": "Body"},
		{"title": strings.Repeat("가", 101), "body": "Body"},
		{"title": "Title", "body": strings.Repeat("가", 5001)},
		{"title": "Title", "body": "Body", "sessionId": ""},
	} {
		camp.Admin.Post("/notices", body).RequireProblem(http.StatusUnprocessableEntity, "invalid_input")
	}
}

func TestNoticeForAMissingSessionIsRefused(t *testing.T) {
	t.Parallel()
	camp := StartCamp(t)
	camp.Admin.Post("/notices", JSON{"title": "Title", "body": "Body", "sessionId": "missing"}).RequireNotFound()
}

func TestEditedNoticeTitleReplacesTheAlertDetail(t *testing.T) {
	t.Parallel()
	camp := StartCamp(t)
	notice := postCampNotice(camp, nil)
	camp.PostUpdate("Swam today")

	edited := Decode[portal.NoticeView](camp.Admin.Put("/notices/"+notice.ID, JSON{"title": "City tour", "body": "Bring water"}))

	assert.Equal(t, "Bring water", edited.Body)
	assert.NotNil(t, edited.EditedAt)
	alerts := camp.Parent.ListAlerts()
	require.Len(t, alerts, 2)
	assert.Equal(t, []string{"박지은 선생님", "City tour"}, []string{alerts[0].Detail, alerts[1].Detail})
}

func TestUnpinningANoticeIsNotAnEdit(t *testing.T) {
	t.Parallel()
	camp := StartCamp(t)
	notice := postCampNotice(camp, JSON{"pinned": true})

	unpinned := Decode[portal.NoticeView](camp.Admin.Put("/notices/"+notice.ID+"/pin", JSON{"pinned": false}))

	assert.False(t, unpinned.Pinned)
	assert.Nil(t, unpinned.EditedAt)
}

func TestNoticeWritesReachTheReadersSocket(t *testing.T) {
	t.Parallel()
	camp := StartCamp(t)
	socket := camp.Parent.ConnectSocket()

	path := "/notices/" + postCampNotice(camp, nil).ID
	camp.Admin.Put(path+"/pin", JSON{"pinned": true}).RequireSuccess()
	camp.Admin.Delete(path).RequireSuccess()

	assert.Equal(t, []string{"alert:new", "record:changed", "record:changed", "record:changed"}, camp.Parent.DrainEvents(socket))
}

func TestRemovedNoticeLeavesOnlyAnAuditEntry(t *testing.T) {
	t.Parallel()
	camp := StartCamp(t)
	target := model.TargetNotice.WithID(postCampNotice(camp, nil).ID)
	camp.Parent.Post("/openings", target).RequireSuccess()
	camp.Admin.Post("/receipts/reminders", target).RequireSuccess()

	camp.Admin.Delete("/notices/" + target.ID).RequireSuccess()

	for _, table := range []string{"notices", "alerts", "receipts", "receipt_reminders"} {
		assert.Zero(t, camp.CountRows(table), table)
	}
	assert.Equal(t, 1, camp.CountRows("audit_entries WHERE action = 'remove'"))
}

func TestNoticeStaysReadableAfterTheSessionEnds(t *testing.T) {
	t.Parallel()
	camp := StartCamp(t)
	postCampNotice(camp, nil)

	camp.EndSession()

	assert.Equal(t, []string{"Island tour"}, listNoticeTitles(camp.Parent, ""))
}

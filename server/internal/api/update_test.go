package api_test

import (
	"net/http"
	"slices"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"anbu/server/internal/model"
	"anbu/server/internal/portal"
	. "anbu/server/internal/servertest"
)

func buildPost(kind string, students ...model.Student) JSON {
	recipients := []JSON{}
	for _, student := range students {
		recipients = append(recipients, JSON{"studentId": student.ID})
	}
	return JSON{"kind": kind, "body": "Swam today", "recipients": recipients}
}

func TestUpdateAppearsInItsOwnFeed(t *testing.T) {
	t.Parallel()
	camp := StartCamp(t)
	update := camp.PostUpdate("수영했어요", camp.KoreanTeacher.UploadImage(), camp.KoreanTeacher.UploadImage())

	assert.Equal(t, []portal.UpdateView{update}, DecodeItems[portal.UpdateView](camp.Parent.Get("/updates?kind=life")))
	assert.Empty(t, DecodeItems[portal.UpdateView](camp.Parent.Get("/updates?kind=academic")))
	assert.Equal(t, "박지은", update.Author.DisplayName)
	assert.Len(t, update.ImageKeys, 2)
}

func TestUpdateIsHiddenFromOtherFamiliesAndTeachers(t *testing.T) {
	t.Parallel()
	camp := StartCamp(t)
	update := camp.PostUpdate("Swam today")

	for _, outsider := range []Client{camp.OtherParent, camp.OtherTeacher} {
		outsider.Get("/updates/" + update.ID).RequireNotFound()
		outsider.Get("/updates?kind=life&studentId=" + camp.Student.ID).RequireNotFound()
		assert.Empty(t, DecodeItems[portal.UpdateView](outsider.Get("/updates?kind=life")))
	}
}

func TestOnlyPermittedRolesPost(t *testing.T) {
	t.Parallel()
	camp := StartCamp(t)

	camp.ForeignTeacher.Post("/updates", buildPost("academic", camp.Student)).RequireSuccess()
	camp.ForeignTeacher.Post("/updates", buildPost("life", camp.Student)).RequireForbidden()
	camp.Parent.Post("/updates", buildPost("academic", camp.Student)).RequireForbidden()
	camp.Admin.Post("/updates", buildPost("academic", camp.Student)).RequireForbidden()
}

func TestPostWithAnUnassignedChildStoresNothing(t *testing.T) {
	t.Parallel()
	camp := StartCamp(t)

	camp.KoreanTeacher.Post("/updates", buildPost("life", camp.Student, camp.OtherStudent)).RequireNotFound()

	assert.Zero(t, camp.CountRows("updates"))
	assert.Zero(t, camp.CountRows("alerts"))
}

func TestPostIsRefusedBeforeCampStart(t *testing.T) {
	t.Parallel()
	camp := StartCamp(t)
	camp.Clock.Set(camp.Session.CampStart.StartIn(camp.Session.Location()).Add(-time.Millisecond))

	camp.KoreanTeacher.Post("/updates", buildPost("life", camp.Student)).RequireProblem(http.StatusConflict, "camp_not_started")
}

func TestPostIsRefusedAfterTheSessionEnds(t *testing.T) {
	t.Parallel()
	camp := StartCamp(t)
	camp.EndSession()

	camp.KoreanTeacher.Post("/updates", buildPost("life", camp.Student)).RequireProblem(http.StatusConflict, "session_ended")
}

func TestBodyIsTrimmedAndComposedBeforeItIsCounted(t *testing.T) {
	t.Parallel()
	camp := StartCamp(t)
	decomposed := strings.Repeat("\u1112\u1161\u11ab", 3000)

	assert.Equal(t, strings.Repeat("한", 3000), camp.PostUpdate(" "+decomposed+"\n").Body)
}

func TestBodyOutsideItsLimitsIsRefused(t *testing.T) {
	t.Parallel()
	camp := StartCamp(t)
	for _, body := range []string{" \n ", strings.Repeat("😀", 3001)} {
		post := buildPost("life", camp.Student)
		post["body"] = body

		problem := camp.KoreanTeacher.Post("/updates", post).RequireProblem(http.StatusUnprocessableEntity, "invalid_input")

		assert.Equal(t, "body.body", problem.Errors[0].Location)
	}
}

func TestFeedPagesCoverEveryUpdateOnce(t *testing.T) {
	t.Parallel()
	camp := StartCamp(t)
	var expectedIDs, pagedIDs []string
	for index := range 7 {
		camp.AdvanceClock(time.Duration(index%2) * time.Minute)
		expectedIDs = slices.Insert(expectedIDs, 0, camp.PostUpdate("Swam today").ID)
	}

	for cursor := ""; ; {
		page := Decode[portal.Page[portal.UpdateView]](camp.Parent.Get("/updates?kind=life&limit=3&cursor=" + cursor))
		for _, update := range page.Items {
			pagedIDs = append(pagedIDs, update.ID)
		}
		if cursor = page.NextCursor; cursor == "" {
			break
		}
	}

	assert.Equal(t, expectedIDs, pagedIDs)
}

func TestMalformedCursorIsRefused(t *testing.T) {
	t.Parallel()
	StartCamp(t).Parent.Get("/updates?kind=life&cursor=abc").RequireProblem(http.StatusUnprocessableEntity, "invalid_cursor")
}

func TestAuthorEditsForExactlyOneDay(t *testing.T) {
	t.Parallel()
	camp := StartCamp(t)
	path := "/updates/" + camp.PostUpdate("Before").ID
	camp.AdvanceClock(24 * time.Hour)

	edited := Decode[portal.UpdateView](camp.KoreanTeacher.Put(path, JSON{"body": "After"}))
	camp.AdvanceClock(time.Millisecond)

	assert.Equal(t, "After", edited.Body)
	assert.NotNil(t, edited.EditedAt)
	camp.KoreanTeacher.Put(path, JSON{"body": "Later"}).RequireProblem(http.StatusConflict, "edit_window_closed")
	camp.KoreanTeacher.Delete(path).RequireProblem(http.StatusConflict, "edit_window_closed")
}

func TestUnchangedUpdateIsNotMarkedEdited(t *testing.T) {
	t.Parallel()
	camp := StartCamp(t)
	path := "/updates/" + camp.PostUpdate("Swam today").ID

	assert.Nil(t, Decode[portal.UpdateView](camp.KoreanTeacher.Put(path, JSON{"body": "Swam today"})).EditedAt)
}

func TestColleagueCannotEditOrRemoveAnUpdate(t *testing.T) {
	t.Parallel()
	camp := StartCamp(t)
	path := "/updates/" + camp.PostUpdate("Swam today").ID

	camp.ForeignTeacher.Put(path, JSON{"body": "Changed"}).RequireForbidden()
	camp.ForeignTeacher.Delete(path).RequireForbidden()
}

func TestRemovalDeletesCommentsAlertsAndFiles(t *testing.T) {
	t.Parallel()
	camp := StartCamp(t)
	key := camp.KoreanTeacher.UploadImage()
	update := camp.PostUpdate("Swam today", key)
	camp.Parent.PostComment(model.TargetUpdate.WithID(update.ID), "Thanks").RequireSuccess()

	camp.KoreanTeacher.Delete("/updates/" + update.ID).RequireSuccess()

	for _, table := range []string{"updates", "comments", "alerts", "media"} {
		assert.Zero(t, camp.CountRows(table), table)
	}
	assert.NoFileExists(t, camp.Portal.Files.GetPath(key))
	assert.NoFileExists(t, camp.Portal.Files.GetThumbnailPath(key))
}

func TestAdminRemovalIsLogged(t *testing.T) {
	t.Parallel()
	camp := StartCamp(t)
	update := camp.PostUpdate("Swam today")
	camp.EndSession()

	camp.Admin.Delete("/updates/" + update.ID).RequireSuccess()

	assert.Equal(t, 1, camp.CountRows("audit_entries"))
}

func TestMultiChildPostGivesEachChildItsOwnUpdate(t *testing.T) {
	t.Parallel()
	camp := StartCamp(t)
	classmate := camp.CreateStudent(camp.Session, "이하준", "Hajun", camp.OtherParent, camp.KoreanTeacher)
	post := buildPost("life")
	post["recipients"] = []JSON{{"studentId": camp.Student.ID, "extraSentence": "She led the song."}, {"studentId": classmate.ID}}

	updates := Decode[portal.PostResult](camp.KoreanTeacher.Post("/updates", post)).Updates

	require.Len(t, updates, 2)
	assert.Equal(t, "Swam today\n\nShe led the song.", updates[0].Body)
	assert.Equal(t, "Swam today", updates[1].Body)
	camp.OtherParent.Get("/updates/" + updates[0].ID).RequireNotFound()
}

func TestSharedImageOutlivesOneOfItsUpdates(t *testing.T) {
	t.Parallel()
	camp := StartCamp(t)
	key := camp.KoreanTeacher.UploadImage()
	post := buildPost("life", camp.Student, camp.CreateStudent(camp.Session, "이하준", "Hajun", camp.OtherParent, camp.KoreanTeacher))
	post["imageKeys"] = []string{key}
	updates := Decode[portal.PostResult](camp.KoreanTeacher.Post("/updates", post)).Updates

	camp.KoreanTeacher.Delete("/updates/" + updates[0].ID).RequireSuccess()

	camp.OtherParent.Get("/media/" + key).RequireSuccess()
	camp.Parent.Get("/media/" + key).RequireNotFound()
}

func TestRatingsAreRefusedOnALifeUpdate(t *testing.T) {
	t.Parallel()
	camp := StartCamp(t)
	post := buildPost("life", camp.Student)
	post["ratings"] = JSON{"speaking": 3}

	camp.KoreanTeacher.Post("/updates", post).RequireProblem(http.StatusUnprocessableEntity, "invalid_input")
}

func TestSkillProgressAveragesEachWeekInManilaTime(t *testing.T) {
	t.Parallel()
	camp := StartCamp(t)
	monday := model.Date("2027-01-18").StartIn(camp.Session.Location())
	for postedAt, speaking := range map[time.Time]int{monday.Add(-time.Hour): 2, monday.Add(-time.Minute): 3, monday: 5} {
		camp.Clock.Set(postedAt)
		post := buildPost("academic", camp.Student)
		post["ratings"] = JSON{"speaking": speaking}
		camp.ForeignTeacher.Post("/updates", post).RequireSuccess()
	}

	progress := Decode[portal.SkillProgress](camp.Parent.Get("/students/" + camp.Student.ID + "/skill-progress"))

	assert.Equal(t, []portal.WeeklyRatings{{WeekStart: "2027-01-11", Speaking: new(2.5)}, {WeekStart: "2027-01-18", Speaking: new(5.0)}}, progress.Weeks)
}

func TestOnlyAKoreanTeacherTranslates(t *testing.T) {
	t.Parallel()
	camp := StartCamp(t)
	update := Decode[portal.PostResult](camp.ForeignTeacher.Post("/updates", buildPost("academic", camp.Student))).Updates[0]
	path, translation := "/updates/"+update.ID+"/translation", JSON{"translation": "수영했어요"}

	camp.ForeignTeacher.Put(path, translation).RequireForbidden()
	translated := Decode[portal.UpdateView](camp.KoreanTeacher.Put(path, translation))

	assert.Equal(t, "Swam today", translated.Body)
	assert.Equal(t, new("수영했어요"), translated.Translation)
}

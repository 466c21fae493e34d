package api_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"anbu/server/internal/model"
	"anbu/server/internal/portal"
	. "anbu/server/internal/servertest"
)

// listThreadTitles follows the cursor through pages of one thread each.
func listThreadTitles(reader Client, filter string) []string {
	titles := []string{}
	for cursor := ""; ; {
		page := Decode[portal.Page[portal.ThreadView]](reader.Get("/threads?limit=1&cursor=" + cursor + "&" + filter))
		for _, thread := range page.Items {
			titles = append(titles, thread.Title)
		}
		if cursor = page.NextCursor; cursor == "" {
			return titles
		}
	}
}

// startCampWithThreadInbox creates four threads a minute apart, and then answers the second and
// closes the first.
func startCampWithThreadInbox(t *testing.T) (Camp, map[string]model.Target) {
	camp := StartCamp(t)
	threadsByTitle := map[string]model.Target{}
	for _, title := range []string{"closed", "answered", "older", "newer"} {
		threadsByTitle[title] = model.TargetThread.WithID(createThreadAs(camp.Parent, camp.Student, title).ID)
		camp.AdvanceClock(time.Minute)
	}
	camp.KoreanTeacher.PostComment(threadsByTitle["answered"], "네").RequireSuccess()
	camp.AdvanceClock(time.Minute)
	putThreadStatus(camp.Parent, threadsByTitle["closed"], model.ThreadClosed).RequireSuccess()
	camp.AdvanceClock(time.Minute)
	return camp, threadsByTitle
}

func TestThreadListOfAParentStartsWithTheLatestActivity(t *testing.T) {
	t.Parallel()
	camp, _ := startCampWithThreadInbox(t)

	assert.Equal(t, []string{"closed", "answered", "newer", "older"}, listThreadTitles(camp.Parent, ""))
}

func TestThreadInboxStartsWithTheOldestUnanswered(t *testing.T) {
	t.Parallel()
	camp, _ := startCampWithThreadInbox(t)

	for _, staff := range []Client{camp.KoreanTeacher, camp.ForeignTeacher, camp.Admin} {
		assert.Equal(t, []string{"older", "newer", "closed", "answered"}, listThreadTitles(staff, ""))
	}
}

func TestThreadInboxKeepsThePositionOfAThreadWhoseParentAsksAgain(t *testing.T) {
	t.Parallel()
	camp, threadsByTitle := startCampWithThreadInbox(t)

	camp.Parent.PostComment(threadsByTitle["older"], "확인 부탁드려요").RequireSuccess()

	assert.Equal(t, []string{"older", "newer"}, listThreadTitles(camp.KoreanTeacher, "status=open"))
}

func TestThreadInboxQueuesAReopenedThreadLast(t *testing.T) {
	t.Parallel()
	camp, threadsByTitle := startCampWithThreadInbox(t)

	camp.Parent.PostComment(threadsByTitle["answered"], "하나 더요").RequireSuccess()

	assert.Equal(t, []string{"older", "newer", "answered"}, listThreadTitles(camp.KoreanTeacher, "status=open"))
}

func TestThreadInboxDoesNotStartWithAnEndedSession(t *testing.T) {
	t.Parallel()
	camp := StartCamp(t)
	createThreadAs(camp.Parent, camp.Student, "ended")
	camp.EndSession()
	summerStudent := camp.CreateStudent(camp.CreateSession("2027-05-31", "2027-06-27"), "이하준", "Hajun", camp.OtherParent, camp.KoreanTeacher)
	createThreadAs(camp.OtherParent, summerStudent, "current")

	assert.Equal(t, []string{"current", "ended"}, listThreadTitles(camp.KoreanTeacher, ""))
}

func TestThreadListFiltersByStatus(t *testing.T) {
	t.Parallel()
	camp, _ := startCampWithThreadInbox(t)

	assert.Equal(t, []string{"answered"}, listThreadTitles(camp.Parent, "status=answered"))
	camp.Parent.Get("/threads?status=pending").RequireProblem(http.StatusUnprocessableEntity, "invalid_input")
}

func TestThreadListCoversAllChildrenUnlessFiltered(t *testing.T) {
	t.Parallel()
	camp := StartCamp(t)
	sibling := camp.CreateStudent(camp.Session, "김민준", "Minjun", camp.Parent, camp.KoreanTeacher)
	createThreadAs(camp.Parent, camp.Student, "Seoyeon")
	createThreadAs(camp.Parent, sibling, "Minjun")

	assert.ElementsMatch(t, []string{"Seoyeon", "Minjun"}, listThreadTitles(camp.KoreanTeacher, ""))
	assert.Equal(t, []string{"Minjun"}, listThreadTitles(camp.KoreanTeacher, "studentId="+sibling.ID))
}

package portal

import (
	"cmp"
	"context"
	"fmt"
	"math"

	"gorm.io/gorm"

	"anbu/server/internal/model"
)

// threadNeedsAnswer is the condition, over queryThreads, that a parent waits for staff. It excludes
// ended sessions, whose threads teachers can no longer answer.
const threadNeedsAnswer = "(threads.status = 'open' AND threads.parent_message_at IS NOT NULL AND ongoing_session.id IS NOT NULL)"

const threadViewColumns = "threads.*, " + authorColumns + ", " + studentNameColumns + ", " +
	threadNeedsAnswer + ` AS needs_answer,
	ongoing_session.id IS NULL AS session_ended,
	(SELECT count(*) FROM comments WHERE comments.target_id = threads.id) AS reply_count,
	(
		SELECT max(receipts.last_opened_at) FROM receipts JOIN users reader ON reader.id = receipts.user_id
		WHERE receipts.target_id = threads.id AND reader.role != 'parent' AND receipts.last_opened_at >= threads.parent_message_at
	) AS seen_at,
	EXISTS (SELECT 1 FROM alerts WHERE alerts.target_id = threads.id AND alerts.user_id = ? AND NOT alerts.read) AS has_unread`

// ThreadView is a Thread with what its row and its screen show.
type ThreadView struct {
	model.Thread
	Author       model.Author      `json:"author" gorm:"embedded;embeddedPrefix:author_"`
	Student      model.StudentName `json:"student" gorm:"embedded;embeddedPrefix:student_"`
	ReplyCount   int               `json:"replyCount"`
	SeenAt       *model.Instant    `json:"seenAt,omitempty" doc:"When staff last opened the thread, if they did since a parent's latest message."`
	NeedsAnswer  bool              `json:"needsAnswer" doc:"A parent has waited for staff since openedAt."`
	HasUnread    bool              `json:"hasUnread" doc:"The user has an unread alert about the thread."`
	SessionEnded bool              `json:"sessionEnded" doc:"The thread is read-only, except for an admin."`
}

// ThreadFilter holds the query parameters of ListThreads.
type ThreadFilter struct {
	PageRequest
	Status    model.ThreadStatus `query:"status" enum:"open,answered,closed"`
	StudentID string             `query:"studentId" maxLength:"64" doc:"Without it, the list covers all of the user's students."`
}

var threadsByLatestActivity = ordering[ThreadView]{
	columns:    []string{"threads.last_activity_at", "threads.id"},
	descending: true,
	getSortKey: func(thread ThreadView) []any { return []any{thread.LastActivityAt, thread.ID} },
}

// threadsUnansweredFirst lists the threads that need an answer, oldest first, and then the others
// by latest activity. Subtracting opened_at from the largest integer reverses its order and ranks
// it above every instant. CAST gives the expression the affinity that the cursor relies on.
var threadsUnansweredFirst = ordering[ThreadView]{
	columns: []string{
		fmt.Sprintf("CAST(iif(%s, %d - threads.opened_at, threads.last_activity_at) AS INTEGER)", threadNeedsAnswer, int64(math.MaxInt64)),
		"threads.id",
	},
	descending: true,
	getSortKey: func(thread ThreadView) []any {
		if thread.NeedsAnswer {
			return []any{math.MaxInt64 - thread.OpenedAt, thread.ID}
		}
		return []any{thread.LastActivityAt, thread.ID}
	},
}

// threadsLongestWaitingFirst equals threadsUnansweredFirst over the threads that need an answer, as
// threadsByLatestActivity does over the others. Unlike it, each of the two has an index.
var threadsLongestWaitingFirst = ordering[ThreadView]{
	columns:    []string{fmt.Sprintf("CAST(%d - threads.opened_at AS INTEGER)", int64(math.MaxInt64)), "threads.id"},
	descending: true,
}

// ListThreads returns a parent's threads by latest activity, or the inbox of a staff member.
func (p *Portal) ListThreads(ctx context.Context, user model.User, filter ThreadFilter) (Page[ThreadView], error) {
	s := p.openReader(ctx, user)
	sessions, err := s.findOngoingSessionsByID()
	if err != nil {
		return Page[ThreadView]{}, err
	}
	threads, err := s.filterByStudent(s.queryThreads(sessions), "threads.student_id", filter.StudentID)
	if err != nil {
		return Page[ThreadView]{}, err
	}
	if filter.Status != "" {
		threads = threads.Where("threads.status = ?", filter.Status)
	}
	if user.Role == model.RoleParent {
		return findPage(s.selectThreadViews(threads), filter.PageRequest, threadsByLatestActivity)
	}
	// The inbox page is among the next page of each of its two parts, so only those rows are sorted.
	threadIDs := threads.Select("threads.id").Session(&gorm.Session{})
	waiting, waitingErr := limitToPage(threadIDs.Where(threadNeedsAnswer), filter.PageRequest, threadsLongestWaitingFirst)
	others, othersErr := limitToPage(threadIDs.Where("NOT "+threadNeedsAnswer), filter.PageRequest, threadsByLatestActivity)
	if err := cmp.Or(waitingErr, othersErr); err != nil {
		return Page[ThreadView]{}, err
	}
	candidates := s.queryThreads(sessions).Where("threads.id IN (SELECT id FROM (?) UNION ALL SELECT id FROM (?))", waiting, others)
	return findPage(s.selectThreadViews(candidates), filter.PageRequest, threadsUnansweredFirst)
}

// GetThread returns one thread. Its replies are comments.
func (p *Portal) GetThread(ctx context.Context, user model.User, id string) (ThreadView, error) {
	query, err := p.openReader(ctx, user).queryThreadViews()
	if err != nil {
		return ThreadView{}, err
	}
	return takeOne[ThreadView](query.Where("threads.id = ?", id))
}

func (s scope) queryThreadViews() (*gorm.DB, error) {
	sessions, err := s.findOngoingSessionsByID()
	return s.selectThreadViews(s.queryThreads(sessions)), err
}

func (s scope) selectThreadViews(threads *gorm.DB) *gorm.DB {
	return threads.Select(threadViewColumns, s.viewer.ID).Joins("JOIN users author ON author.id = threads.created_by")
}

// queryThreads joins each readable thread to its student and, unless it has ended, to its session.
func (s scope) queryThreads(sessions ongoingSessionsByID) *gorm.DB {
	// CROSS JOIN makes SQLite start from an index of threads, and not from all students of the sessions.
	return s.queryReadable(model.TargetThread).
		Joins("CROSS JOIN students student ON student.id = threads.student_id").
		Joins("LEFT JOIN sessions ongoing_session ON ongoing_session.id = student.session_id AND ongoing_session.id IN ?", sessions.listIDs())
}

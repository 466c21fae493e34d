package portal

import (
	"context"

	"gorm.io/gorm"

	"anbu/server/internal/access"
	"anbu/server/internal/model"
)

// SubmissionDetail is one child's mission screen: the task, the answer and the review.
type SubmissionDetail struct {
	model.Submission
	Mission      MissionView   `json:"mission"`
	Student      StudentView   `json:"student"`
	Reviewer     *model.Author `json:"reviewer,omitempty"`
	IsLate       bool          `json:"isLate"`
	CommentCount int           `json:"commentCount"`
	CanSubmit    bool          `json:"canSubmit" doc:"Whether the user may submit or edit the answer now."`
	CanReview    bool          `json:"canReview" doc:"Whether the user may review the answer, or correct its review, now."`
}

// SubmissionSummary is a submission's row in a list.
type SubmissionSummary struct {
	model.MissionSchedule
	ID               string                 `json:"id"`
	MissionID        string                 `json:"missionId"`
	WeekNo           int                    `json:"weekNo"`
	Title            string                 `json:"title"`
	StudentID        string                 `json:"studentId"`
	Student          model.StudentName      `json:"student" gorm:"embedded;embeddedPrefix:student_"`
	StudentAvatarURL *string                `json:"studentAvatarUrl,omitempty"`
	Status           model.SubmissionStatus `json:"status" enum:"not_started,submitted,reviewed"`
	AnswerPreview    string                 `json:"answerPreview" doc:"The first 120 characters of the answer."`
	ImageCount       int                    `json:"imageCount"`
	Score            *int                   `json:"score,omitempty"`
	SubmittedAt      *model.Instant         `json:"submittedAt,omitempty"`
	IsLate           bool                   `json:"isLate" gorm:"-"`
	CommentCount     int                    `json:"commentCount"`
}

// ReviewQueue is one page of the answers that wait for a review.
type ReviewQueue struct {
	Page[SubmissionSummary]
	WaitingCount int `json:"waitingCount" doc:"Over all pages."`
}

// MissionSubmissionFilter holds the parameters of ListMissionSubmissions.
type MissionSubmissionFilter struct {
	PageRequest
	MissionID string `path:"id" maxLength:"64"`
}

var (
	submissionsOldestFirst = ordering[SubmissionSummary]{
		columns:    []string{"submissions.submitted_at", "submissions.id"},
		getSortKey: func(row SubmissionSummary) []any { return []any{*row.SubmittedAt, row.ID} },
	}
	submissionsByStudentName = ordering[SubmissionSummary]{
		columns:    []string{"student.name", "submissions.id"},
		getSortKey: func(row SubmissionSummary) []any { return []any{row.Student.Name, row.ID} },
	}
)

// GetSubmission returns one child's mission, answered or not.
func (p *Portal) GetSubmission(ctx context.Context, user model.User, id string) (SubmissionDetail, error) {
	s := p.openReader(ctx, user)
	submission, err := findReadable[model.Submission](s, model.TargetSubmission.WithID(id))
	if err != nil {
		return SubmissionDetail{}, err
	}
	mission, session, err := s.findMissionView(submission.MissionID)
	if err != nil {
		return SubmissionDetail{}, err
	}
	isWritable := s.viewer.RequireWritable(session) == nil
	detail := SubmissionDetail{
		Submission: submission,
		Mission:    mission,
		IsLate:     mission.Schedule().IsLate(submission.SubmittedAt),
		CanSubmit:  s.requireAnswerable(submission, mission.Mission, session) == nil,
		CanReview:  isWritable && s.requireReviewable(submission) == nil,
	}
	if detail.Student, err = s.findStudentView(submission.StudentID); err != nil {
		return SubmissionDetail{}, err
	}
	if detail.Reviewer, err = findFirst[model.Author](s.db.Table("users").Where("id = ?", submission.ReviewedBy)); err != nil {
		return SubmissionDetail{}, err
	}
	err = s.db.Raw("SELECT count(*) FROM comments WHERE target_id = ?", id).Scan(&detail.CommentCount).Error
	return detail, err
}

// ListMissionSubmissions returns a mission's submission for each of the user's students, by name.
func (p *Portal) ListMissionSubmissions(ctx context.Context, user model.User, filter MissionSubmissionFilter) (Page[SubmissionSummary], error) {
	s := p.openReader(ctx, user)
	if err := s.requireReadable(model.TargetMission.WithID(filter.MissionID)); err != nil {
		return Page[SubmissionSummary]{}, err
	}
	query := s.querySubmissionSummaries().Where("submissions.mission_id = ?", filter.MissionID)
	page, err := findPage(query, filter.PageRequest, submissionsByStudentName)
	markLateSubmissions(page.Items)
	return page, err
}

// GetReviewQueue returns the answers that user can review, oldest first. It omits ended sessions.
func (p *Portal) GetReviewQueue(ctx context.Context, user model.User, request PageRequest) (ReviewQueue, error) {
	s := p.openReader(ctx, user)
	if err := s.viewer.Require(access.ReviewSubmission); err != nil {
		return ReviewQueue{}, err
	}
	sessions, err := s.findCurrentSessions()
	if err != nil {
		return ReviewQueue{}, err
	}
	sessionIDs := collectSessionIDs(sessions)
	var queue ReviewQueue
	err = s.queryReadable(model.TargetSubmission).Select("count(*)").
		Where("submissions.status = 'submitted' AND submissions.mission_id IN (SELECT id FROM missions WHERE session_id IN ?)", sessionIDs).
		Scan(&queue.WaitingCount).Error
	if err != nil {
		return ReviewQueue{}, err
	}
	// The unary plus makes SQLite walk submissions_to_review in order, and not sort the answers of every mission.
	waiting := s.querySubmissionSummaries().Where("submissions.status = 'submitted' AND +mission.session_id IN ?", sessionIDs)
	queue.Page, err = findPage(waiting, request, submissionsOldestFirst)
	markLateSubmissions(queue.Items)
	return queue, err
}

func (s scope) querySubmissionSummaries() *gorm.DB {
	return s.queryReadable(model.TargetSubmission).
		Select(`submissions.id, submissions.mission_id, submissions.student_id, submissions.status, submissions.score,
			submissions.submitted_at, substr(submissions.answer, 1, 120) AS answer_preview,
			json_array_length(submissions.image_keys) AS image_count,
			(SELECT count(*) FROM comments WHERE comments.target_id = submissions.id) AS comment_count,
			mission.week_no, mission.title, mission.opens_at, mission.due_at,
			student.avatar_url AS student_avatar_url, ` + studentNameColumns).
		Joins("JOIN missions mission ON mission.id = submissions.mission_id").
		Joins("JOIN students student ON student.id = submissions.student_id")
}

func markLateSubmissions(rows []SubmissionSummary) {
	for index, row := range rows {
		rows[index].IsLate = row.MissionSchedule.IsLate(row.SubmittedAt)
	}
}

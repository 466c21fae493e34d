package portal

import (
	"context"
	"slices"

	"anbu/server/internal/access"
	"anbu/server/internal/model"
)

var (
	errMissionClosed = model.NewError(model.KindConflict, "mission_closed", "answers are accepted only from opensAt to closesAt")
	errAnswerLocked  = model.NewError(model.KindConflict, "answer_already_reviewed", "a reviewed answer cannot be edited")
	errAnswerMissing = model.NewError(model.KindConflict, "answer_not_submitted", "a submission with status not_started cannot be reviewed")
	errAnswerChanged = model.NewError(model.KindConflict, "answer_changed", "revision is not the current revision of the answer")
	errAnswerEmpty   = model.NewError(model.KindInvalid, "answer_empty", "answer and imageKeys must not both be empty")
)

// AnswerInput submits an answer, or replaces it. It needs text or an image.
type AnswerInput struct {
	SubmissionID string   `json:"submissionId" maxLength:"64"`
	Answer       string   `json:"answer" maxLength:"3000"`
	ImageKeys    []string `json:"imageKeys,omitempty" maxItems:"10" uniqueItems:"true"`
}

// ReviewInput marks an answer, or corrects its review.
type ReviewInput struct {
	SubmissionID string `json:"submissionId" maxLength:"64"`
	Revision     int    `json:"revision" minimum:"0" doc:"The revision of the answer that the reviewer loaded."`
	Score        int    `json:"score" minimum:"0" maximum:"100"`
	Feedback     string `json:"feedback,omitempty" maxLength:"3000"`
}

// ReviewResult holds a reviewed submission and the reviewer's position in the queue.
type ReviewResult struct {
	Submission       SubmissionDetail `json:"submission"`
	NextSubmissionID string           `json:"nextSubmissionId,omitempty" doc:"The oldest answer that still waits."`
	WaitingCount     int              `json:"waitingCount"`
}

// submissionWrite holds the records that a change of a submission needs.
type submissionWrite struct {
	submission model.Submission
	mission    model.Mission
	student    StudentView
}

// SubmitAnswer stores a child's answer. The first submission alerts the child's foreign teachers.
func (p *Portal) SubmitAnswer(ctx context.Context, user model.User, request Idempotent[AnswerInput]) (SubmissionDetail, error) {
	id, err := runOnce(ctx, p, user, request, func(tx *transaction) (string, error) {
		return request.Body.SubmissionID, tx.saveAnswer(request.Body)
	})
	if err != nil {
		return SubmissionDetail{}, err
	}
	return p.GetSubmission(ctx, user, id)
}

func (tx *transaction) saveAnswer(input AnswerInput) error {
	write, err := tx.openSubmissionWrite(input.SubmissionID)
	if err != nil {
		return err
	}
	submission := &write.submission
	if err := tx.requireAnswerable(*submission, write.mission, write.student.Session.Session); err != nil {
		return err
	}
	if input.Answer == "" && len(input.ImageKeys) == 0 {
		return errAnswerEmpty
	}
	if input.Answer == submission.Answer && slices.Equal(input.ImageKeys, submission.ImageKeys) {
		return nil
	}
	if err := tx.setAttachments(model.TargetSubmission.WithID(submission.ID), input.ImageKeys, model.MimeJPEG); err != nil {
		return err
	}
	submission.Answer, submission.ImageKeys = input.Answer, append([]string{}, input.ImageKeys...)
	submission.Revision++
	if submission.Status == model.SubmissionNotStarted {
		submission.Status, submission.SubmittedAt = model.SubmissionSubmitted, &tx.viewer.Now
		event := buildMissionEvent(write.mission, write.student.Student, submission.ID, answerSubmittedTitle, model.RoleForeignTeacher)
		if err := tx.sendAlerts(event); err != nil {
			return err
		}
	}
	return tx.saveSubmission(submission)
}

// ReviewAnswer stores a score and feedback, and alerts the parents unless both are unchanged.
func (p *Portal) ReviewAnswer(ctx context.Context, user model.User, request Idempotent[ReviewInput]) (ReviewResult, error) {
	id, err := runOnce(ctx, p, user, request, func(tx *transaction) (string, error) {
		return request.Body.SubmissionID, tx.saveReview(request.Body)
	})
	if err != nil {
		return ReviewResult{}, err
	}
	queue, err := p.GetReviewQueue(ctx, user, PageRequest{Limit: 1})
	if err != nil {
		return ReviewResult{}, err
	}
	result := ReviewResult{WaitingCount: queue.WaitingCount}
	if len(queue.Items) > 0 {
		result.NextSubmissionID = queue.Items[0].ID
	}
	result.Submission, err = p.GetSubmission(ctx, user, id)
	return result, err
}

func (tx *transaction) saveReview(input ReviewInput) error {
	write, err := tx.openSubmissionWrite(input.SubmissionID)
	if err != nil {
		return err
	}
	submission := &write.submission
	if err := tx.requireReviewable(*submission); err != nil {
		return err
	}
	if input.Revision != submission.Revision {
		return errAnswerChanged
	}
	if submission.Score != nil && *submission.Score == input.Score && convertNilToEmpty(submission.Feedback) == input.Feedback {
		return nil
	}
	submission.Status, submission.Score, submission.Feedback = model.SubmissionReviewed, &input.Score, convertEmptyToNil(input.Feedback)
	submission.ReviewedAt, submission.ReviewedBy = &tx.viewer.Now, &tx.viewer.ID
	if err := tx.saveSubmission(submission); err != nil {
		return err
	}
	return tx.sendAlerts(buildMissionEvent(write.mission, write.student.Student, submission.ID, answerReviewedTitle, model.RoleParent))
}

// openSubmissionWrite returns an error unless the submission is readable and its session is writable.
func (s scope) openSubmissionWrite(id string) (write submissionWrite, err error) {
	if write.submission, err = findReadable[model.Submission](s, model.TargetSubmission.WithID(id)); err != nil {
		return write, err
	}
	if write.mission, err = findReadable[model.Mission](s, model.TargetMission.WithID(write.submission.MissionID)); err != nil {
		return write, err
	}
	write.student, err = s.findWritableStudent(write.submission.StudentID)
	return write, err
}

func (tx *transaction) saveSubmission(submission *model.Submission) error {
	if err := tx.db.Save(submission).Error; err != nil {
		return err
	}
	return tx.publishChange(model.TargetSubmission.WithID(submission.ID))
}

func (s scope) requireAnswerable(submission model.Submission, mission model.Mission, session model.Session) error {
	switch {
	case !s.viewer.Can(access.SubmitAnswer):
		return model.ErrForbidden
	case submission.Status == model.SubmissionReviewed:
		return errAnswerLocked
	case !mission.Schedule().AcceptsAnswersAt(session, s.viewer.Now):
		return errMissionClosed
	default:
		return nil
	}
}

func (s scope) requireReviewable(submission model.Submission) error {
	switch {
	case !s.viewer.Can(access.ReviewSubmission):
		return model.ErrForbidden
	case submission.Status == model.SubmissionNotStarted:
		return errAnswerMissing
	default:
		return nil
	}
}

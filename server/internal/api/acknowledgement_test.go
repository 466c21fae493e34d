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

func postUrgentUpdateTarget(camp Camp) model.Target {
	body := JSON{"kind": "life", "body": "Has a fever", "urgent": true, "recipients": []JSON{{"studentId": camp.Student.ID}}}
	return model.TargetUpdate.WithID(Decode[portal.PostResult](camp.KoreanTeacher.Post("/updates", body)).Updates[0].ID)
}

func getAcknowledgement(client Client, target model.Target) portal.Acknowledgement {
	return Decode[portal.Acknowledgement](client.Get("/acknowledgements" + formatReceiptQuery(target)))
}

func TestAcknowledgementIsRequiredOfParentsForUrgentItemsOnly(t *testing.T) {
	t.Parallel()
	camp := StartCamp(t)
	urgent, ordinary := postUrgentUpdateTarget(camp), postNoticeTarget(camp, nil)

	assert.Equal(t, portal.Acknowledgement{Required: true}, getAcknowledgement(camp.Parent, urgent))
	assert.False(t, getAcknowledgement(camp.KoreanTeacher, urgent).Required)
	assert.False(t, getAcknowledgement(camp.Parent, ordinary).Required)
}

func TestRepeatedAcknowledgementKeepsTheFirstTime(t *testing.T) {
	t.Parallel()
	camp := StartCamp(t)
	target := postUrgentUpdateTarget(camp)
	camp.Parent.Post("/acknowledgements", target).RequireSuccess()
	camp.AdvanceClock(time.Hour)

	camp.Parent.Post("/openings", target).RequireSuccess()
	camp.Parent.Post("/acknowledgements", target).RequireSuccess()

	assert.Equal(t, new(model.NewInstant(StartTime)), getAcknowledgement(camp.Parent, target).AcknowledgedAt)
}

func TestAcknowledgementMarksTheAlertRead(t *testing.T) {
	t.Parallel()
	camp := StartCamp(t)
	camp.Parent.Post("/acknowledgements", postUrgentUpdateTarget(camp)).RequireSuccess()

	assert.True(t, camp.Parent.ListAlerts()[0].Read)
}

func TestAcknowledgementReachesTheTeachersAndTheParentsSockets(t *testing.T) {
	t.Parallel()
	camp := StartCamp(t)
	target := postUrgentUpdateTarget(camp)
	teacher, parent := camp.KoreanTeacher.ConnectSocket(), camp.Parent.ConnectSocket()

	camp.Parent.Post("/acknowledgements", target).RequireSuccess()

	assert.Equal(t, target, WaitForEvent[model.Target](teacher, "receipts:changed"))
	assert.Equal(t, target, WaitForEvent[model.Target](parent, "receipts:changed"))
}

func TestAcknowledgementWorksAfterTheSessionEnds(t *testing.T) {
	t.Parallel()
	camp := StartCamp(t)
	target := postUrgentUpdateTarget(camp)

	camp.EndSession()

	assert.NotNil(t, Decode[portal.Acknowledgement](camp.Parent.Post("/acknowledgements", target)).AcknowledgedAt)
}

func TestOnlyALinkedParentAcknowledges(t *testing.T) {
	t.Parallel()
	camp := StartCamp(t)
	target := postUrgentUpdateTarget(camp)

	camp.OtherParent.Get("/acknowledgements" + formatReceiptQuery(target)).RequireNotFound()
	camp.OtherParent.Post("/acknowledgements", target).RequireNotFound()
	for _, staff := range []Client{camp.KoreanTeacher, camp.ForeignTeacher, camp.Admin} {
		staff.Post("/acknowledgements", target).RequireForbidden()
	}
}

func TestOrdinaryItemCannotBeAcknowledged(t *testing.T) {
	t.Parallel()
	camp := StartCamp(t)
	camp.Parent.Post("/acknowledgements", postNoticeTarget(camp, nil)).RequireProblem(http.StatusConflict, "not_urgent")
}

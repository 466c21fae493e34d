package api_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"anbu/server/internal/model"
	"anbu/server/internal/portal"
	. "anbu/server/internal/servertest"
)

func buildOfficeSession() JSON {
	return JSON{"name": "가을 캠프", "campStart": "2027-10-04", "campEnd": "2027-10-31", "campLat": 10.3, "campLng": 124}
}

func TestNewSessionGetsItsDerivedFields(t *testing.T) {
	t.Parallel()
	session := Decode[portal.SessionView](StartCamp(t).Admin.Post("/sessions", buildOfficeSession()))

	assert.Equal(t, model.Date("2028-02-29"), session.HomeSchoolEnd)
	assert.Equal(t, "Asia/Manila", session.TimeZone)
}

func TestSessionEditKeepsOmittedFields(t *testing.T) {
	t.Parallel()
	camp := StartCamp(t)

	session := Decode[portal.SessionView](camp.Admin.Put("/sessions/"+camp.Session.ID, buildOfficeSession()))

	assert.Equal(t, "가을 캠프", session.Name)
	assert.Equal(t, 1000, session.WeeklyAllowance)
}

func TestInvalidSessionIsRefused(t *testing.T) {
	t.Parallel()
	camp := StartCamp(t)

	for code, change := range map[string][2]string{
		"invalid_camp_dates": {"campEnd", "2027-10-03"}, "invalid_time_zone": {"timeZone", "Cebu"}, "invalid_input": {"campEnd", "2027-11-31"},
	} {
		input := buildOfficeSession()
		input[change[0]] = change[1]
		camp.Admin.Post("/sessions", input).RequireProblem(http.StatusUnprocessableEntity, code)
	}
}

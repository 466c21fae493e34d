package portal

import (
	"context"

	"anbu/server/internal/access"
	"anbu/server/internal/model"
)

var errInvalidCampDates = model.NewError(model.KindInvalid, "invalid_camp_dates",
	"campStart must not be after campEnd, and both must lie between %s and %s", model.EarliestDate, model.LatestDate)

// SessionInput creates or edits a session. An edit keeps the optional fields that it omits.
type SessionInput struct {
	Name            string     `json:"name" minLength:"1" maxLength:"100"`
	CampStart       model.Date `json:"campStart"`
	CampEnd         model.Date `json:"campEnd"`
	CampLat         float64    `json:"campLat" minimum:"-90" maximum:"90"`
	CampLng         float64    `json:"campLng" minimum:"-180" maximum:"180"`
	TimeZone        *string    `json:"timeZone,omitempty" maxLength:"64" doc:"An IANA name. Asia/Manila for a new session without one."`
	Address         *string    `json:"address,omitempty" maxLength:"200"`
	EmergencyPhone  *string    `json:"emergencyPhone,omitempty" maxLength:"30"`
	WeeklyAllowance *int       `json:"weeklyAllowance,omitempty" minimum:"0" maximum:"100000" doc:"In whole pesos."`
}

// CreateSession adds a session.
func (p *Portal) CreateSession(ctx context.Context, user model.User, request Idempotent[SessionInput]) (SessionView, error) {
	id, err := runOnce(ctx, p, user, request, func(tx *transaction) (string, error) {
		if err := tx.viewer.Require(access.Administer); err != nil {
			return "", err
		}
		session := model.Session{ID: model.NewID(), TimeZone: model.DefaultTimeZone, CreatedAt: tx.viewer.Now}
		if err := request.Body.applyTo(&session); err != nil {
			return "", err
		}
		if err := tx.db.Create(&session).Error; err != nil {
			return "", err
		}
		return session.ID, tx.logAudit("create_session", model.TargetSession.WithID(session.ID), nil)
	})
	if err != nil {
		return SessionView{}, err
	}
	return p.GetSession(ctx, user, id)
}

// EditSession changes a session, and with its campEnd its homeSchoolEnd and its unanswered missions.
func (p *Portal) EditSession(ctx context.Context, user model.User, id string, input SessionInput) (SessionView, error) {
	err := p.runOfficeTransaction(ctx, user, func(tx *transaction) error {
		target := model.TargetSession.WithID(id)
		stored, err := findReadable[model.Session](tx.scope, target)
		if err != nil {
			return err
		}
		edited := stored
		if err := input.applyTo(&edited); err != nil {
			return err
		}
		if err := tx.db.Save(&edited).Error; err != nil {
			return err
		}
		if err := tx.applySessionDates(stored, edited); err != nil {
			return err
		}
		if err := tx.logAudit("edit_session", target, nil); err != nil {
			return err
		}
		return tx.publishChange(target)
	})
	if err != nil {
		return SessionView{}, err
	}
	return p.GetSession(ctx, user, id)
}

func (input SessionInput) applyTo(session *model.Session) error {
	if input.CampStart < model.EarliestDate || input.CampEnd < input.CampStart || model.LatestDate < input.CampEnd {
		return errInvalidCampDates
	}
	session.Name, session.CampLat, session.CampLng = input.Name, input.CampLat, input.CampLng
	session.CampStart, session.CampEnd = input.CampStart, input.CampEnd
	session.HomeSchoolEnd = model.ComputeHomeSchoolEnd(input.CampEnd)
	assignIfPresent(&session.TimeZone, input.TimeZone)
	assignIfPresent(&session.Address, input.Address)
	assignIfPresent(&session.EmergencyPhone, input.EmergencyPhone)
	assignIfPresent(&session.WeeklyAllowance, input.WeeklyAllowance)
	_, err := model.LoadLocation(session.TimeZone)
	return err
}

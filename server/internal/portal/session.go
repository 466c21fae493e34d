package portal

import (
	"context"
	"maps"
	"slices"

	"anbu/server/internal/model"
)

// SessionView is a Session with its state at the time of the request.
type SessionView struct {
	model.Session
	Phase  model.Phase    `json:"phase" enum:"camp,home_school,ended" gorm:"-"`
	Today  model.Date     `json:"today" doc:"The current date in the session's time zone." gorm:"-"`
	Counts *SessionCounts `json:"counts,omitempty" gorm:"-" doc:"Present for an admin, in the routes under /sessions and in the office overview."`
}

func newSessionView(session model.Session, now model.Instant) SessionView {
	return SessionView{Session: session, Phase: session.PhaseAt(now), Today: session.DateAt(now)}
}

var sessionsNewestFirst = ordering[SessionView]{
	columns:    []string{"sessions.camp_start", "sessions.id"},
	descending: true,
	getSortKey: func(session SessionView) []any { return []any{session.CampStart, session.ID} },
}

// SessionFilter holds the query parameters of ListSessions.
type SessionFilter struct {
	PageRequest
	Search string `query:"search" maxLength:"100" doc:"Part of the name."`
}

// ListSessions returns the sessions that user may see, latest first.
func (p *Portal) ListSessions(ctx context.Context, user model.User, filter SessionFilter) (Page[SessionView], error) {
	s := p.openReader(ctx, user)
	query := whereContains(s.queryReadable(model.TargetSession), filter.Search, "sessions.name")
	page, err := findPage(query, filter.PageRequest, sessionsNewestFirst)
	if err != nil {
		return page, err
	}
	for index, session := range page.Items {
		page.Items[index] = newSessionView(session.Session, s.viewer.Now)
	}
	return page, s.loadSessionCounts(page.Items)
}

// GetSession returns one session.
func (p *Portal) GetSession(ctx context.Context, user model.User, id string) (SessionView, error) {
	s := p.openReader(ctx, user)
	session, err := findReadable[model.Session](s, model.TargetSession.WithID(id))
	if err != nil {
		return SessionView{}, err
	}
	sessions := []SessionView{newSessionView(session, s.viewer.Now)}
	err = s.loadSessionCounts(sessions)
	return sessions[0], err
}

// findCurrentSessions returns the readable sessions that have not ended, latest first. It decides
// each phase in Go, because SQLite does not know time zones.
func (s scope) findCurrentSessions() ([]SessionView, error) {
	// No time zone is more than a day behind UTC.
	earliestToday := model.NewDate(s.viewer.Now.Time()).AddDays(-1)
	var candidates []model.Session
	err := s.queryReadable(model.TargetSession).Where("sessions.home_school_end >= ?", earliestToday).
		Order("sessions.camp_start DESC, sessions.id DESC").Find(&candidates).Error
	sessions := []SessionView{}
	for _, candidate := range candidates {
		if session := newSessionView(candidate, s.viewer.Now); session.Phase != model.PhaseEnded {
			sessions = append(sessions, session)
		}
	}
	return sessions, err
}

// ongoingSessionsByID holds the viewer's sessions that have not ended.
type ongoingSessionsByID map[string]SessionView

func (sessions ongoingSessionsByID) listIDs() []string { return slices.Collect(maps.Keys(sessions)) }

func (s scope) findOngoingSessionsByID() (ongoingSessionsByID, error) {
	sessions, err := s.findCurrentSessions()
	sessionsByID := make(ongoingSessionsByID, len(sessions))
	for _, session := range sessions {
		sessionsByID[session.ID] = session
	}
	return sessionsByID, err
}

func collectSessionIDs(sessions []SessionView) []string {
	ids := make([]string, len(sessions))
	for index, session := range sessions {
		ids[index] = session.ID
	}
	return ids
}

// findWritableSession loads a readable session, and returns ErrSessionEnded if it is read-only
// for the viewer.
func (s scope) findWritableSession(id string) (model.Session, error) {
	session, err := findReadable[model.Session](s, model.TargetSession.WithID(id))
	if err != nil {
		return model.Session{}, err
	}
	return session, s.viewer.RequireWritable(session)
}

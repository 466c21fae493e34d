package portal

import (
	"errors"
	"strconv"

	"anbu/server/internal/model"
)

// applySessionDates carries a change of a session's calendar over to its records. Missions without
// answers move with campEnd. Answered missions, lessons and allowance weeks keep their dates, so the
// change is refused if one of them would fall outside the session.
func (tx *transaction) applySessionDates(previous, edited model.Session) error {
	if model.NewAllowancePeriod(previous) != model.NewAllowancePeriod(edited) {
		if err := tx.requireAllowanceWithin(edited); err != nil {
			return err
		}
	}
	if previous.CampEnd == edited.CampEnd && previous.TimeZone == edited.TimeZone {
		return nil
	}
	if err := tx.requireLessonsWithin(edited); err != nil {
		return err
	}
	return tx.shiftMissions(previous, edited)
}

func (s scope) requireAllowanceWithin(session model.Session) error {
	period := model.NewAllowancePeriod(session)
	entry, err := findFirst[model.AllowanceEntry](s.db.
		Where("student_id IN (SELECT id FROM students WHERE session_id = ?)", session.ID).
		Where("week_start NOT BETWEEN ? AND ?", period.FirstWeekStart, period.LastWeekStart).Order("week_start"))
	if err != nil || entry == nil {
		return err
	}
	return model.NewError(model.KindConflict, "camp_dates_exclude_allowance", "an allowance entry has weekStart %s, outside the camp", entry.WeekStart).
		WithParams(map[string]string{"weekStart": string(entry.WeekStart)})
}

func (s scope) requireLessonsWithin(session model.Session) error {
	lesson, err := findFirst[model.Lesson](s.queryUpcomingLessons().
		Where("student_id IN (SELECT id FROM students WHERE session_id = ?)", session.ID).
		Where(lessonEndAt+" > ?", session.GetEndAt()))
	if err != nil || lesson == nil {
		return err
	}
	return model.NewError(model.KindConflict, "camp_dates_exclude_lesson", "a lesson would end after homeSchoolEnd %s", session.HomeSchoolEnd).
		WithParams(map[string]string{"homeSchoolEnd": string(session.HomeSchoolEnd)})
}

func (tx *transaction) shiftMissions(previous, edited model.Session) error {
	var missions []model.Mission
	if err := tx.db.Where("session_id = ?", edited.ID).Order("week_no").Find(&missions).Error; err != nil {
		return err
	}
	for _, mission := range missions {
		if err := tx.shiftMission(mission, previous, edited); err != nil {
			return err
		}
	}
	return nil
}

func (tx *transaction) shiftMission(mission model.Mission, previous, edited model.Session) error {
	switch err := tx.requireUnansweredMission(mission.ID); {
	case err == nil:
		return tx.editMission(mission, edited, buildShiftedContent(mission, previous, edited))
	case !errors.Is(err, errMissionHasAnswers):
		return err
	case mission.DueAt > edited.LastHomeSchoolInstant():
		return model.NewError(model.KindConflict, "camp_dates_exclude_mission",
			"the answered mission with weekNo %d would be due after homeSchoolEnd %s", mission.WeekNo, edited.HomeSchoolEnd).
			WithParams(map[string]string{"weekNo": strconv.Itoa(mission.WeekNo), "homeSchoolEnd": string(edited.HomeSchoolEnd)})
	default:
		return nil
	}
}

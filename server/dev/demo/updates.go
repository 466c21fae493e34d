package demo

import (
	"time"

	"anbu/server/internal/model"
	"anbu/server/internal/portal"
)

func (s *seeder) seedUpdates() {
	s.seedPastSessionUpdates()
	s.seedAcademicUpdates()
	s.seedLifeUpdates()
}

func (s *seeder) seedPastSessionUpdates() {
	for _, student := range []struct {
		model.Student
		campEnd model.Date
	}{{s.doyun, s.endedSession.CampEnd}, {s.minjun, s.homeSchoolSession.CampEnd}} {
		s.setCampTime(student.campEnd.AddDays(-2), 16, 30)
		s.postUpdate(s.foreignTeacher, model.UpdateAcademic, portal.UpdateContent{
			Body:    "He gave his final speech without notes and answered every question in full sentences. I am very proud of him!",
			Ratings: buildRatings(5, 4, 4, 4),
		}, student.Student)
		s.setCampTime(student.campEnd, 11, 0)
		s.postUpdate(s.koreanTeacher, model.UpdateLife, portal.UpdateContent{
			Body:      "수료식을 마치고 공항으로 출발했어요. 4주 동안 씩씩하게 지내 줘서 고마웠어요.",
			ImageKeys: s.uploadScenes(s.koreanTeacher, 3, 0),
		}, student.Student)
	}
}

func (s *seeder) seedAcademicUpdates() {
	s.setCampTime(s.today.AddDays(-10), 16, 10)
	s.postUpdate(s.foreignTeacher, model.UpdateAcademic, portal.UpdateContent{
		Body:    "We finished the level test today. She was shy at first, but she reads well and listens carefully.",
		Ratings: buildRatings(2, 3, 3, 2),
	}, s.seoyeon, s.jiwoo)
	s.setCampTime(s.today.AddDays(-4), 16, 45)
	s.postUpdate(s.koreanTeacher, model.UpdateAcademic, portal.UpdateContent{
		Body:    "단어 시험에서 30개 중 27개를 맞혔어요. 영어 일기도 매일 다섯 문장씩 쓰고 있어요.",
		Ratings: buildRatings(3, 4, 4, 3),
	}, s.seoyeon)
	s.setTimeAgo(4 * time.Hour)
	poster := s.postUpdate(s.foreignTeacher, model.UpdateAcademic, portal.UpdateContent{
		Body:      "She presented her poster on sea turtles and answered three questions with no notes.",
		ImageKeys: s.uploadScenes(s.foreignTeacher, 4),
		Ratings:   buildRatings(4, 5, 4, 3),
	}, s.seoyeon)
	translation := portal.TranslationInput{Translation: "바다거북 포스터를 발표하고, 메모 없이 질문 세 개에 대답했어요."}
	must(s.portal.TranslateUpdate(s.ctx, s.koreanTeacher, poster.ID, translation))
}

func (s *seeder) seedLifeUpdates() {
	s.setCampTime(s.today.AddDays(-11), 19, 20)
	s.postUpdate(s.koreanTeacher, model.UpdateLife, portal.UpdateContent{
		Body:      "세부에 잘 도착했어요. 방 배정을 받고 저녁도 맛있게 먹었습니다.",
		ImageKeys: s.uploadScenes(s.koreanTeacher, 3, 2),
	}, append([]model.Student{s.seoyeon, s.jiwoo}, s.classmates...)...)
	s.setCampTime(s.today.AddDays(-1), 15, 2)
	s.postUpdate(s.koreanTeacher, model.UpdateLife, portal.UpdateContent{
		Body:      "룸메이트와 보드게임을 하며 쉬었어요. 콧물이 조금 있어서 지켜보고 있어요.",
		Wellbeing: model.Wellbeing{Mood: new("good"), Health: new("fair")},
	}, s.seoyeon)
	s.setTimeAgo(3 * time.Hour)
	s.postUpdate(s.koreanTeacher, model.UpdateLife, portal.UpdateContent{
		Body:      "배 위에서 영어로 물고기 이름 맞히기를 했어요. 모두 즐겁게 참여했습니다.",
		ImageKeys: s.uploadScenes(s.koreanTeacher, 5),
	}, append([]model.Student{s.jiwoo}, s.classmates[3:10]...)...)
	s.setTimeAgo(50 * time.Minute)
	snorkeling := s.postUpdate(s.koreanTeacher, model.UpdateLife, portal.UpdateContent{
		Body:      "오늘 호핑투어에서 처음으로 스노클링에 성공했어요. 점심도 한 그릇 다 비웠습니다.",
		ImageKeys: s.uploadScenes(s.koreanTeacher, 0, 4, 1, 5, 2, 3),
		Wellbeing: model.Wellbeing{Mood: new("good"), Meals: new("good"), Sleep: new("good")},
	}, s.seoyeon)
	s.addComment(s.parent, snorkeling, "물을 무서워했는데 대견하네요. 감사합니다!")
	// RecordOpening would also mark the update's alert read, which the demo leaves unread.
	openedAt := model.NewInstant(s.clock.Now())
	s.insertRecord(&model.Receipt{TargetID: snorkeling.ID, UserID: s.parent.ID, OpenedAt: openedAt, LastOpenedAt: openedAt})
	s.addComment(s.koreanTeacher, snorkeling, "구명조끼 입고 제 손 잡고 시작했어요.")
}

// postUpdate returns the target of the first student's update.
func (s *seeder) postUpdate(author model.User, kind model.UpdateKind, content portal.UpdateContent, students ...model.Student) model.Target {
	post := portal.PostInput{UpdateContent: content, Kind: kind}
	for _, student := range students {
		post.Recipients = append(post.Recipients, portal.PostRecipient{StudentID: student.ID})
	}
	result := must(s.portal.PostUpdates(s.ctx, author, portal.Idempotent[portal.PostInput]{Body: post}))
	return model.TargetUpdate.WithID(result.Updates[0].ID)
}

func buildRatings(speaking, listening, reading, writing int) model.Ratings {
	return model.Ratings{Speaking: &speaking, Listening: &listening, Reading: &reading, Writing: &writing}
}

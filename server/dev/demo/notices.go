package demo

import (
	"time"

	"anbu/server/internal/model"
	"anbu/server/internal/portal"
)

func (s *seeder) seedNotices() {
	s.seedPastSessionNotices()
	s.seedGeneralNotices()
	s.seedCampNotices()
	s.seedUpdateReceipts()
}

func (s *seeder) seedPastSessionNotices() {
	s.setCampTime(s.endedSession.HomeSchoolEnd.AddDays(-3), 10, 0)
	farewell := s.postNotice(portal.NoticeInput{SessionID: &s.endedSession.ID}, "홈스쿨 과정을 마치며",
		"캠프부터 홈스쿨까지 함께해 주셔서 감사합니다.\n\n과정이 끝난 뒤에도 소식과 사진, 서류는 앱에서 계속 보실 수 있어요.")
	s.openAsParents(farewell, s.doyun)

	s.setCampTime(s.homeSchoolSession.CampEnd.AddDays(1), 9, 30)
	homeSchool := s.postNotice(portal.NoticeInput{SessionID: &s.homeSchoolSession.ID}, "주간 홈스쿨 이용 안내",
		"오늘부터 4개월 동안 매주 영어 미션이 하나씩 열려요.\n\n아이와 함께 답안을 써서 제출하면 원어민 선생님이 점수와 피드백을 남겨 드려요. "+
			"화상 수업은 시작 10분 전부터 입장할 수 있어요.")
	s.openAsParents(homeSchool, s.minjun, s.homeSchoolClassmates[0])
}

func (s *seeder) seedGeneralNotices() {
	s.setCampTime(s.today.AddDays(-6), 11, 0)
	enrollment := s.postNotice(portal.NoticeInput{}, "다음 캠프 재원생 우선 접수 안내",
		"다음 캠프의 재원생 우선 접수를 받고 있어요. 형제·자매가 함께 신청하면 참가비를 10% 할인해 드려요.\n\n"+
			"일정과 신청서는 아래 링크에서 확인해 주세요.\nhttps://example.com/camp/apply")
	s.openAsParents(enrollment, s.seoyeon, s.classmates[1], s.classmates[4])
}

func (s *seeder) seedCampNotices() {
	sessionID := &s.campSession.ID
	s.setCampTime(s.campSession.CampStart, 9, 0)
	schedule := s.postNotice(portal.NoticeInput{SessionID: sessionID, Pinned: true}, "하루 일과와 통화 시간 안내",
		"07:00 기상, 아침 식사\n08:30 1:1 수업과 그룹 수업\n12:00 점심 식사\n13:00 오후 수업\n17:00 수영, 체육 활동\n"+
			"19:00 영어 일기, 단어 시험\n21:30 취침\n\n아이와의 통화는 수요일과 일요일 저녁 8시(한국 시간 9시)에 할 수 있어요.")
	s.openAsParents(schedule, append([]model.Student{s.seoyeon, s.jiwoo}, s.classmates[:7]...)...)

	s.setCampTime(s.today.AddDays(-2), 18, 40)
	storm := s.postNotice(portal.NoticeInput{SessionID: sessionID, Urgent: true}, "호우 예보로 야외 활동 일정 변경",
		"세부에 많은 비가 예보되어 내일 시내 견학을 다음 주로 미뤘어요. 아이들은 모두 숙소에서 안전하게 지내고 있고, "+
			"수업은 평소대로 진행해요.\n\n내용을 읽으신 뒤 확인 버튼을 눌러 주세요.")
	s.openAsParents(storm, s.classmates[6:8]...)
	for _, student := range s.classmates[:6] {
		s.advanceClock(4 * time.Minute)
		target := portal.ReceiptTarget{TargetType: storm.Type, TargetID: storm.ID}
		must(s.portal.AcknowledgeUrgentItem(s.ctx, s.parentsByStudentID[student.ID], target))
	}

	s.setTimeAgo(65 * time.Minute)
	tour := s.postNotice(portal.NoticeInput{SessionID: sessionID}, "토요일 호핑투어 준비물 안내",
		"이번 주 토요일에는 날루수안 섬으로 호핑투어를 가요. 오전 8시에 출발해 오후 3시쯤 돌아와요.\n\n"+
			"준비물: 래시가드, 아쿠아슈즈, 모자, 선크림, 여벌 옷\n\n구명조끼와 스노클링 장비는 캠프에서 준비해요. "+
			"멀미약이 필요한 아이는 금요일까지 문의·요청으로 알려 주세요.")
	s.openAsParents(tour, s.classmates[2:6]...)
}

// seedUpdateReceipts skips the main demo parents' updates of the last hours.
func (s *seeder) seedUpdateReceipts() {
	var updates []model.Update
	check(s.portal.Database.Reader.
		Where("student_id IN ? AND created_at < ?", []string{s.seoyeon.ID, s.jiwoo.ID}, model.NewInstant(s.startedAt.Add(-8*time.Hour))).
		Or("student_id IN ?", []string{s.classmates[3].ID, s.classmates[4].ID}).
		Find(&updates).Error)
	for _, update := range updates {
		s.clock.Set(update.CreatedAt.Time())
		s.openAsParents(model.TargetUpdate.WithID(update.ID), model.Student{ID: update.StudentID})
	}
}

func (s *seeder) postNotice(input portal.NoticeInput, title, body string) model.Target {
	input.NoticeContent = portal.NoticeContent{Title: title, Body: body}
	notice := must(s.portal.CreateNotice(s.ctx, s.admin, portal.Idempotent[portal.NoticeInput]{Body: input}))
	return model.TargetNotice.WithID(notice.ID)
}

// openAsParents opens target as a parent of each student, seven minutes apart.
func (s *seeder) openAsParents(target model.Target, students ...model.Student) {
	for _, student := range students {
		s.advanceClock(7 * time.Minute)
		check(s.portal.RecordOpening(s.ctx, s.parentsByStudentID[student.ID], portal.OpeningInput{TargetType: target.Type, TargetID: target.ID}))
	}
}

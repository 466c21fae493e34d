package demo

import (
	"time"

	"anbu/server/internal/model"
	"anbu/server/internal/portal"
)

func (s *seeder) seedThreads() {
	s.seedClosedThreads()
	s.seedAnsweredThreads()
	s.seedOpenThreads()
}

func (s *seeder) seedClosedThreads() {
	s.setCampTime(s.endedSession.CampEnd.AddDays(-3), 10, 15)
	pickup := s.createThread(s.alumniParent, s.doyun, portal.ThreadContent{
		Category: model.ThreadQuestion, Title: "귀국 날 공항 마중", Body: "인천공항 몇 터미널로 마중 나가면 될까요?",
	})
	s.addComment(s.koreanTeacher, pickup, "제2터미널 A 입국장이에요. 인솔 선생님이 보호자님을 확인한 뒤 인계해 드려요.")
	s.closeThread(s.alumniParent, pickup)

	s.setCampTime(s.today.AddDays(-9), 9, 40)
	phoneCall := s.createThread(s.parent, s.seoyeon, portal.ThreadContent{
		Category: model.ThreadQuestion, Title: "주말 통화는 몇 시에 하나요?", Body: "할머니도 목소리를 듣고 싶어 하셔서 시간을 맞춰 두려고요.",
	})
	s.addComment(s.koreanTeacher, phoneCall, "일요일 한국 시간으로 저녁 8시부터 10분씩 통화해요. 서연이는 세 번째 순서예요.")
	s.addComment(s.parent, phoneCall, "네, 기다리고 있을게요. 감사합니다!")
	s.closeThread(s.parent, phoneCall)
}

func (s *seeder) seedAnsweredThreads() {
	s.setCampTime(s.today.AddDays(-3), 19, 5)
	books := s.createThread(s.parent, s.minjun, portal.ThreadContent{
		Category: model.ThreadQuestion, Title: "Books to read at home",
		Body: "Hello Maria, Minjun finished the book from camp. What should he read next?",
	})
	s.addComment(s.foreignTeacher, books, "Great news! Try the Magic Tree House series. One chapter a day, read aloud, is enough.")

	s.setTimeAgo(90 * time.Minute)
	medicine := s.createThread(s.parent, s.seoyeon, portal.ThreadContent{
		Category: model.ThreadRequest, Title: "감기약 복용 부탁드려요",
		Body: "콧물이 난다고 해서요. 캐리어 앞주머니에 감기약이 있어요. 아침저녁 식후에 한 포씩 부탁드립니다.",
	})
	s.addComment(s.koreanTeacher, medicine, "약 찾아서 먹였어요. 열은 36.7도로 정상이고, 자기 전에 한 번 더 재 볼게요.")
}

// seedOpenThreads writes one thread that is overdue, one that staff have seen and one that is new.
func (s *seeder) seedOpenThreads() {
	s.setTimeAgo(15 * time.Hour)
	s.createThread(s.otherParent, s.jiwoo, portal.ThreadContent{
		Category: model.ThreadRequest, Title: "침대 자리를 바꿀 수 있을까요?",
		Body: "지우가 에어컨 바로 아래라 밤에 춥다고 하네요. 자리를 바꾸거나 이불을 하나 더 받을 수 있을까요?",
	})

	s.setTimeAgo(40 * time.Minute)
	photo := s.createThread(s.parent, s.seoyeon, portal.ThreadContent{
		Category: model.ThreadQuestion, Title: "이 바닷가는 어디인가요?",
		Body:     "서연이가 가족여행으로 꼭 다시 가고 싶다고 해요. 사진 속 해변 이름을 알 수 있을까요?",
		ImageKey: s.uploadScenes(s.parent, 3)[0],
	})
	s.advanceClock(12 * time.Minute)
	check(s.portal.RecordOpening(s.ctx, s.koreanTeacher, portal.OpeningInput{TargetType: photo.Type, TargetID: photo.ID, IncludesComments: true}))

	s.setTimeAgo(10 * time.Minute)
	hajun := s.classmates[0]
	s.createThread(s.parentsByStudentID[hajun.ID], hajun, portal.ThreadContent{
		Category: model.ThreadQuestion, Title: "Is the reading class too hard?",
		Body: "Hajun said the new reading book is difficult. Is he keeping up with the class?",
	})
}

func (s *seeder) createThread(author model.User, student model.Student, content portal.ThreadContent) model.Target {
	input := portal.ThreadInput{ThreadContent: content, StudentID: student.ID}
	thread := must(s.portal.CreateThread(s.ctx, author, portal.Idempotent[portal.ThreadInput]{Body: input}))
	return model.TargetThread.WithID(thread.ID)
}

func (s *seeder) closeThread(user model.User, thread model.Target) {
	must(s.portal.SetThreadStatus(s.ctx, user, thread.ID, portal.ThreadStatusInput{Status: model.ThreadClosed}))
}

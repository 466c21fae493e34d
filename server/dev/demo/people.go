package demo

import (
	"fmt"
	"strconv"
	"strings"

	"anbu/server/internal/model"
)

// people holds the demo records that content refers to. Their ids are fixed for the acceptance tests.
type people struct {
	campSession, homeSchoolSession, endedSession model.Session

	admin, koreanTeacher, foreignTeacher model.User
	// parent has seoyeon at camp and minjun in home school.
	parent, otherParent, alumniParent model.User

	seoyeon, minjun, jiwoo, doyun model.Student
	// classmates are at camp with seoyeon and jiwoo; homeSchoolClassmates are with minjun.
	classmates, homeSchoolClassmates []model.Student
	// parentsByStudentID holds one parent of each student.
	parentsByStudentID map[string]model.User
}

// Each row holds a name, an English name and a parent's name.
var (
	classmateNames = [][3]string{
		{"이하준", "Hajun Lee", "이정민"}, {"박서준", "Seojun Park", "한지혜"}, {"정하은", "Haeun Jung", "정우성"},
		{"강지호", "Jiho Kang", "윤미라"}, {"조수아", "Sua Cho", "조현우"}, {"윤예준", "Yejun Yoon", "서은영"},
		{"장지안", "Jian Jang", "장동훈"}, {"임시우", "Siwoo Lim", "김보람"}, {"한유나", "Yuna Han", "한승철"},
		{"오주원", "Juwon Oh", "문소희"}, {"신채원", "Chaewon Shin", "신재호"}, {"이하준", "Leo Lee", "배수현"},
	}
	homeSchoolClassmateNames = [][3]string{{"송다인", "Dain Song", "송민호"}, {"권우진", "Woojin Kwon", "노혜진"}}
)

func (s *seeder) seedPeople() {
	s.parentsByStudentID = map[string]model.User{}
	s.campSession = s.createSession("camp", s.today.AddDays(-11))
	s.homeSchoolSession = s.createSession("home-school", s.today.AddDays(-58))
	s.endedSession = s.createSession("ended", s.today.AddDays(-190))

	s.admin = s.createUser("admin", "정다혜", model.RoleAdmin)
	s.koreanTeacher = s.createUser("korean-teacher", "박지은", model.RoleKoreanTeacher)
	s.foreignTeacher = s.createUser("foreign-teacher", "Maria", model.RoleForeignTeacher)
	s.parent = s.createUser("parent", "이수진", model.RoleParent)
	s.otherParent = s.createUser("other-parent", "최영호", model.RoleParent)
	s.alumniParent = s.createUser("alumni-parent", "홍은주", model.RoleParent)

	s.seoyeon = s.createStudent("seoyeon", s.campSession, "김서연", "Seoyeon Kim", s.parent)
	s.minjun = s.createStudent("minjun", s.homeSchoolSession, "김민준", "Minjun Kim", s.parent)
	s.jiwoo = s.createStudent("jiwoo", s.campSession, "최지우", "Jiwoo Choi", s.otherParent)
	s.doyun = s.createStudent("doyun", s.endedSession, "홍도윤", "Doyun Hong", s.alumniParent)
	s.classmates = s.createClassmates(s.campSession, classmateNames)
	s.homeSchoolClassmates = s.createClassmates(s.homeSchoolSession, homeSchoolClassmateNames)
}

// seedNewFamily runs last, so that this parent has no alerts.
func (s *seeder) seedNewFamily() {
	s.createStudent("harin", s.campSession, "유하린", "Harin Yoo", s.createUser("new-parent", "유선영", model.RoleParent))
}

func (s *seeder) createSession(id string, campStart model.Date) model.Session {
	campEnd := campStart.AddDays(27)
	start := campStart.StartIn(s.location)
	seasons := []string{"겨울", "봄", "여름", "가을"}
	session := model.Session{
		ID:              id,
		Name:            fmt.Sprintf("%d %s 세부 영어캠프", campEnd.StartIn(s.location).Year(), seasons[start.Month()%12/3]),
		CampStart:       campStart,
		CampEnd:         campEnd,
		HomeSchoolEnd:   model.ComputeHomeSchoolEnd(campEnd),
		CampLat:         10.2897,
		CampLng:         124.0003,
		TimeZone:        model.DefaultTimeZone,
		Address:         "Maribago, Lapu-Lapu City, Cebu 6015",
		EmergencyPhone:  "+63 32 555 0142",
		WeeklyAllowance: 1000,
		CreatedAt:       model.NewInstant(start.AddDate(0, -1, 0)),
	}
	s.insertRecord(&session)
	return session
}

// createUser creates the account <id>@example.com.
func (s *seeder) createUser(id, name string, role model.Role) model.User {
	user := model.NewUser(id+"@example.com", name, role, s.endedSession.CreatedAt)
	user.ID = id
	s.insertRecord(&user)
	return user
}

func (s *seeder) createStudent(id string, session model.Session, name, englishName string, parent model.User) model.Student {
	index := len(s.parentsByStudentID)
	student := model.Student{
		ID: id, SessionID: session.ID, ExternalID: new(strconv.Itoa(1001 + index)),
		Name: name, EnglishName: englishName, Grade: strconv.Itoa(3 + index%4), CreatedAt: session.CreatedAt,
	}
	s.insertRecord(&student)
	s.parentsByStudentID[id] = parent
	for _, user := range []model.User{parent, s.koreanTeacher, s.foreignTeacher} {
		s.insertRecord(&model.StudentLink{ID: model.NewID(), StudentID: id, UserID: user.ID})
	}
	return student
}

func (s *seeder) createClassmates(session model.Session, rows [][3]string) []model.Student {
	students := make([]model.Student, len(rows))
	for index, row := range rows {
		id := strings.ToLower(strings.Fields(row[1])[0])
		students[index] = s.createStudent(id, session, row[0], row[1], s.createUser(id+"-parent", row[2], model.RoleParent))
	}
	return students
}

func (s *seeder) insertRecord(record any) { check(s.portal.Database.Writer.Create(record).Error) }

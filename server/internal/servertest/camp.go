package servertest

import (
	"bytes"
	"context"
	"image"
	"image/jpeg"
	"testing"

	"github.com/stretchr/testify/require"

	"anbu/server/internal/model"
	"anbu/server/internal/portal"
	"anbu/server/internal/server"
)

// Camp is a Server with one session, from 2027-01-04 to 2027-01-31, and two families.
// Both teachers are assigned to Student only; OtherTeacher, a Korean teacher, to OtherStudent only.
type Camp struct {
	*Server
	Session               model.Session
	Student, OtherStudent model.Student

	Parent, OtherParent                         Client
	KoreanTeacher, ForeignTeacher, OtherTeacher Client
	Admin                                       Client
}

// StartCamp starts a server and fills it.
func StartCamp(t testing.TB, configure ...func(*server.Options)) Camp {
	t.Helper()
	s := Start(t, configure...)
	camp := Camp{
		Server:         s,
		Session:        s.CreateSession("2027-01-04", "2027-01-31"),
		Parent:         s.CreateUser("parent@example.com", "이수진", model.RoleParent),
		OtherParent:    s.CreateUser("other-parent@example.com", "최영호", model.RoleParent),
		KoreanTeacher:  s.CreateUser("korean-teacher@example.com", "박지은", model.RoleKoreanTeacher),
		ForeignTeacher: s.CreateUser("foreign-teacher@example.com", "Maria", model.RoleForeignTeacher),
		OtherTeacher:   s.CreateUser("other-teacher@example.com", "한도현", model.RoleKoreanTeacher),
		Admin:          s.CreateUser("admin@example.com", "정다혜", model.RoleAdmin),
	}
	camp.Student = s.CreateStudent(camp.Session, "김서연", "Seoyeon", camp.Parent, camp.KoreanTeacher, camp.ForeignTeacher)
	camp.OtherStudent = s.CreateStudent(camp.Session, "최지우", "Jiwoo", camp.OtherParent, camp.OtherTeacher)
	return camp
}

// EndSession sets the clock to the first instant at which Session has ended.
func (c Camp) EndSession() { c.Clock.Set(c.Session.GetEndAt().Time()) }

// PostUpdate posts a life update about Student as KoreanTeacher.
func (c Camp) PostUpdate(body string, imageKeys ...string) portal.UpdateView {
	return Decode[portal.PostResult](c.KoreanTeacher.Post("/updates", portal.PostInput{
		UpdateContent: portal.UpdateContent{Body: body, ImageKeys: imageKeys},
		Kind:          model.UpdateLife,
		Recipients:    []portal.PostRecipient{{StudentID: c.Student.ID}},
	})).Updates[0]
}

// InsertRecord stores a record directly, without access rules or alerts.
func (s *Server) InsertRecord(record any) {
	s.t.Helper()
	require.NoError(s.t, s.Portal.Database.Writer.Create(record).Error)
}

// CreateUser stores an account and returns a signed-in client for it.
func (s *Server) CreateUser(email, name string, role model.Role) Client {
	user := model.NewUser(email, name, role, model.NewInstant(s.Clock.Now()))
	s.InsertRecord(&user)
	result, err := s.Auth.IssueToken(context.Background(), user)
	require.NoError(s.t, err)
	client := s.NewClient(result.Token)
	client.User = result.User
	return client
}

// CreateSession stores a session in Asia/Manila.
func (s *Server) CreateSession(campStart, campEnd model.Date) model.Session {
	session := model.Session{
		ID: model.NewID(), Name: "Camp " + string(campStart), CampStart: campStart, CampEnd: campEnd,
		HomeSchoolEnd: model.ComputeHomeSchoolEnd(campEnd), TimeZone: model.DefaultTimeZone,
		WeeklyAllowance: 1000, CreatedAt: model.NewInstant(s.Clock.Now()),
	}
	s.InsertRecord(&session)
	return session
}

// CreateStudent stores a student who is linked to members.
func (s *Server) CreateStudent(session model.Session, name, englishName string, members ...Client) model.Student {
	student := model.Student{
		ID: model.NewID(), SessionID: session.ID, Name: name, EnglishName: englishName, Grade: "4", CreatedAt: model.NewInstant(s.Clock.Now()),
	}
	s.InsertRecord(&student)
	for _, member := range members {
		s.InsertRecord(&model.StudentLink{ID: model.NewID(), StudentID: student.ID, UserID: member.ID})
	}
	return student
}

// RemoveLink ends a parent's link or a teacher's assignment directly in the database.
func (s *Server) RemoveLink(student model.Student, member Client) {
	links := s.Portal.Database.Writer.Model(&model.StudentLink{}).Where("student_id = ? AND user_id = ?", student.ID, member.ID)
	require.NoError(s.t, links.Update("removed_at", model.NewInstant(s.Clock.Now())).Error)
}

// EncodeJPEG returns a black JPEG image.
func EncodeJPEG(t testing.TB, width, height int) []byte {
	var encoded bytes.Buffer
	require.NoError(t, jpeg.Encode(&encoded, image.NewGray(image.Rect(0, 0, width, height)), nil))
	return encoded.Bytes()
}

// UploadImage uploads a small image and returns its key.
func (c Client) UploadImage() string {
	return Decode[model.Media](c.Upload("/media", "photo.jpg", EncodeJPEG(c.server.t, 32, 24))).Key
}

// PostComment sends a comment under target.
func (c Client) PostComment(target model.Target, body string) Response {
	return c.Post("/comments", JSON{"targetType": target.Type, "targetId": target.ID, "body": body})
}

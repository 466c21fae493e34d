package api_test

// accessRow is one valid request, and the users for whom it must succeed. All others are refused.
type accessRow struct {
	operationID string
	allowed     accessActor
	path        string
	body        string
}

// unlistedOperations have no row: the first three need no token, and the last needs an emailed code.
var unlistedOperations = []string{"getHealth", "requestCode", "verifyCode", "deleteAccount"}

const (
	withoutForeignTeacher = parent | koreanTeacher | admin
	missionManagers       = foreignTeacher | otherForeignTeacher | admin
	sessionStaff          = sessionTeachers | admin
	// The fixture photo shows Student, whose consent is off.
	photoViewers = sessionStaff | parent

	sessionBody = `{"name":"Camp","campStart":"2027-01-04","campEnd":"2027-01-31","campLat":10,"campLng":124}`
)

var accessRows = []accessRow{
	// The user's own account.
	{"getAccount", everyone, "/me", ""},
	{"editProfile", everyone, "/me", `{"avatarKey":"{upload}"}`},
	{"registerDeviceToken", everyone, "/me/device-token", `{"token":"abcd","platform":"ios"}`},
	{"setQuietHours", everyone, "/me/quiet-hours", `{"start":"22:00","end":"07:00","timeZone":"Asia/Seoul"}`},
	{"clearQuietHours", everyone, "/me/quiet-hours", ""},
	{"requestAccountDeletionCode", everyone, "/me/deletion-code", ""},
	{"signOut", everyone, "/auth/sign-out", ""},
	{"uploadMedia", everyone, "/media", "ticket.pdf"},

	// Alerts and receipts.
	{"listAlerts", everyone, "/alerts", ""},
	{"countUnreadAlerts", everyone, "/alerts/unread", ""},
	{"getAlert", parent, "/alerts/{alert}", ""},
	{"markAlertsRead", childMembers, "/alerts/read", `{"studentId":"{student}"}`},
	{"recordOpening", childMembers, "/openings", `{"targetType":"update","targetId":"{update}"}`},
	{"getAcknowledgement", childMembers, "/acknowledgements?targetType=update&targetId={update}", ""},
	{"acknowledgeUrgentItem", parent, "/acknowledgements", `{"targetType":"update","targetId":"{update}"}`},
	{"listReceipts", staff, "/receipts?targetType=update&targetId={update}", ""},
	{"listReceipts", sessionStaff, "/receipts?targetType=notice&targetId={notice}", ""},
	{"remindParents", staff, "/receipts/reminders", `{"targetType":"update","targetId":"{update}","parentId":"{parent}"}`},

	// The child.
	{"listSessions", everyone, "/sessions", ""},
	{"getSession", sessionMembers, "/sessions/{session}", ""},
	{"listStudents", everyone, "/students", ""},
	{"getStudent", childMembers, "/students/{student}", ""},
	{"getHome", childMembers, "/students/{student}/home", ""},
	{"getToday", allTeachers, "/today", ""},
	{"getHealthNote", childMembers, "/students/{student}/health-note", ""},
	{"setHealthNote", parent, "/students/{student}/health-note", `{"allergies":"Nuts","medication":"","revision":1}`},
	{"setPhotoConsent", parent, "/students/{student}/photo-consent", `{"photoConsent":true}`},
	{"setStudentAvatar", parent | admin, "/students/{student}/avatar", `{"avatarKey":"{upload}"}`},
	{"getRecordExportSummary", parent, "/students/{student}/record-export/summary", ""},
	{"downloadRecordExport", parent, "/students/{student}/record-export", ""},

	// Updates and comments.
	{"listUpdates", everyone, "/updates?kind=life", ""},
	{"listUpdates", childMembers, "/updates?kind=life&studentId={student}", ""},
	{"getUpdate", childMembers, "/updates/{update}", ""},
	{"getSkillProgress", childMembers, "/students/{student}/skill-progress", ""},
	{"postUpdates", teachers, "/updates", `{"kind":"academic","body":"Text","recipients":[{"studentId":"{student}"}]}`},
	{"postUpdates", koreanTeacher, "/updates", `{"kind":"life","body":"Text","recipients":[{"studentId":"{student}"}]}`},
	{"editUpdate", koreanTeacher, "/updates/{update}", `{"body":"Text"}`},
	{"translateUpdate", koreanTeacher, "/updates/{update}/translation", `{"translation":"Text"}`},
	{"removeUpdate", koreanTeacher | admin, "/updates/{update}", ""},
	{"listComments", childMembers, "/comments?targetType=update&targetId={update}", ""},
	{"listComments", childMembers, "/comments?targetType=thread&targetId={thread}", ""},
	{"listComments", childMembers, "/comments?targetType=submission&targetId={submission}", ""},
	{"createComment", parent | teachers, "/comments", `{"targetType":"update","targetId":"{update}","body":"Text"}`},
	{"createComment", childMembers, "/comments", `{"targetType":"thread","targetId":"{thread}","body":"Text"}`},
	{"createComment", childMembers, "/comments", `{"targetType":"submission","targetId":"{submission}","body":"Text"}`},
	{"editComment", parent, "/comments/{comment}", `{"body":"Text"}`},
	{"translateComment", koreanTeacher, "/comments/{comment}/translation", `{"translation":"Text"}`},
	{"removeComment", parent | admin, "/comments/{comment}", ""},

	// Questions.
	{"listThreads", everyone, "/threads", ""},
	{"listThreads", childMembers, "/threads?studentId={student}", ""},
	{"getThread", childMembers, "/threads/{thread}", ""},
	{"createThread", childMembers, "/threads", `{"studentId":"{student}","category":"request","title":"Text","body":"Text"}`},
	{"editThread", parent, "/threads/{thread}", `{"category":"request","title":"Text","body":"Text"}`},
	{"setThreadStatus", childMembers, "/threads/{thread}/status", `{"status":"closed"}`},
	{"setThreadStatus", staff, "/threads/{thread}/status", `{"status":"answered"}`},
	{"removeThread", parent | admin, "/threads/{thread}", ""},

	// Allowance and documents.
	{"getAllowanceLedger", withoutForeignTeacher, "/students/{student}/allowance", ""},
	{"getAllowanceSheet", koreanTeacher | otherKoreanTeacher, "/allowance-sheet?sessionId={session}", ""},
	{"addAllowanceWeek", koreanTeacher, "/allowance-entries", `{"weekStart":"2027-01-11","entries":[{"studentId":"{student}","paid":1,"spent":0}]}`},
	{"correctAllowanceEntry", koreanTeacher, "/allowance-entries/{allowance}", `{"paid":1,"spent":0}`},
	{"removeAllowanceEntry", admin, "/allowance-entries/{allowance}", ""},
	{"listDocuments", everyone, "/documents", ""},
	// A foreign teacher gets an empty list.
	{"listDocuments", childMembers, "/documents?studentId={student}", ""},
	{"getDocument", withoutForeignTeacher, "/documents/{document}", ""},
	{"createDocument", withoutForeignTeacher, "/documents", `{"studentId":"{student}","type":"e_ticket","title":"Text","fileKey":"{upload}"}`},
	{"removeDocument", parent | admin, "/documents/{document}", ""},

	// Notices and gallery.
	{"listNotices", everyone, "/notices", ""},
	{"listNotices", childMembers, "/notices?studentId={student}", ""},
	{"listNotices", sessionMembers, "/notices?sessionId={session}", ""},
	{"getNotice", sessionMembers, "/notices/{notice}", ""},
	{"createNotice", admin, "/notices", `{"title":"Text","body":"Text"}`},
	{"editNotice", admin, "/notices/{notice}", `{"title":"Text","body":"Text"}`},
	{"pinNotice", admin, "/notices/{notice}/pin", `{"pinned":true}`},
	{"removeNotice", admin, "/notices/{notice}", ""},
	{"listPhotos", sessionMembers, "/photos?sessionId={session}", ""},
	{"listPhotos", childMembers, "/photos?sessionId={session}&studentId={student}", ""},
	{"listStudentsWithoutPhotos", sessionStaff, "/students-without-photos?sessionId={session}", ""},
	{"getPhotoBatch", photoViewers, "/photo-batches/{batch}", ""},
	{"createPhotoBatch", koreanTeacher | otherKoreanTeacher | admin, "/photo-batches", `{"sessionId":"{session}","photos":[{"imageKey":"{upload}"}]}`},
	{"createPhotoBatch", koreanTeacher | admin, "/photo-batches", `{"sessionId":"{session}","photos":[{"imageKey":"{upload}","studentIds":["{student}"]}]}`},
	{"addPhotos", koreanTeacher, "/photos", `{"batchId":"{batch}","photos":[{"imageKey":"{upload}"}]}`},
	{"editPhoto", koreanTeacher | admin, "/photos/{photo}", `{"caption":"Text"}`},
	{"editPhoto", koreanTeacher | admin, "/photos/{photo}", `{"studentIds":["{student}"]}`},
	{"removePhoto", koreanTeacher | admin, "/photos/{photo}", ""},
	{"removePhotoBatch", koreanTeacher | admin, "/photo-batches/{batch}", ""},

	// Home school.
	{"getHomeSchool", childMembers, "/students/{student}/home-school", ""},
	{"getSubmission", childMembers, "/submissions/{submission}", ""},
	{"submitAnswer", parent | admin, "/answers", `{"submissionId":"{submission}","answer":"Text"}`},
	{"reviewAnswer", foreignTeacher | admin, "/reviews", `{"submissionId":"{submission}","score":0,"revision":1}`},
	{"getReviewQueue", missionManagers | otherSessionTeacher, "/review-queue", ""},
	{"getMissionPlan", sessionMembers, "/sessions/{session}/missions", ""},
	{"getMission", sessionMembers, "/missions/{mission}", ""},
	{"getMission", sessionStaff, "/missions/{futureMission}", ""},
	{"listMissionSubmissions", sessionMembers, "/missions/{mission}/submissions", ""},
	{"createMission", missionManagers, "/missions", `{"sessionId":"{session}","weekNo":4,"title":"Text","body":"Text","opensAt":"2027-02-22T00:00:00Z","dueAt":"2027-02-28T00:00:00Z"}`},
	{"editMission", missionManagers, "/missions/{futureMission}", `{"weekNo":3,"title":"Text","body":"Text","opensAt":"2027-02-15T00:00:00Z","dueAt":"2027-02-21T00:00:00Z"}`},
	{"removeMission", missionManagers, "/missions/{futureMission}", ""},
	{"copyMissions", foreignTeacher | admin, "/mission-copies", `{"sessionId":"{session}","sourceSessionId":"{endedSession}"}`},

	// Lessons.
	{"listLessons", everyone, "/lessons?period=upcoming", ""},
	{"listLessons", childMembers, "/lessons?period=past&studentId={student}", ""},
	{"getLesson", childMembers, "/lessons/{lesson}", ""},
	{"listLessonTeachers", foreignTeacher | admin, "/students/{student}/lesson-teachers", ""},
	{"scheduleLessons", foreignTeacher | admin, "/lessons", `{"studentId":"{student}","teacherId":"{foreignTeacher}","startAt":"2027-01-21T10:00:00Z","durationMin":25}`},
	{"moveLesson", foreignTeacher | admin, "/lessons/{lesson}/time", `{"startAt":"2027-01-21T10:00:00Z","durationMin":25}`},
	{"cancelLesson", foreignTeacher | admin, "/lessons/{lesson}/cancel", ""},
	{"removeLesson", admin, "/lessons/{lesson}", ""},
	{"attachLessonRecording", foreignTeacher, "/lessons/{pastLesson}/recording", "lesson.mp4"},
	{"removeLessonRecording", foreignTeacher | admin, "/lessons/{pastLesson}/recording", ""},

	// The office.
	{"getOfficeOverview", admin, "/office/overview", ""},
	{"listOfficeOverdueThreads", admin, "/office/overdue-threads", ""},
	{"listAuditEntries", admin, "/audit-entries", ""},
	{"downloadRosterTemplate", admin, "/office/roster-template", ""},
	{"importRoster", admin, "/sessions/{session}/roster", "roster.csv"},
	{"exportSession", admin, "/sessions/{session}/export", ""},
	{"createSession", admin, "/sessions", sessionBody},
	{"editSession", admin, "/sessions/{session}", sessionBody},
	{"eraseSession", admin, "/sessions/{endedSession}", ""},
	{"inviteSessionParents", admin, "/sessions/{session}/invitations", ""},
	{"createStudent", admin, "/students", `{"sessionId":"{session}","name":"Alex"}`},
	{"editStudent", admin, "/students/{student}", `{"name":"Alex"}`},
	{"eraseStudent", admin, "/students/{student}", ""},
	{"linkParent", admin, "/students/{student}/parents/{otherParent}", ""},
	{"unlinkParent", admin, "/students/{student}/parents/{parent}", ""},
	{"assignTeacher", admin, "/office/assign-teacher", `{"teacherId":"{foreignTeacher}","studentIds":["{student}"]}`},
	{"unassignTeacher", admin, "/office/unassign-teacher", `{"teacherId":"{foreignTeacher}","studentIds":["{student}"]}`},
	{"listUsers", admin, "/users", ""},
	{"getUser", admin, "/users/{parent}", ""},
	{"createUser", admin, "/users", `{"email":"new@example.com","displayName":"New","role":"parent"}`},
	{"editUser", admin, "/users/{parent}", `{"email":"changed@example.com","displayName":"Changed","role":"parent"}`},
	{"inviteUser", admin, "/users/{parent}/invitation", ""},
	{"deactivateUser", admin, "/users/{parent}/deactivate", ""},
	{"reactivateUser", admin, "/users/{deactivated}/reactivate", ""},
}

// mediaReaders holds, by the name of the record that holds a file, who may download it.
var mediaReaders = map[string]accessActor{
	"update": childMembers, "thread": childMembers, "submission": childMembers, "pastLesson": childMembers, "student": childMembers,
	"document": withoutForeignTeacher, "photo": photoViewers, "mission": sessionMembers, "futureMission": sessionStaff,
}

package api_test

import (
	"bytes"
	"fmt"
	"net/http"
	"regexp"
	"sync"
	"sync/atomic"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"anbu/server/internal/api"
	"anbu/server/internal/auth"
	"anbu/server/internal/model"
	"anbu/server/internal/server"
	. "anbu/server/internal/servertest"
)

var emailedCodePattern = regexp.MustCompile(`\d{6}`)

func readLatestCode(camp Camp) string {
	return emailedCodePattern.FindString(camp.Mailbox.ListMessages()[0].Body)
}

func requestCode(camp Camp, email string) string {
	camp.NewClient("").Post("/auth/request-code", JSON{"email": email}).RequireSuccess()
	return readLatestCode(camp)
}

func verifyCode(camp Camp, email, code string) Response {
	return camp.NewClient("").Post("/auth/verify", JSON{"email": email, "code": code})
}

func buildIncorrectCode(code string) string { return code[:5] + string('0'+(code[5]-'0'+1)%10) }

func TestEmailedCodeSignsIn(t *testing.T) {
	t.Parallel()
	camp := StartCamp(t)
	code := requestCode(camp, "  Parent@Example.com ")

	result := Decode[auth.SignInResult](verifyCode(camp, "parent@example.com", code))

	assert.Equal(t, camp.Parent.ID, Decode[api.Account](camp.NewClient(result.Token).Get("/me")).User.ID)
}

func TestCodeEmailIsInTheUsersLanguage(t *testing.T) {
	t.Parallel()
	camp := StartCamp(t)
	requestCode(camp, camp.Parent.Email)
	requestCode(camp, camp.ForeignTeacher.Email)

	messages := camp.Mailbox.ListMessages()
	assert.Equal(t, "Your Anbu sign-in code", messages[0].Subject)
	assert.Equal(t, "[안부] 로그인 코드", messages[1].Subject)
}

func TestUnknownEmailGetsNoCode(t *testing.T) {
	t.Parallel()
	camp := StartCamp(t)

	camp.NewClient("").Post("/auth/request-code", JSON{"email": "nobody@example.com"}).RequireProblem(http.StatusNotFound, "unknown_email")

	assert.Empty(t, camp.Mailbox.ListMessages())
}

func TestCodeIsSingleUse(t *testing.T) {
	t.Parallel()
	camp := StartCamp(t)
	code := requestCode(camp, camp.Parent.Email)
	verifyCode(camp, camp.Parent.Email, code).RequireSuccess()

	verifyCode(camp, camp.Parent.Email, code).RequireProblem(http.StatusUnprocessableEntity, "code_expired")
}

func TestCodeExpiresAfterTenMinutes(t *testing.T) {
	t.Parallel()
	camp := StartCamp(t)
	code := requestCode(camp, camp.Parent.Email)
	camp.AdvanceClock(10 * time.Minute)

	verifyCode(camp, camp.Parent.Email, code).RequireProblem(http.StatusUnprocessableEntity, "code_expired")
}

func TestConcurrentGuessesShareFiveAttempts(t *testing.T) {
	t.Parallel()
	camp := StartCamp(t)
	code := requestCode(camp, camp.Parent.Email)
	var comparedCount atomic.Int32
	var guesses sync.WaitGroup
	for range 12 {
		guesses.Go(func() {
			if bytes.Contains(verifyCode(camp, camp.Parent.Email, buildIncorrectCode(code)).Body, []byte("code_incorrect")) {
				comparedCount.Add(1)
			}
		})
	}
	guesses.Wait()

	assert.EqualValues(t, 5, comparedCount.Load())
	verifyCode(camp, camp.Parent.Email, code).RequireProblem(http.StatusUnprocessableEntity, "code_expired")
}

func TestCodeRequestsAreLimitedPerEmail(t *testing.T) {
	t.Parallel()
	camp := StartCamp(t)
	for range 5 {
		requestCode(camp, camp.Parent.Email)
	}

	camp.NewClient("").Post("/auth/request-code", JSON{"email": camp.Parent.Email}).RequireProblem(http.StatusTooManyRequests, "too_many_codes")
}

func TestThirtyTeachersSignInFromOneAddress(t *testing.T) {
	t.Parallel()
	camp := StartCamp(t)
	var requests sync.WaitGroup
	for index := range 30 {
		teacher := camp.CreateUser(fmt.Sprintf("teacher%d@example.com", index), "Teacher", model.RoleForeignTeacher)
		requests.Go(func() { camp.NewClient("").Post("/auth/request-code", JSON{"email": teacher.Email}) })
	}
	requests.Wait()
	var signedInCount atomic.Int32
	for _, message := range camp.Mailbox.ListMessages() {
		requests.Go(func() {
			if verifyCode(camp, message.To, emailedCodePattern.FindString(message.Body)).Status == http.StatusOK {
				signedInCount.Add(1)
			}
		})
	}
	requests.Wait()

	assert.EqualValues(t, 30, signedInCount.Load())
}

func TestScanForRegisteredEmailsIsStopped(t *testing.T) {
	t.Parallel()
	camp := StartCamp(t)
	for index := range 60 {
		camp.NewClient("").WithHeader("X-Forwarded-For", fmt.Sprintf("127.0.1.%d", index)).
			Post("/auth/request-code", JSON{"email": fmt.Sprintf("guess%d@example.com", index)})
	}

	camp.NewClient("").Post("/auth/request-code", JSON{"email": camp.Parent.Email}).RequireProblem(http.StatusTooManyRequests, "too_many_requests")
}

func TestSignOutRevokesTheToken(t *testing.T) {
	t.Parallel()
	camp := StartCamp(t)

	camp.Parent.Post("/auth/sign-out", nil).RequireSuccess()

	camp.Parent.Get("/me").RequireProblem(http.StatusUnauthorized, "unauthenticated")
}

func TestTokenLastsThroughHomeSchool(t *testing.T) {
	t.Parallel()
	camp := StartCamp(t)
	camp.EndSession()

	camp.Parent.Get("/me").RequireSuccess()
}

func TestLogsHoldNoCodeTokenOrMessageBody(t *testing.T) {
	t.Parallel()
	camp := StartCamp(t)
	code := requestCode(camp, camp.Parent.Email)
	token := Decode[auth.SignInResult](verifyCode(camp, camp.Parent.Email, code)).Token
	camp.NewClient(token).PostComment(model.TargetUpdate.WithID(camp.PostUpdate("private post").ID), "private comment").RequireSuccess()

	require.Contains(t, camp.ReadLogs(), "route=/comments")
	for _, secret := range []string{code, token, "private", camp.Parent.Email} {
		assert.NotContains(t, camp.ReadLogs(), secret)
	}
}

func TestSMTPOutageIsReportedAndUsesUpNoCodes(t *testing.T) {
	t.Parallel()
	camp := StartCamp(t)
	camp.Mailbox.Close()

	for range 6 {
		camp.NewClient("").Post("/auth/request-code", JSON{"email": camp.Parent.Email}).
			RequireProblem(http.StatusServiceUnavailable, "mail_unavailable")
	}

	assert.Zero(t, camp.CountRows("one_time_codes"))
}

func TestJobRemovesOnlyExpiredCodes(t *testing.T) {
	t.Parallel()
	camp := StartCamp(t)
	requestCode(camp, camp.Parent.Email)
	camp.AdvanceClock(24*time.Hour + time.Millisecond)
	requestCode(camp, camp.OtherParent.Email)

	camp.Scheduler.RunAllNow()

	assert.Equal(t, []string{camp.OtherParent.ID}, selectStrings(t, camp.Server, "SELECT user_id FROM one_time_codes"))
}

func TestSignInLimitBehindAProxyFollowsTheRealClient(t *testing.T) {
	t.Parallel()
	for name, forwardedForFormat := range map[string]string{
		"forged entry before the proxy's": "198.51.100.%d, 203.0.113.7",
		"addresses of one IPv6 network":   "2001:db8::%x",
	} {
		t.Run(name, func(t *testing.T) {
			s := Start(t, func(options *server.Options) { options.Config.TrustedProxies = []string{"127.0.0.1"} })
			parent := s.CreateUser("parent@example.com", "이수진", model.RoleParent)
			sendGuess := func(forwardedFor string) Response {
				return s.NewClient("").WithHeader("X-Forwarded-For", forwardedFor).Post("/auth/verify", JSON{"email": parent.Email, "code": "000000"})
			}
			for index := range 60 {
				sendGuess(fmt.Sprintf(forwardedForFormat, index)).RequireProblem(http.StatusUnprocessableEntity, "code_expired")
			}

			sendGuess(fmt.Sprintf(forwardedForFormat, 60)).RequireProblem(http.StatusTooManyRequests, "too_many_requests")
			sendGuess("203.0.113.8").RequireProblem(http.StatusUnprocessableEntity, "code_expired")
		})
	}
}

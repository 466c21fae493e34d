package api_test

import (
	"maps"
	"math/rand/v2"
	"net/http"
	"slices"
	"strings"
	"sync"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"anbu/server/internal/model"
	"anbu/server/internal/portal"
	. "anbu/server/internal/servertest"
)

var allowanceMondays = []model.Date{"2027-01-04", "2027-01-11", "2027-01-18", "2027-01-25"}

func buildAllowanceWeek(weekStart model.Date, paid, spent int, students ...model.Student) JSON {
	entries := []JSON{}
	for _, student := range students {
		entries = append(entries, JSON{"studentId": student.ID, "paid": paid, "spent": spent})
	}
	return JSON{"weekStart": weekStart, "entries": entries}
}

func postAllowanceWeek(camp Camp, weekNo, paid, spent int) Response {
	return camp.KoreanTeacher.Post("/allowance-entries", buildAllowanceWeek(allowanceMondays[weekNo-1], paid, spent, camp.Student))
}

// addAllowanceWeek returns the path of the new entry.
func addAllowanceWeek(camp Camp, weekNo, paid, spent int) string {
	return "/allowance-entries/" + Decode[portal.AllowanceWeekResult](postAllowanceWeek(camp, weekNo, paid, spent)).Entries[0].ID
}

// startAllowanceLedger records three weeks with the balances 100, 400 and 50, and returns their paths.
func startAllowanceLedger(t *testing.T) (Camp, []string) {
	camp := StartCamp(t)
	return camp, []string{addAllowanceWeek(camp, 1, 1000, 900), addAllowanceWeek(camp, 2, 1000, 700), addAllowanceWeek(camp, 3, 0, 350)}
}

func getAllowanceLedger(camp Camp) portal.AllowanceLedger {
	return Decode[portal.AllowanceLedger](camp.Parent.Get("/students/" + camp.Student.ID + "/allowance"))
}

// listAllowanceBalances returns the stored balances in week order.
func listAllowanceBalances(camp Camp) []int {
	balances := []int{}
	for _, entry := range slices.Backward(getAllowanceLedger(camp).Entries) {
		balances = append(balances, entry.Balance)
	}
	return balances
}

func TestAllowanceWeekThatOverspendsIsRefused(t *testing.T) {
	t.Parallel()
	camp := StartCamp(t)
	addAllowanceWeek(camp, 1, 1000, 900)

	problem := postAllowanceWeek(camp, 2, 1000, 1200).RequireProblem(http.StatusConflict, "allowance_balance_negative")

	assert.Equal(t, map[string]string{
		"studentId": camp.Student.ID, "studentName": "김서연", "weekStart": "2027-01-11", "weekNo": "2", "shortfall": "100",
	}, problem.Params)
	assert.Equal(t, []int{100}, listAllowanceBalances(camp))
}

func TestAllowanceLedgerShowsTheParentBalanceAndTotals(t *testing.T) {
	t.Parallel()
	camp := StartCamp(t)
	addAllowanceWeek(camp, 1, 1000, 900)
	addAllowanceWeek(camp, 2, 1000, 700)

	ledger := getAllowanceLedger(camp)

	assert.Equal(t, []int{400, 2000, 1600}, []int{ledger.Balance, ledger.TotalPaid, ledger.TotalSpent})
	assert.Equal(t, 2, ledger.Entries[0].WeekNo)
	assert.Equal(t, "박지은", ledger.Entries[0].Recorder.DisplayName)
}

func TestAllowanceCorrectionRecomputesLaterWeeks(t *testing.T) {
	t.Parallel()
	camp, paths := startAllowanceLedger(t)

	camp.KoreanTeacher.Put(paths[0], JSON{"paid": 1000, "spent": 950}).RequireSuccess()

	assert.Equal(t, []int{50, 350, 0}, listAllowanceBalances(camp))
}

func TestAllowanceCorrectionNamesTheLaterWeekThatFails(t *testing.T) {
	t.Parallel()
	camp, paths := startAllowanceLedger(t)

	problem := camp.KoreanTeacher.Put(paths[0], JSON{"paid": 1000, "spent": 1000}).RequireProblem(http.StatusConflict, "allowance_balance_negative")

	assert.Equal(t, "3", problem.Params["weekNo"])
	assert.Equal(t, []int{100, 400, 50}, listAllowanceBalances(camp))
	assert.Zero(t, camp.CountRows("allowance_edits"))
}

func TestAllowanceHistoryShowsTheParentOneEditForARepeatedCorrection(t *testing.T) {
	t.Parallel()
	camp := StartCamp(t)
	path := addAllowanceWeek(camp, 1, 1000, 900)
	camp.AdvanceClock(time.Hour)

	for range 2 {
		camp.KoreanTeacher.Put(path, JSON{"paid": 1000, "spent": 0, "note": "환불"}).RequireSuccess()
	}

	edits := getAllowanceLedger(camp).Entries[0].Edits
	require.Len(t, edits, 1)
	assert.Equal(t, model.AllowanceValues{Paid: 1000, Spent: 900}, edits[0].OldValues)
	assert.Equal(t, model.AllowanceValues{Paid: 1000, Note: new("환불")}, edits[0].NewValues)
	assert.Equal(t, "박지은", edits[0].Editor.DisplayName)
	assert.Equal(t, model.NewInstant(camp.Clock.Now()), edits[0].EditedAt)
}

func TestAllowanceRemovalRecomputesAndIsLogged(t *testing.T) {
	t.Parallel()
	camp := StartCamp(t)
	path := addAllowanceWeek(camp, 1, 1000, 900)
	addAllowanceWeek(camp, 2, 1000, 700)

	camp.Admin.Delete(path).RequireSuccess()

	assert.Equal(t, []int{300}, listAllowanceBalances(camp))
	assert.Len(t, camp.Parent.ListAlerts(), 1)
	assert.Equal(t, 1, camp.CountRows("audit_entries"))
}

func TestAllowanceIsHiddenFromOutsidersAndForeignTeachers(t *testing.T) {
	t.Parallel()
	camp, paths := startAllowanceLedger(t)

	for _, outsider := range []Client{camp.OtherParent, camp.OtherTeacher, camp.ForeignTeacher} {
		outsider.Get("/students/" + camp.Student.ID + "/allowance").RequireNotFound()
		outsider.Put(paths[2], JSON{"paid": 0, "spent": 0}).RequireNotFound()
		outsider.Delete(paths[2]).RequireNotFound()
	}
	camp.Admin.Get("/students/" + camp.Student.ID + "/allowance").RequireSuccess()
}

func TestAllowanceIsWrittenByKoreanTeachersAndRemovedByAdmins(t *testing.T) {
	t.Parallel()
	camp, paths := startAllowanceLedger(t)

	for _, reader := range []Client{camp.Parent, camp.Admin} {
		reader.Put(paths[2], JSON{"paid": 0, "spent": 0}).RequireForbidden()
	}
	for _, client := range []Client{camp.Parent, camp.Admin, camp.ForeignTeacher} {
		client.Post("/allowance-entries", buildAllowanceWeek("2027-01-25", 1000, 0, camp.Student)).RequireForbidden()
		client.Get("/allowance-sheet?sessionId=" + camp.Session.ID).RequireForbidden()
	}
	camp.KoreanTeacher.Delete(paths[2]).RequireForbidden()
	camp.Parent.Delete(paths[2]).RequireForbidden()
	camp.OtherTeacher.Post("/allowance-entries", buildAllowanceWeek("2027-01-25", 1000, 0, camp.Student)).RequireNotFound()
}

func TestAllowanceWeekMustBeAMondayOfTheCamp(t *testing.T) {
	t.Parallel()
	camp := StartCamp(t)

	for weekStart, code := range map[model.Date]string{
		"2027-01-05": "allowance_week_not_monday", "2027-02-30": "invalid_input",
		"2026-12-28": "allowance_week_outside_camp", "2027-02-01": "allowance_week_outside_camp",
	} {
		camp.KoreanTeacher.Post("/allowance-entries", buildAllowanceWeek(weekStart, 1000, 0, camp.Student)).
			RequireProblem(http.StatusUnprocessableEntity, code)
		camp.KoreanTeacher.Get("/allowance-sheet?sessionId="+camp.Session.ID+"&weekStart="+string(weekStart)).
			RequireProblem(http.StatusUnprocessableEntity, code)
	}
}

func TestAllowanceValuesOutsideTheirLimitsAreRefused(t *testing.T) {
	t.Parallel()
	camp := StartCamp(t)
	path := addAllowanceWeek(camp, 1, 1000, 900)

	for _, content := range []JSON{
		{"paid": 1000, "spent": -1}, {"paid": 1000.5, "spent": 0}, {"paid": 1_000_001, "spent": 0}, {"paid": 1000},
		{"paid": 1000, "spent": 0, "note": strings.Repeat("가", 201)},
	} {
		camp.KoreanTeacher.Put(path, content).RequireProblem(http.StatusUnprocessableEntity, "invalid_input")
	}
}

func TestAllowanceWeekAlertsOnlyTheParent(t *testing.T) {
	t.Parallel()
	camp := StartCamp(t)

	addAllowanceWeek(camp, 2, 2000, 600)

	created := camp.Parent.ListAlerts()[0]
	assert.Equal(t, []string{"서연이의 2주차 용돈 내역", "잔액 ₱1,400"}, []string{created.Title, created.Detail})
	assert.Equal(t, 1, camp.CountRows("alerts"))
}

func TestAllowanceWeekIsPublishedToItsReadersOnly(t *testing.T) {
	t.Parallel()
	camp := StartCamp(t)
	parentSocket, foreignSocket := camp.Parent.ConnectSocket(), camp.ForeignTeacher.ConnectSocket()

	addAllowanceWeek(camp, 2, 2000, 600)

	assert.Equal(t, []string{"record:changed", "alert:new"}, camp.Parent.DrainEvents(parentSocket))
	assert.Empty(t, camp.ForeignTeacher.DrainEvents(foreignSocket))
}

func TestReplayedAllowanceWeekIsCreatedOnce(t *testing.T) {
	t.Parallel()
	camp := StartCamp(t)
	camp.KoreanTeacher = camp.KoreanTeacher.WithHeader("Idempotency-Key", "week-2")

	first, replay := addAllowanceWeek(camp, 2, 2000, 600), addAllowanceWeek(camp, 2, 2000, 600)

	assert.Equal(t, first, replay)
	assert.Equal(t, 1, camp.CountRows("alerts"))
}

func TestAllowanceIsReadOnlyAfterTheSessionEnds(t *testing.T) {
	t.Parallel()
	camp, paths := startAllowanceLedger(t)
	camp.EndSession()

	postAllowanceWeek(camp, 4, 1000, 0).RequireProblem(http.StatusConflict, "session_ended")
	camp.KoreanTeacher.Put(paths[2], JSON{"paid": 0, "spent": 0}).RequireProblem(http.StatusConflict, "session_ended")
	assert.Equal(t, 50, getAllowanceLedger(camp).Balance)
}

func TestAllowanceWeekForManyChildrenStoresAllOrNone(t *testing.T) {
	t.Parallel()
	camp := StartCamp(t)
	classmate := camp.CreateStudent(camp.Session, "이하준", "Hajun", camp.KoreanTeacher)
	addAllowanceWeek(camp, 1, 1000, 900)

	problem := camp.KoreanTeacher.Post("/allowance-entries", buildAllowanceWeek("2027-01-11", 1000, 1100, camp.Student, classmate)).
		RequireProblem(http.StatusConflict, "allowance_balance_negative")
	assert.Equal(t, classmate.ID, problem.Params["studentId"])
	assert.Equal(t, 1, camp.CountRows("allowance_entries"))

	camp.KoreanTeacher.Post("/allowance-entries", buildAllowanceWeek("2027-01-11", 1000, 700, camp.Student, classmate)).RequireSuccess()
	assert.Equal(t, 3, camp.CountRows("allowance_entries"))
}

func TestAllowanceSheetShowsPreviousBalancesAndThisWeeksEntries(t *testing.T) {
	t.Parallel()
	camp, _ := startAllowanceLedger(t)
	classmate := camp.CreateStudent(camp.Session, "이하준", "Hajun", camp.KoreanTeacher)

	sheet := Decode[portal.AllowanceSheet](camp.KoreanTeacher.Get("/allowance-sheet?sessionId=" + camp.Session.ID))

	assert.Equal(t, model.Date("2027-01-11"), sheet.WeekStart)
	require.Len(t, sheet.Rows, 2)
	assert.Equal(t, []int{100, 400}, []int{sheet.Rows[0].PreviousBalance, sheet.Rows[0].Entry.Balance})
	assert.Equal(t, portal.AllowanceSheetRow{Student: classmate}, sheet.Rows[1])
}

func TestAllowanceConcurrentWritesSpendTheBalanceOnce(t *testing.T) {
	t.Parallel()
	camp := StartCamp(t)
	addAllowanceWeek(camp, 1, 1000, 0)

	var writers sync.WaitGroup
	statuses := make([]int, 9)
	for index := range statuses {
		writers.Go(func() { statuses[index] = postAllowanceWeek(camp, 2+index%3, 0, 600).Status })
	}
	writers.Wait()

	assert.ElementsMatch(t, append(slices.Repeat([]int{http.StatusConflict}, 8), http.StatusOK), statuses)
	assert.Equal(t, []int{1000, 400}, listAllowanceBalances(camp))
}

func TestAllowanceLedgerMatchesRunningSumsAfterRandomWrites(t *testing.T) {
	t.Parallel()
	camp := StartCamp(t)
	random := rand.New(rand.NewPCG(3, 2027))
	netAmounts, paths := map[int]int{}, map[int]string{}

	for range 120 {
		weekNo, paid, spent := 1+random.IntN(4), 100*random.IntN(10), 100*random.IntN(10)
		proposed := maps.Clone(netAmounts)
		proposed[weekNo] = paid - spent
		var response Response
		if _, isRecorded := netAmounts[weekNo]; !isRecorded {
			if response = postAllowanceWeek(camp, weekNo, paid, spent); response.Status == http.StatusOK {
				paths[weekNo] = "/allowance-entries/" + Decode[portal.AllowanceWeekResult](response).Entries[0].ID
			}
		} else if random.IntN(2) == 0 {
			response = camp.KoreanTeacher.Put(paths[weekNo], JSON{"paid": paid, "spent": spent})
		} else {
			delete(proposed, weekNo)
			response = camp.Admin.Delete(paths[weekNo])
		}

		if slices.ContainsFunc(computeRunningSums(proposed), func(sum int) bool { return sum < 0 }) {
			response.RequireProblem(http.StatusConflict, "allowance_balance_negative")
		} else {
			response.RequireSuccess()
			netAmounts = proposed
		}
		require.Equal(t, computeRunningSums(netAmounts), listAllowanceBalances(camp))
	}
}

func computeRunningSums(amountsByWeekNo map[int]int) []int {
	sums, sum := []int{}, 0
	for _, weekNo := range slices.Sorted(maps.Keys(amountsByWeekNo)) {
		sum += amountsByWeekNo[weekNo]
		sums = append(sums, sum)
	}
	return sums
}

func TestAllowanceWeekCannotBeAddedTwice(t *testing.T) {
	t.Parallel()
	camp, _ := startAllowanceLedger(t)

	postAllowanceWeek(camp, 2, 1000, 0).RequireProblem(http.StatusConflict, "allowance_week_exists")
}

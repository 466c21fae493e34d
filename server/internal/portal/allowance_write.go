package portal

import (
	"cmp"
	"context"
	"fmt"
	"reflect"
	"slices"
	"strconv"

	"golang.org/x/text/language"
	"golang.org/x/text/message"

	"anbu/server/internal/access"
	"anbu/server/internal/alert"
	"anbu/server/internal/model"
)

// AllowanceContent holds one week's amounts, in whole pesos.
type AllowanceContent struct {
	Paid  int    `json:"paid" minimum:"0" maximum:"1000000"`
	Spent int    `json:"spent" minimum:"0" maximum:"1000000"`
	Note  string `json:"note,omitempty" maxLength:"200"`
}

// AllowanceEntryInput is one child's part of an AllowanceWeekInput.
type AllowanceEntryInput struct {
	AllowanceContent
	StudentID string `json:"studentId" maxLength:"64"`
}

// AllowanceWeekInput adds one week to the ledgers of one or more children.
type AllowanceWeekInput struct {
	WeekStart model.Date            `json:"weekStart" doc:"A Monday of a camp week."`
	Entries   []AllowanceEntryInput `json:"entries" minItems:"1" maxItems:"100"`
}

// AllowanceWeekResult holds the created entries, in the order of the input.
type AllowanceWeekResult struct {
	Entries []model.AllowanceEntry `json:"entries"`
}

// allowanceAccount is a child's ledger, in week order, while a transaction changes it.
type allowanceAccount struct {
	student model.Student
	period  model.AllowancePeriod
	entries []model.AllowanceEntry
}

// AddAllowanceWeek stores the week for every child of the request, or for none, and alerts the parents.
func (p *Portal) AddAllowanceWeek(
	ctx context.Context, user model.User, request Idempotent[AllowanceWeekInput],
) (AllowanceWeekResult, error) {
	ids, err := runOnce(ctx, p, user, request, func(tx *transaction) ([]string, error) {
		if err := tx.viewer.Require(access.RecordAllowance); err != nil {
			return nil, err
		}
		var ids []string
		for _, input := range request.Body.Entries {
			id, err := tx.createAllowanceEntry(request.Body.WeekStart, input)
			if err != nil {
				return nil, err
			}
			ids = append(ids, id)
		}
		return ids, nil
	})
	if err != nil {
		return AllowanceWeekResult{}, err
	}
	result := AllowanceWeekResult{Entries: []model.AllowanceEntry{}}
	err = p.openReader(ctx, user).queryReadable(model.TargetAllowance).Where("id IN ?", ids).Order("id").Find(&result.Entries).Error
	return result, err
}

func (tx *transaction) createAllowanceEntry(weekStart model.Date, input AllowanceEntryInput) (string, error) {
	account, err := tx.openAllowanceAccount(input.StudentID)
	if err != nil {
		return "", err
	}
	if err := account.period.ValidateWeekStart(weekStart); err != nil {
		return "", err
	}
	index, isRecorded := account.searchWeek(weekStart)
	if isRecorded {
		return "", model.NewError(model.KindConflict, "allowance_week_exists", "the student already has an entry for weekStart %s", weekStart).
			WithParams(account.buildErrorParams(weekStart))
	}
	account.entries = slices.Insert(account.entries, index, model.AllowanceEntry{
		ID: model.NewID(), StudentID: input.StudentID, WeekStart: weekStart,
		Paid: input.Paid, Spent: input.Spent, Note: convertEmptyToNil(input.Note),
		RecordedBy: tx.viewer.ID, CreatedAt: tx.viewer.Now,
	})
	if err := tx.saveAllowanceEntries(account, index); err != nil {
		return "", err
	}
	entry, weekNo := account.entries[index], account.period.GetWeekNumber(weekStart)
	title := account.student.FormatText(fmt.Sprintf("%%s의 %d주차 용돈 내역", weekNo), fmt.Sprintf("%%s's allowance for week %d", weekNo))
	return entry.ID, tx.announceAllowanceEntry(account, entry.ID, title)
}

// CorrectAllowanceEntry replaces a week's values, keeps the old ones in its history and alerts the
// parents. Unchanged values write nothing, so the request can be repeated.
func (p *Portal) CorrectAllowanceEntry(
	ctx context.Context, user model.User, id string, content AllowanceContent,
) (model.AllowanceEntry, error) {
	var entry *model.AllowanceEntry
	err := p.runTransaction(ctx, user, func(tx *transaction) error {
		account, index, err := tx.openAllowanceEntry(id, access.RecordAllowance)
		if err != nil {
			return err
		}
		entry = &account.entries[index]
		edit := model.AllowanceEdit{
			ID: model.NewID(), EntryID: id, EditedBy: tx.viewer.ID, EditedAt: tx.viewer.Now,
			OldValues: model.AllowanceValues{Paid: entry.Paid, Spent: entry.Spent, Note: entry.Note},
			NewValues: model.AllowanceValues{Paid: content.Paid, Spent: content.Spent, Note: convertEmptyToNil(content.Note)},
		}
		if reflect.DeepEqual(edit.OldValues, edit.NewValues) {
			return nil
		}
		entry.Paid, entry.Spent, entry.Note = edit.NewValues.Paid, edit.NewValues.Spent, edit.NewValues.Note
		if err := tx.saveAllowanceEntries(account, index); err != nil {
			return err
		}
		if err := tx.db.Create(&edit).Error; err != nil {
			return err
		}
		return tx.announceAllowanceEntry(account, id, account.student.FormatText("%s의 용돈 내역이 수정됐어요", "%s's allowance was corrected"))
	})
	if err != nil {
		return model.AllowanceEntry{}, err
	}
	return *entry, nil
}

// RemoveAllowanceEntry deletes a week with its history and alerts.
func (p *Portal) RemoveAllowanceEntry(ctx context.Context, user model.User, id string) error {
	return p.runTransaction(ctx, user, func(tx *transaction) error {
		account, index, err := tx.openAllowanceEntry(id, access.Administer)
		if err != nil {
			return err
		}
		account.entries = slices.Delete(account.entries, index, index+1)
		if err := tx.saveAllowanceEntries(account, index); err != nil {
			return err
		}
		return tx.removeTarget(model.TargetAllowance.WithID(id))
	})
}

// openAllowanceAccount loads a ledger under the write lock, so no other write can outdate it.
func (tx *transaction) openAllowanceAccount(studentID string) (allowanceAccount, error) {
	student, err := tx.findWritableStudent(studentID)
	if err != nil {
		return allowanceAccount{}, err
	}
	account := allowanceAccount{student: student.Student, period: model.NewAllowancePeriod(student.Session.Session)}
	err = tx.queryAllowanceEntries(studentID).Order("week_start").Find(&account.entries).Error
	return account, err
}

// openAllowanceEntry returns the ledger that holds the entry id, and the entry's index in it.
func (tx *transaction) openAllowanceEntry(id string, action access.Action) (allowanceAccount, int, error) {
	entry, err := findReadable[model.AllowanceEntry](tx.scope, model.TargetAllowance.WithID(id))
	if err != nil {
		return allowanceAccount{}, 0, err
	}
	if err := tx.viewer.Require(action); err != nil {
		return allowanceAccount{}, 0, err
	}
	account, err := tx.openAllowanceAccount(entry.StudentID)
	index, _ := account.searchWeek(entry.WeekStart)
	return account, index, err
}

// saveAllowanceEntries recomputes the balances and stores the entries from startIndex onward.
func (tx *transaction) saveAllowanceEntries(account allowanceAccount, startIndex int) error {
	if overdrawn := model.ComputeAllowanceBalances(account.entries); overdrawn != nil {
		params := account.buildErrorParams(overdrawn.WeekStart)
		params["shortfall"] = strconv.Itoa(-overdrawn.Balance)
		return model.NewError(model.KindConflict, "allowance_balance_negative",
			"balance would be %d at weekStart %s", overdrawn.Balance, overdrawn.WeekStart).WithParams(params)
	}
	if changedEntries := account.entries[startIndex:]; len(changedEntries) > 0 {
		return tx.db.Save(&changedEntries).Error
	}
	return nil
}

// announceAllowanceEntry alerts the parents to an entry, with the balance of the ledger's last week.
func (tx *transaction) announceAllowanceEntry(account allowanceAccount, entryID string, title model.LocalizedText) error {
	target := model.TargetAllowance.WithID(entryID)
	if err := tx.publishChange(target); err != nil {
		return err
	}
	balance := message.NewPrinter(language.English).Sprintf("₱%d", account.entries[len(account.entries)-1].Balance)
	return tx.sendAlerts(alert.Event{
		Type:             model.AlertAllowance,
		Section:          model.SectionAllowance,
		Target:           target,
		StudentID:        &account.student.ID,
		Title:            title,
		Detail:           model.LocalizedText{Korean: "잔액 " + balance, English: "Balance " + balance},
		SelectRecipients: alert.ToRoles(model.RoleParent),
	})
}

// searchWeek returns the index that the entry for weekStart has or would have, and whether it exists.
func (a allowanceAccount) searchWeek(weekStart model.Date) (int, bool) {
	return slices.BinarySearchFunc(a.entries, weekStart, func(entry model.AllowanceEntry, date model.Date) int {
		return cmp.Compare(entry.WeekStart, date)
	})
}

func (a allowanceAccount) buildErrorParams(weekStart model.Date) map[string]string {
	return map[string]string{
		"studentId":   a.student.ID,
		"studentName": a.student.Name,
		"weekStart":   string(weekStart),
		"weekNo":      strconv.Itoa(a.period.GetWeekNumber(weekStart)),
	}
}

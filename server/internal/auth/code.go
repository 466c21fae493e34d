package auth

import (
	"context"
	"crypto/rand"
	"errors"
	"fmt"
	"math/big"
	"time"

	"golang.org/x/crypto/bcrypt"
	"gorm.io/gorm"

	"anbu/server/internal/mail"
	"anbu/server/internal/model"
)

const (
	codeLifetime    = 10 * time.Minute
	maxCodeAttempts = 5
	codeRetention   = 24 * time.Hour
)

// codeRequestLimits bound the unused codes of one account in each period, and so the guesses.
var codeRequestLimits = map[time.Duration]int64{time.Hour: 5, codeRetention: 12}

var (
	errCodeIncorrect = model.NewError(model.KindInvalid, "code_incorrect", "code does not match")
	errCodeExpired   = model.NewError(model.KindInvalid, "code_expired", "no code is active; it expired, was used or has no attempts left")
	errTooManyCodes  = model.NewError(model.KindRateLimited, "too_many_codes", "too many codes were requested for this email")
)

// Purpose is what a code confirms. A code is valid for one purpose only.
type Purpose string

// The values of Purpose.
const (
	PurposeSignIn        Purpose = "sign_in"
	PurposeDeleteAccount Purpose = "delete_account"
)

var codeSubjects = map[Purpose]model.LocalizedText{
	PurposeSignIn:        {Korean: "[안부] 로그인 코드", English: "Your Anbu sign-in code"},
	PurposeDeleteAccount: {Korean: "[안부] 계정 삭제 확인 코드", English: "Your code to delete your Anbu account"},
}

var codeBodyFormat = model.LocalizedText{
	Korean:  "안부 앱에 아래 코드를 입력해 주세요.\n\n%s\n\n코드는 10분 동안 쓸 수 있어요. 요청한 적이 없다면 이 메일은 무시해 주세요.\n",
	English: "Enter this code in the Anbu app:\n\n%s\n\nIt works for 10 minutes. If you did not ask for it, you can ignore this email.\n",
}

type oneTimeCode struct {
	ID           string
	UserID       string
	Purpose      Purpose
	CodeHash     string
	AttemptCount int
	CreatedAt    model.Instant
}

// CodeDelivery describes a code that was sent.
type CodeDelivery struct {
	ExpiresInSeconds int `json:"expiresInSeconds"`
}

// SendCode emails a new code to user. It replaces the user's earlier codes for purpose.
func (s *Service) SendCode(ctx context.Context, user model.User, purpose Purpose) (CodeDelivery, error) {
	number, err := rand.Int(rand.Reader, big.NewInt(1_000_000))
	if err != nil {
		return CodeDelivery{}, err
	}
	code := fmt.Sprintf("%06d", number)
	record, err := s.storeCode(ctx, user, purpose, code)
	if err != nil {
		return CodeDelivery{}, err
	}
	err = s.Mail.Send(mail.Message{
		To:      user.Email,
		Subject: codeSubjects[purpose].In(user.Locale),
		Body:    fmt.Sprintf(codeBodyFormat.In(user.Locale), code),
	})
	if err != nil {
		s.Logger.Error("code email failed", "user_id", user.ID, "error", err)
		// An undelivered code must not count toward the limit, unless it was already guessed at.
		deletion := s.Database.Writer.WithContext(ctx).Delete(&record, "attempt_count = 0")
		return CodeDelivery{}, errors.Join(mail.ErrUnavailable, deletion.Error)
	}
	return CodeDelivery{ExpiresInSeconds: int(codeLifetime.Seconds())}, nil
}

func (s *Service) storeCode(ctx context.Context, user model.User, purpose Purpose, code string) (oneTimeCode, error) {
	hash, err := bcrypt.GenerateFromPassword([]byte(code), bcrypt.DefaultCost)
	if err != nil {
		return oneTimeCode{}, err
	}
	record := oneTimeCode{ID: model.NewID(), UserID: user.ID, Purpose: purpose, CodeHash: string(hash), CreatedAt: s.getNow()}
	return record, s.Database.Writer.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		for period, limit := range codeRequestLimits {
			var requestCount int64
			err := tx.Model(&oneTimeCode{}).
				Where("user_id = ? AND created_at > ?", user.ID, record.CreatedAt.Add(-period)).Count(&requestCount).Error
			if err != nil {
				return err
			}
			if requestCount >= limit {
				return errTooManyCodes
			}
		}
		return tx.Create(&record).Error
	})
}

// ConsumeCode checks code against the user's newest code for purpose, which is valid once.
func (s *Service) ConsumeCode(ctx context.Context, user model.User, purpose Purpose, code string) error {
	db := s.Database.Writer.WithContext(ctx)
	// The attempt is counted before the comparison, so concurrent guesses share the same budget.
	var record oneTimeCode
	err := db.Raw(`
		UPDATE one_time_codes SET attempt_count = attempt_count + 1
		WHERE id = (SELECT id FROM one_time_codes WHERE user_id = ? AND purpose = ? ORDER BY created_at DESC, id DESC LIMIT 1)
			AND attempt_count < ? AND created_at > ?
		RETURNING *`,
		user.ID, purpose, maxCodeAttempts, s.getNow().Add(-codeLifetime),
	).Scan(&record).Error
	if err != nil {
		return err
	}
	if record.ID == "" {
		return errCodeExpired
	}
	if bcrypt.CompareHashAndPassword([]byte(record.CodeHash), []byte(code)) != nil {
		return errCodeIncorrect
	}
	return db.Transaction(func(tx *gorm.DB) error {
		deletion := tx.Delete(&record)
		if deletion.Error != nil {
			return deletion.Error
		}
		if deletion.RowsAffected == 0 {
			return errCodeExpired
		}
		return tx.Delete(&oneTimeCode{}, "user_id = ? AND purpose = ?", user.ID, purpose).Error
	})
}

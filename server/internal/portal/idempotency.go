package portal

import (
	"context"
	"crypto/sha256"
	"encoding/hex"
	"encoding/json"
	"errors"
	"fmt"

	"anbu/server/internal/model"
)

var errIdempotencyConflict = model.NewError(model.KindConflict, "idempotency_conflict",
	"Idempotency-Key was already used with a different request")

// Idempotent is a write request with its optional Idempotency-Key header.
type Idempotent[T any] struct {
	IdempotencyKey string `header:"Idempotency-Key" maxLength:"128" doc:"A replay with the same key returns the first result."`
	Body           T
}

type idempotencyKey struct {
	UserID      string
	Key         string
	RequestHash string
	Result      string
	CreatedAt   model.Instant
}

// runOnce is runTransaction for a request that may be replayed. write returns the ids of what it
// created; a replay returns the same ids without calling write.
func runOnce[Input, IDs any](
	ctx context.Context, p *Portal, user model.User, request Idempotent[Input], write func(tx *transaction) (IDs, error),
) (IDs, error) {
	var ids IDs
	requestHash, err := hashRequest(request.Body)
	if err != nil {
		return ids, err
	}
	err = p.runTransaction(ctx, user, func(tx *transaction) error {
		stored, err := takeOne[idempotencyKey](tx.db.Where("user_id = ? AND key = ?", user.ID, request.IdempotencyKey))
		switch {
		case err == nil && stored.RequestHash == requestHash:
			return json.Unmarshal([]byte(stored.Result), &ids)
		case err == nil:
			return errIdempotencyConflict
		case !errors.Is(err, model.ErrNotFound):
			return err
		}
		if ids, err = write(tx); err != nil || request.IdempotencyKey == "" {
			return err
		}
		result, err := json.Marshal(ids)
		if err != nil {
			return err
		}
		return tx.db.Create(&idempotencyKey{
			UserID: user.ID, Key: request.IdempotencyKey, RequestHash: requestHash, Result: string(result), CreatedAt: tx.viewer.Now,
		}).Error
	})
	return ids, err
}

func hashRequest(body any) (string, error) {
	encoded, err := json.Marshal(body)
	digest := sha256.Sum256(fmt.Appendf(encoded, "%T", body))
	return hex.EncodeToString(digest[:]), err
}

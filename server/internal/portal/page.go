package portal

import (
	"cmp"
	"encoding/base64"
	"encoding/json"
	"fmt"
	"strings"

	"gorm.io/gorm"

	"anbu/server/internal/model"
)

const defaultPageSize = 20

var errInvalidCursor = model.NewError(model.KindInvalid, "invalid_cursor", "cursor is not a nextCursor of this list")

// PageRequest holds the query parameters of a paged list.
type PageRequest struct {
	Cursor string `query:"cursor" maxLength:"1024" doc:"The nextCursor of the previous page."`
	Limit  int    `query:"limit" minimum:"1" maximum:"200" default:"20"`
}

// Page is one page of a list. NextCursor is absent on the last page.
type Page[T any] struct {
	Items      []T    `json:"items"`
	NextCursor string `json:"nextCursor,omitempty"`
}

// ordering is the sort order of a paged list. The last column must be unique.
type ordering[T any] struct {
	columns    []string
	descending bool
	// getSortKey returns an item's value for each column, as a string, an integer or a bool.
	getSortKey func(item T) []any
}

// findPage returns the rows of query that follow the request's cursor.
func findPage[T any](query *gorm.DB, request PageRequest, order ordering[T]) (Page[T], error) {
	query, err := limitToPage(query, request, order)
	if err != nil {
		return Page[T]{}, err
	}
	pageSize := request.getPageSize()
	page := Page[T]{Items: make([]T, 0, pageSize+1)}
	if err := query.Find(&page.Items).Error; err != nil || len(page.Items) <= pageSize {
		return page, err
	}
	page.Items = page.Items[:pageSize]
	page.NextCursor, err = formatCursor(order.getSortKey(page.Items[pageSize-1]))
	return page, err
}

// findPageByIDs is findPage for rows that are costly to build and must be sorted. It sorts the rows of
// filtered by themselves, and reads from rows only those on the page.
func findPageByIDs[T any](rows, filtered *gorm.DB, request PageRequest, order ordering[T]) (Page[T], error) {
	idColumn := order.columns[len(order.columns)-1]
	ids, err := limitToPage(filtered.Select(idColumn), request, order)
	if err != nil {
		return Page[T]{}, err
	}
	return findPage(rows.Where(idColumn+" IN (?)", ids), PageRequest{Limit: request.Limit}, order)
}

// limitToPage sorts query and keeps the page after the request's cursor, with one more row if
// another page follows.
func limitToPage[T any](query *gorm.DB, request PageRequest, order ordering[T]) (*gorm.DB, error) {
	direction, comparison := " ASC", ">"
	if order.descending {
		direction, comparison = " DESC", "<"
	}
	if request.Cursor != "" {
		sortKey, err := parseCursor(request.Cursor, len(order.columns))
		if err != nil {
			return nil, err
		}
		query = query.Where("("+strings.Join(order.columns, ", ")+") "+comparison+" ?", sortKey)
	}
	return query.Order(strings.Join(order.columns, direction+", ") + direction).Limit(request.getPageSize() + 1), nil
}

func (r PageRequest) getPageSize() int { return cmp.Or(r.Limit, defaultPageSize) }

// formatCursor writes every value as text. SQLite converts it back by the column's affinity.
func formatCursor(sortKey []any) (string, error) {
	values := make([]string, len(sortKey))
	for index, value := range sortKey {
		switch value {
		case true:
			values[index] = "1"
		case false:
			values[index] = "0"
		default:
			values[index] = fmt.Sprint(value)
		}
	}
	encoded, err := json.Marshal(values)
	return base64.RawURLEncoding.EncodeToString(encoded), err
}

func parseCursor(cursor string, columnCount int) ([]string, error) {
	encoded, err := base64.RawURLEncoding.DecodeString(cursor)
	var sortKey []string
	if err != nil || json.Unmarshal(encoded, &sortKey) != nil || len(sortKey) != columnCount {
		return nil, errInvalidCursor
	}
	return sortKey, nil
}

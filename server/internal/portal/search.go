package portal

import (
	"strings"

	"gorm.io/gorm"

	"anbu/server/internal/model"
)

var likeEscaper = strings.NewReplacer(`\`, `\\`, "%", `\%`, "_", `\_`)

// whereContains keeps the rows in which any of columns contains text, ignoring ASCII case.
func whereContains(query *gorm.DB, text string, columns ...string) *gorm.DB {
	if text == "" {
		return query
	}
	pattern := "%" + likeEscaper.Replace(model.NormalizeText(text)) + "%"
	conditions := make([]string, len(columns))
	patterns := make([]any, len(columns))
	for index, column := range columns {
		conditions[index], patterns[index] = column+` LIKE ? ESCAPE '\'`, pattern
	}
	return query.Where("("+strings.Join(conditions, " OR ")+")", patterns...)
}

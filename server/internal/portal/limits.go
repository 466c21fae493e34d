package portal

import (
	"reflect"
	"strconv"
)

// getLimit returns a limit tag of a field of Input, for a value that does not pass through the
// API's schema validation. The tag stays the only statement of the limit.
func getLimit[Input any](fieldName, tagName string) int {
	field, _ := reflect.TypeFor[Input]().FieldByName(fieldName)
	limit, err := strconv.Atoi(field.Tag.Get(tagName))
	if err != nil {
		panic("field " + fieldName + " has no " + tagName + " tag")
	}
	return limit
}

func getMaxLength[Input any](fieldName string) int { return getLimit[Input](fieldName, "maxLength") }

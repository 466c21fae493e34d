package portal

import (
	"reflect"
	"strconv"
)

// getMaxLength returns the maxLength tag of a field of Input, for text that does not pass through
// the API's schema validation. The tag stays the only statement of the limit.
func getMaxLength[Input any](fieldName string) int {
	field, _ := reflect.TypeFor[Input]().FieldByName(fieldName)
	maxLength, err := strconv.Atoi(field.Tag.Get("maxLength"))
	if err != nil {
		panic("field " + fieldName + " has no maxLength tag")
	}
	return maxLength
}

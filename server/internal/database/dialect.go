package database

import (
	"gorm.io/driver/sqlite"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"
)

// dialector is GORM's SQLite dialect with placeholders that keep a cached statement compiled.
type dialector struct{ sqlite.Dialector }

// BindVarTo writes "+?" in place of "?". SQLite's planner inspects the value of a bare parameter in
// "column = ?" and "LIKE ?", and then compiles the statement again whenever its bindings are cleared,
// which the driver does after each use. Unary plus returns a value of any type unchanged and hides it
// from the planner. A query must therefore spell out the condition of a partial index as a literal.
func (dialector) BindVarTo(writer clause.Writer, _ *gorm.Statement, _ any) {
	_, _ = writer.WriteString("+?")
}

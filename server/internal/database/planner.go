package database

/*
// go-sqlite3 links these functions of SQLite's public interface but has no Go binding for them.
typedef struct sqlite3 sqlite3;
int sqlite3_auto_extension(void (*entry_point)(void));
int sqlite3_db_config(sqlite3 *connection, int option, ...);
#define SQLITE_DBCONFIG_ENABLE_QPSG 1007

static int enable_stable_plans(sqlite3 *connection, char **error_message, const void *routines) {
	return sqlite3_db_config(connection, SQLITE_DBCONFIG_ENABLE_QPSG, 1, (int *)0);
}

static int register_stable_plans(void) { return sqlite3_auto_extension((void (*)(void))enable_stable_plans); }
*/
import "C"

// init turns on SQLite's query planner stability guarantee for every connection, so that a plan does
// not depend on bound values. Without it, SQLite compiles most cached statements again on each use,
// because go-sqlite3 clears their bindings. A partial index then serves only a query that states the
// index's condition with literals.
func init() {
	if C.register_stable_plans() != 0 {
		panic("sqlite3_auto_extension failed")
	}
}

package access

import (
	"database/sql"
	"strings"

	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"anbu/server/internal/model"
)

// Viewer is a user at an instant. Some records become readable only at a given time.
type Viewer struct {
	model.User
	Now model.Instant
}

// GetTableName returns the table that stores records of targetType.
func GetTableName(targetType model.TargetType) string { return readRules[targetType].table }

// Readable is a GORM scope that selects the records of targetType that the viewer may read.
func (v Viewer) Readable(targetType model.TargetType) func(*gorm.DB) *gorm.DB {
	rule := readRules[targetType]
	return func(db *gorm.DB) *gorm.DB {
		return db.Table(rule.table).Where(v.bindCondition(rule.getCondition(v.Role)))
	}
}

// OwnAlerts is a GORM scope that selects the viewer's alerts.
func (v Viewer) OwnAlerts(db *gorm.DB) *gorm.DB {
	db = db.Table("alerts").Where("alerts.user_id = ?", v.ID)
	if v.Role == model.RoleAdmin {
		return db
	}
	return db.Where(v.bindCondition(alertCondition))
}

func (v Viewer) bindCondition(condition string) clause.Expression {
	return boundCondition{sql: condition, viewerID: v.ID, now: v.Now}
}

// boundCondition is a rule's condition with the values of @viewer and @now. It replaces
// clause.NamedExpr, which GORM copies byte by byte, twice, for every statement.
type boundCondition struct {
	sql      string
	viewerID string
	now      model.Instant
}

// Build implements clause.Expression.
func (c boundCondition) Build(builder clause.Builder) {
	_ = builder.WriteByte('(')
	for part := range strings.SplitSeq(c.sql, "@") {
		if rest, isViewer := strings.CutPrefix(part, "viewer"); isViewer {
			builder.AddVar(builder, c.viewerID)
			part = rest
		} else if rest, isNow := strings.CutPrefix(part, "now"); isNow {
			builder.AddVar(builder, c.now)
			part = rest
		}
		_, _ = builder.WriteString(part)
	}
	_ = builder.WriteByte(')')
}

// CanRead reports whether target exists and the viewer may read it.
func (v Viewer) CanRead(db *gorm.DB, target model.Target) (bool, error) {
	var matchCount int64
	err := db.Scopes(v.Readable(target.Type)).Where(GetTableName(target.Type)+".id = ?", target.ID).Count(&matchCount).Error
	return matchCount > 0, err
}

// CanReadMedia reports whether the viewer may read a record that holds media or, while no record
// holds it, uploaded it.
func (v Viewer) CanReadMedia(db *gorm.DB, media model.Media) (bool, error) {
	var holderTypes []model.TargetType
	err := db.Model(&model.Attachment{}).Where("media_key = ?", media.Key).Distinct().Pluck("target_type", &holderTypes).Error
	if err != nil {
		return false, err
	}
	for _, holderType := range holderTypes {
		var matchCount int64
		err := db.Scopes(v.Readable(holderType)).
			Where(GetTableName(holderType)+".id IN (SELECT target_id FROM attachments WHERE media_key = ?)", media.Key).
			Count(&matchCount).Error
		if err != nil || matchCount > 0 {
			return err == nil, err
		}
	}
	return len(holderTypes) == 0 && media.UploadedBy == v.ID, nil
}

// FindReaders returns the active users who may read target at now.
func FindReaders(db *gorm.DB, target model.Target, now model.Instant) ([]model.User, error) {
	var readers []model.User
	err := queryReaders(db, "reader.*", target, now).Scan(&readers).Error
	return readers, err
}

// FindReaderIDs returns the ids of the users that FindReaders returns.
func FindReaderIDs(db *gorm.DB, target model.Target, now model.Instant) ([]string, error) {
	var readerIDs []string
	err := queryReaders(db, "reader.id", target, now).Scan(&readerIDs).Error
	return readerIDs, err
}

func queryReaders(db *gorm.DB, columns string, target model.Target, now model.Instant) *gorm.DB {
	rule := readRules[target.Type]
	var roleCases strings.Builder
	for _, role := range model.Roles {
		condition := strings.ReplaceAll(rule.getCondition(role), "@viewer", "reader.id")
		roleCases.WriteString(" WHEN '" + string(role) + "' THEN " + condition)
	}
	return db.Raw(`
		SELECT `+columns+` FROM users reader
		WHERE reader.id IN (`+rule.candidates+` UNION SELECT id FROM users WHERE role = 'admin')
			AND reader.deactivated_at IS NULL
			AND EXISTS (SELECT 1 FROM `+rule.table+` WHERE `+rule.table+`.id = @target
				AND CASE reader.role`+roleCases.String()+` END)`,
		sql.Named("target", target.ID), sql.Named("now", now),
	)
}

package regions

import (
	"context"
	"fmt"
	"strings"
	"time"

	"gorm.io/gorm"
	"gorm.io/gorm/clause"
)

// regionPart is a row of the table region_parts.
type regionPart struct {
	Sha256         string `gorm:"primaryKey"`
	Key            string
	DataVersion    int64
	SizeBytes      int64
	InstalledBytes int64
	BuiltAt        time.Time
}

func buildObjectKey(digest string) string {
	return "regions/" + digest + ".zip"
}

// findBuiltParts returns, by key, those of parts that are built from dataVersion or a later one.
func findBuiltParts(ctx context.Context, db *gorm.DB, parts []partAddress, dataVersion int64) (map[string]regionPart, error) {
	keys := make([]string, len(parts))
	for index, part := range parts {
		keys[index] = part.formatKey()
	}
	// A polar region has more keys than a statement can have parameters.
	rows, err := gorm.G[regionPart](db).
		Where("key = ANY (string_to_array(?, ',')) AND data_version >= ?", strings.Join(keys, ","), dataVersion).
		Order("data_version, built_at").Find(ctx)
	if err != nil {
		return nil, fmt.Errorf("find %d region parts: %w", len(keys), err)
	}
	rowsByKey := make(map[string]regionPart, len(rows))
	for _, row := range rows {
		rowsByKey[row.Key] = row
	}
	return rowsByKey, nil
}

func savePart(ctx context.Context, db *gorm.DB, row regionPart) error {
	if err := gorm.G[regionPart](db, clause.OnConflict{UpdateAll: true}).Create(ctx, &row); err != nil {
		return fmt.Errorf("save region part %s: %w", row.Key, err)
	}
	return nil
}

func deletePart(ctx context.Context, db *gorm.DB, digest string) error {
	if _, err := gorm.G[regionPart](db).Where("sha256 = ?", digest).Delete(ctx); err != nil {
		return fmt.Errorf("delete region part %s: %w", digest, err)
	}
	return nil
}

func listOutdatedDigests(ctx context.Context, db *gorm.DB, builtBefore time.Time) ([]string, error) {
	var digests []string
	err := db.WithContext(ctx).Model(&regionPart{}).
		Where("data_version < (SELECT version FROM data_version) AND built_at < ?", builtBefore).Pluck("sha256", &digests).Error
	if err != nil {
		return nil, fmt.Errorf("list outdated region parts: %w", err)
	}
	return digests, nil
}

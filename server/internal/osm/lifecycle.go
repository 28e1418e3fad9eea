package osm

import (
	"fmt"
	"slices"
)

var (
	// inactiveStages lists OSM's lifecycle stages of a feature that cannot be used.
	inactiveStages = []string{"abandoned", "construction", "demolished", "destroyed", "disused", "razed", "removed", "was"}

	tablesByLifecycleKey = map[string]*table{"highway": waysTable, "aerialway": liftsTable, "tourism": hutsTable}
)

// isInactive recognizes both notations: highway=construction and abandoned:highway=path.
func (t Tags) isInactive(key string) bool {
	if t[key] != "" {
		return t.hasValue(key, inactiveStages...)
	}
	return slices.ContainsFunc(inactiveStages, func(stage string) bool { return t[stage+":"+key] != "" })
}

// deleteIfInactive removes the stored way, lift or hut that feature marks as out of use.
func (s *staging) deleteIfInactive(feature Feature) error {
	for key, table := range tablesByLifecycleKey {
		if !feature.Tags.isInactive(key) {
			continue
		}
		id := formatID(feature.Type, feature.ID)
		deletion := s.tx.Exec(table.buildChangeSQL("DELETE FROM "+table.name+" WHERE id = ?"), id)
		if deletion.Error != nil {
			return fmt.Errorf("delete %s from %s: %w", id, table.name, deletion.Error)
		}
		if deletion.RowsAffected > 0 {
			s.extendBounds(feature.Geometry)
		}
	}
	return nil
}

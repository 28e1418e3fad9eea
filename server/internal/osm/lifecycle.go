package osm

import (
	"fmt"
	"slices"
	"strings"
)

var (
	// inactiveStages lists OSM's lifecycle stages of a feature that cannot be used.
	inactiveStages = []string{"abandoned", "construction", "demolished", "destroyed", "disused", "razed", "removed", "was"}

	tablesByLifecycleKey = map[string]*table{"highway": waysTable, "aerialway": liftsTable, "tourism": hutsTable}
)

// listInactiveTables recognizes both notations: highway=construction and abandoned:highway=path.
func (t Tags) listInactiveTables() (inactiveTables []*table) {
	for key, stage := range t {
		if prefix, mainKey, hasPrefix := strings.Cut(key, ":"); hasPrefix && t[mainKey] == "" {
			key, stage = mainKey, prefix
		}
		if table := tablesByLifecycleKey[key]; table != nil && slices.Contains(inactiveStages, stage) {
			inactiveTables = append(inactiveTables, table)
		}
	}
	return inactiveTables
}

// deleteIfInactive removes the stored way, lift or hut that feature marks as out of use.
func (s *staging) deleteIfInactive(feature Feature) error {
	for _, table := range feature.Tags.listInactiveTables() {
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

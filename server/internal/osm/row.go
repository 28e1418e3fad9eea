package osm

import (
	"slices"

	"github.com/paulmach/orb"
	"github.com/paulmach/orb/encoding/ewkb"
)

const wgs84SRID = 4326

// row holds the values of table.columns, in that order.
type row struct {
	table  *table
	values []any
}

// rowBuilder maps features to table rows. It remembers the members of the ski tours that it has
// seen, because a member way needs no tags of its own.
type rowBuilder struct {
	skiTourWayIDs map[int64]bool
}

func newRowBuilder() *rowBuilder {
	return &rowBuilder{skiTourWayIDs: map[int64]bool{}}
}

// buildRows returns no rows for a feature that the product does not use.
func (b *rowBuilder) buildRows(feature Feature) []row {
	switch geometry := feature.Geometry.(type) {
	case orb.Point:
		return buildPointRows(feature, geometry)
	case orb.LineString:
		return buildLineRows(feature, geometry, b.skiTourWayIDs[feature.ID])
	case orb.Polygon:
		return buildPolygonRows(feature, orb.MultiPolygon{geometry})
	case orb.MultiPolygon:
		return buildPolygonRows(feature, geometry)
	default:
		return b.buildSkiTourRows(feature)
	}
}

func (b *rowBuilder) buildSkiTourRows(feature Feature) []row {
	tags := feature.Tags
	if !tags.hasValue("route", "piste", "ski") || !slices.Contains(tags.splitValues("piste:type"), "skitour") {
		return nil
	}
	rows := make([]row, len(feature.MemberWayIDs))
	for index, wayID := range feature.MemberWayIDs {
		b.skiTourWayIDs[wayID] = true
		rows[index] = row{skiTourWaysTable, []any{
			formatID(Way, wayID), formatID(Relation, feature.ID), tags.getOptional("piste:name", "name"),
		}}
	}
	return rows
}

// newRow returns a row whose first value is the feature's ID.
func newRow(table *table, feature Feature, values ...any) row {
	return row{table, append([]any{formatID(feature.Type, feature.ID)}, values...)}
}

func encodeGeometry(geometry orb.Geometry) []byte {
	return ewkb.MustMarshal(geometry, wgs84SRID)
}

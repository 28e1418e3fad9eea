// Package osm stores OpenStreetMap features, read from PBF files or generated.
package osm

import (
	"strconv"
	"time"

	"github.com/paulmach/orb"
)

// ElementType is the type of an OSM element.
type ElementType string

// The OSM element types.
const (
	Node     ElementType = "node"
	Way      ElementType = "way"
	Relation ElementType = "relation"
)

// Feature is an OSM element with its geometry resolved.
type Feature struct {
	Type ElementType
	ID   int64
	Tags Tags
	// Geometry is an orb.Point, LineString, Polygon or MultiPolygon in WGS 84, or nil for a route
	// relation.
	Geometry orb.Geometry
	// NodeIDs has one ID per vertex of a trail, road or piste. Ways connect where they share an ID.
	NodeIDs []int64
	// MemberWayIDs lists the ways of a route relation, which must precede them in the stream.
	MemberWayIDs []int64
	// EditedAt is zero when the source has no timestamp.
	EditedAt time.Time
}

func formatID(elementType ElementType, id int64) string {
	return "osm-" + string(elementType) + "-" + strconv.FormatInt(id, 10)
}

package routingtile

import (
	"context"
	"fmt"

	"github.com/paulmach/orb"
	"github.com/paulmach/orb/encoding/wkb"
	"gorm.io/gorm"
)

// way is a line that at least one travel mode may use. nodeIDs pairs with line.
type way struct {
	flags   wayFlags
	nodeIDs []int64
	line    orb.LineString
}

// wayRow is a row of the ways table. NULL reads as the zero value.
type wayRow struct {
	ID, RoadClass, TrailClass, Highway        string
	Access, Foot, Bicycle, Ski                string
	Oneway, OnewayBicycle, Junction, MtbScale string
	SacGrade                                  int
	IsBridge, IsTunnel, IsPiste, IsSkiTour    bool
	NodeIDs                                   []int64 `gorm:"column:node_ids;serializer:json"`
	Geometry                                  []byte
}

// The order makes a tile's bytes, and so its ETag, depend only on its content.
const waysQuery = `
	SELECT id, road_class, trail_class, highway, access, foot, bicycle, ski, oneway, oneway_bicycle,
		junction, mtb_scale, sac_grade, is_bridge, is_tunnel,
		cardinality(piste_types) > 0 AS is_piste,
		'skitour' = ANY (piste_types) OR EXISTS (SELECT FROM ski_tour_ways WHERE way_id = ways.id) AS is_ski_tour,
		to_json(node_ids) AS node_ids, ST_AsBinary(geom) AS geometry
	FROM ways
	WHERE geom && ST_MakeEnvelope(?, ?, ?, ?, 4326)
	ORDER BY id COLLATE "C"`

func listUsableWays(ctx context.Context, db *gorm.DB, bound orb.Bound) ([]way, error) {
	rows, err := gorm.G[wayRow](db).Raw(waysQuery, bound.Left(), bound.Bottom(), bound.Right(), bound.Top()).Find(ctx)
	if err != nil {
		return nil, fmt.Errorf("list ways: %w", err)
	}
	ways := make([]way, 0, len(rows))
	for _, row := range rows {
		flags := computeFlags(row)
		if flags&anyAccess == 0 {
			continue
		}
		var line orb.LineString
		if err := wkb.Scanner(&line).Scan(row.Geometry); err != nil {
			return nil, fmt.Errorf("decode geometry of way %q: %w", row.ID, err)
		}
		ways = append(ways, way{flags: flags, nodeIDs: row.NodeIDs, line: line})
	}
	return ways, nil
}

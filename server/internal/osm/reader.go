package osm

import (
	"context"
	"encoding/json"
	"fmt"
	"iter"
	"os"
	"path/filepath"
)

const oplFormatFlag = "--output-format=opl,add_metadata=timestamp"

// fileReader streams the features of a PBF file in three osmium passes: relations, then nodes and
// lines, then polygons. `osmium export` could emit the lines too, but it drops a vertex that
// coincides with the previous one, which would misalign vertices and node IDs.
type fileReader struct {
	path               string // absolute, so that osmium cannot take it for a flag or a URL
	temporaryDirectory string

	incompleteWayCount    int
	expectedPolygonCount  int
	assembledPolygonCount int
}

// pass is one run of osmium.
type pass struct {
	arguments []string
	parseLine func(line string) (Feature, error)
	// acceptFeature updates the reader's counts, and reports whether the feature belongs to this pass.
	acceptFeature func(Feature) bool
}

func (r *fileReader) readFeatures(ctx context.Context) iter.Seq2[Feature, error] {
	return func(yield func(Feature, error) bool) {
		passes, err := r.preparePasses()
		if err != nil {
			yield(Feature{}, err)
			return
		}
		for _, pass := range passes {
			if !r.runPass(ctx, pass, yield) {
				return
			}
		}
	}
}

// runPass reports whether iteration should continue.
func (r *fileReader) runPass(ctx context.Context, pass pass, yield func(Feature, error) bool) bool {
	for line, err := range runOsmium(ctx, append(pass.arguments, "--input-format=pbf", r.path)...) {
		var feature Feature
		if err == nil {
			feature, err = pass.parseLine(line)
		}
		if err != nil {
			yield(Feature{}, err)
			return false
		}
		if pass.acceptFeature(feature) && !yield(feature, nil) {
			return false
		}
	}
	return true
}

func (r *fileReader) preparePasses() ([]pass, error) {
	config, err := json.Marshal(exportConfig)
	if err != nil {
		return nil, fmt.Errorf("encode osmium configuration: %w", err)
	}
	configPath := filepath.Join(r.temporaryDirectory, "export.json")
	if err := os.WriteFile(configPath, config, 0o600); err != nil {
		return nil, fmt.Errorf("write osmium configuration: %w", err)
	}
	return []pass{
		{[]string{"cat", "--object-type=relation", oplFormatFlag}, parseOPL, r.acceptRelation},
		{
			[]string{"add-locations-to-ways", "--ignore-missing-nodes", oplFormatFlag, r.buildIndexFlag("lines")},
			parseOPL, r.acceptNodeOrLine,
		},
		{
			[]string{
				"export", "--config=" + configPath, "--geometry-types=polygon", "--output-format=geojsonseq",
				"--format-option=print_record_separator=false", r.buildIndexFlag("polygons"),
			},
			parsePolygon, r.acceptPolygon,
		},
	}, nil
}

// buildIndexFlag makes osmium keep node locations in a file instead of in memory.
func (r *fileReader) buildIndexFlag(name string) string {
	return "--index-type=sparse_file_array," + filepath.Join(r.temporaryDirectory, name+".index")
}

func (r *fileReader) acceptRelation(feature Feature) bool {
	if feature.Tags.hasValue("type", "multipolygon", "boundary") && isStoredPolygon(feature.Tags) {
		r.expectedPolygonCount++
	}
	return true
}

func (r *fileReader) acceptNodeOrLine(feature Feature) bool {
	nodeIDs := feature.NodeIDs
	isClosed := len(nodeIDs) > 0 && nodeIDs[0] == nodeIDs[len(nodeIDs)-1]
	switch {
	case isClosed && isStoredPolygon(feature.Tags):
		r.expectedPolygonCount++
	case feature.Type == Way && feature.Geometry == nil:
		r.incompleteWayCount++
	}
	return feature.Geometry != nil
}

func (r *fileReader) acceptPolygon(feature Feature) bool {
	if isStoredPolygon(feature.Tags) {
		r.assembledPolygonCount++
	}
	return true
}

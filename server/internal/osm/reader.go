package osm

import (
	"context"
	"encoding/json"
	"fmt"
	"iter"
	"os"
	"path/filepath"

	"golang.org/x/sync/errgroup"
)

const (
	oplFormatFlag = "--output-format=opl,add_metadata=timestamp"
	// readAheadFeatureCount keeps osmium running while PostgreSQL merges a batch.
	readAheadFeatureCount = 8192
)

// fileReader streams the features of a PBF file in three osmium passes: relations, then nodes and
// lines, and polygons concurrently with both. `osmium export` could emit the lines too, but it drops
// a vertex that coincides with the previous one, which would misalign vertices and node IDs.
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
		ctx, cancel := context.WithCancel(ctx)
		defer cancel()
		features := make(chan Feature, readAheadFeatureCount)
		var err error
		go func() {
			defer close(features)
			err = r.runPasses(ctx, features)
		}()
		isConsumerActive := true
		for feature := range features {
			// The channel is drained in any case, so that osmium has exited on return.
			if isConsumerActive = isConsumerActive && yield(feature, nil); !isConsumerActive {
				cancel()
			}
		}
		if err != nil && isConsumerActive {
			yield(Feature{}, err)
		}
	}
}

func (r *fileReader) runPasses(ctx context.Context, features chan<- Feature) error {
	group, ctx := errgroup.WithContext(ctx)
	group.Go(func() error { return r.readLinesAndNodes(ctx, features) })
	group.Go(func() error { return r.readPolygons(ctx, features) })
	return group.Wait()
}

func (r *fileReader) readLinesAndNodes(ctx context.Context, features chan<- Feature) error {
	relationPass := pass{[]string{"cat", "--object-type=relation", oplFormatFlag}, parseOPL, r.acceptRelation}
	if err := r.runPass(ctx, relationPass, features); err != nil {
		return err
	}
	arguments := []string{"add-locations-to-ways", "--ignore-missing-nodes", oplFormatFlag, r.buildIndexFlag("lines")}
	return r.runPass(ctx, pass{arguments, parseOPL, r.acceptNodeOrLine}, features)
}

func (r *fileReader) readPolygons(ctx context.Context, features chan<- Feature) error {
	config, err := json.Marshal(exportConfig)
	if err != nil {
		return fmt.Errorf("encode osmium configuration: %w", err)
	}
	configPath := filepath.Join(r.temporaryDirectory, "export.json")
	if err := os.WriteFile(configPath, config, 0o600); err != nil {
		return fmt.Errorf("write osmium configuration: %w", err)
	}
	arguments := []string{
		"export", "--config=" + configPath, "--geometry-types=polygon", "--output-format=pg", r.buildIndexFlag("polygons"),
	}
	return r.runPass(ctx, pass{arguments, parsePolygon, r.acceptPolygon}, features)
}

func (r *fileReader) runPass(ctx context.Context, pass pass, features chan<- Feature) error {
	for line, err := range runOsmium(ctx, append(pass.arguments, "--input-format=pbf", r.path)...) {
		if err != nil {
			return err
		}
		feature, err := pass.parseLine(line)
		if err != nil {
			return err
		}
		if pass.acceptFeature(feature) {
			features <- feature
		}
	}
	return nil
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

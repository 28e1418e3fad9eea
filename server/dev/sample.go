package main

import (
	"context"
	"fmt"
	"io"
	"slices"
	"sync"
	"time"

	"toposcope/server/dev/sample"
	"toposcope/server/dev/sampleschedules"
	"toposcope/server/internal/app"
	"toposcope/server/internal/database"
	"toposcope/server/internal/dataset"
	"toposcope/server/internal/osm"
	"toposcope/server/internal/progress"
	"toposcope/server/internal/terrain"
)

const sampleAttribution = "Fictional sample data"

// isSampleRequired reports whether the database is empty, or holds only the terrain that an
// interrupted loadSample committed.
func isSampleRequired(sources []dataset.Source) bool {
	return !slices.ContainsFunc(sources, func(source dataset.Source) bool {
		return source.Kind != terrain.SourceKind || source.Attribution != sampleAttribution
	})
}

// loadSample generates the sample island and stores it.
func loadSample(ctx context.Context, storage app.Storage, output io.Writer) error {
	task := progress.Start(output, "Generating the sample island", sample.StepCount)
	island := sample.GenerateIsland(func() { task.Add(1) })
	task.Finish()

	// The features are generated while the terrain tiles are encoded.
	getFeatures := sync.OnceValue(island.GenerateFeatures)
	go getFeatures()
	if err := storeSampleTerrain(ctx, storage, island.BuildTerrainSources(), output); err != nil {
		return fmt.Errorf("store sample terrain: %w", err)
	}
	if err := storeSampleFeatures(ctx, storage, getFeatures(), output); err != nil {
		return fmt.Errorf("store sample features: %w", err)
	}
	return sampleschedules.Load(ctx, storage.DB, time.Now())
}

func storeSampleTerrain(ctx context.Context, storage app.Storage, sources []terrain.Source, output io.Writer) error {
	return dataset.RunImport(ctx, storage.DB, func(tx *database.Tx) error {
		_, err := terrain.Import(ctx, tx, storage.Objects, sources, sampleAttribution, output)
		return err
	})
}

func storeSampleFeatures(ctx context.Context, storage app.Storage, features []osm.Feature, output io.Writer) error {
	importer := osm.Importer{DB: storage.DB, Terrain: terrain.NewSampler(storage.DB, storage.Objects), Output: output}
	source := dataset.Source{Name: sample.SourceName, Attribution: sampleAttribution}
	return importer.ImportFeatures(ctx, source, func(yield func(osm.Feature, error) bool) {
		for _, feature := range features {
			if !yield(feature, nil) {
				return
			}
		}
	})
}

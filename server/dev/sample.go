package main

import (
	"context"
	"fmt"
	"io"
	"slices"
	"sync"
	"time"

	"toposcope/server/dev/sample"
	"toposcope/server/dev/sampleprofiles"
	"toposcope/server/dev/sampleschedules"
	"toposcope/server/internal/app"
	"toposcope/server/internal/database"
	"toposcope/server/internal/dataset"
	"toposcope/server/internal/osm"
	"toposcope/server/internal/progress"
	"toposcope/server/internal/terrain"
)

const sampleAttribution = "Fictional sample data"

// pendingSampleSource is recorded while loadSample runs, so that the next start detects an interruption.
var pendingSampleSource = dataset.Source{Kind: "pending", Name: sample.SourceName}

// isSampleRequired reports whether the database is empty or loadSample was interrupted.
func isSampleRequired(sources []dataset.Source) bool {
	return len(sources) == 0 || slices.ContainsFunc(sources, func(source dataset.Source) bool {
		return source.Kind == pendingSampleSource.Kind
	})
}

// loadSample generates the sample island and stores it. Each of its steps is repeatable.
func loadSample(ctx context.Context, storage app.Storage, output io.Writer) error {
	err := database.RunInTransaction(ctx, storage.DB, func(tx *database.Tx) error {
		return dataset.RecordSource(ctx, tx, pendingSampleSource)
	})
	if err != nil {
		return err
	}
	if err := storeSample(ctx, storage, output); err != nil {
		return err
	}
	return storage.DB.WithContext(ctx).Delete(pendingSampleSource).Error
}

func storeSample(ctx context.Context, storage app.Storage, output io.Writer) error {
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
	if err := sampleprofiles.Load(ctx, storage.DB, storage.Objects, island); err != nil {
		return fmt.Errorf("store sample profiles: %w", err)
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

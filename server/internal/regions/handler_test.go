package regions_test

import (
	"crypto/sha256"
	"errors"
	"fmt"
	"net/http"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"toposcope/server/internal/app/apptest"
	"toposcope/server/internal/database"
	"toposcope/server/internal/dataset"
	"toposcope/server/internal/openapi"
	"toposcope/server/internal/peaks"
	"toposcope/server/internal/regions"
)

func TestEstimate(t *testing.T) {
	t.Parallel()
	server := newServer(t)
	estimate := apptest.DecodeJSON[openapi.RegionEstimate](t, server.Get("/regions/estimate"+bboxQuery), http.StatusOK)

	t.Run("counts the summits, huts and cable cars", func(t *testing.T) {
		assert.Equal(t, []int{1, 1, 1}, []int{estimate.PeakCount, estimate.HutCount, estimate.CableCarCount})
	})
	t.Run("names the most important entry", func(t *testing.T) {
		assert.Equal(t, new("Hochkogel"), estimate.LandmarkName)
	})
	t.Run("builds nothing", func(t *testing.T) {
		assert.Zero(t, countBuiltParts(t, server))
	})
	t.Run("accepts a side of 198 km", func(t *testing.T) {
		assert.Equal(t, http.StatusOK, server.Get("/regions/estimate?bbox=11,46,11.01,47.78").Code)
	})
	for name, bbox := range map[string]string{"height": "11,46,11.01,47.82", "width": "9,47,11.7,47.01", "world": "-180,-90,180,90"} {
		t.Run("refuses more than 200 km: "+name, func(t *testing.T) {
			failure := apptest.DecodeJSON[openapi.ErrorBody](t, server.Get("/regions/estimate?bbox="+bbox), http.StatusUnprocessableEntity)

			assert.Equal(t, "region_too_large", failure.Code)
		})
	}
}

func TestDownloadsRequireASubscription(t *testing.T) {
	t.Parallel()
	server := apptest.NewServer(t)
	lifetimeUser := server.CreateUser("Anna", openapi.PlanIDLifetime)

	for _, path := range []string{"/regions/pack" + bboxQuery, "/regions/parts/" + strings.Repeat("0", 64)} {
		assert.Equal(t, http.StatusUnauthorized, server.Get(path).Code, path)
		assert.Equal(t, http.StatusForbidden, lifetimeUser.Send(http.MethodGet, path, nil).Code, path)
	}
}

func TestPack(t *testing.T) {
	t.Parallel()
	server := newServer(t)
	for position, imageID := range []string{"first", "second"} {
		require.NoError(t, server.DB.Create(&peaks.Photo{PeakID: "osm-node-1", Position: position, ImageID: imageID}).Error)
		require.NoError(t, server.Objects.PutObject(t.Context(), peaks.BuildPhotoKey(imageID), "image/jpeg", strings.NewReader("JPEG")))
	}
	startWorker(t, server)
	anna := server.CreateUser("Anna", openapi.PlanIDYearly)
	parts := waitForManifest(t, anna)

	t.Run("a part has the digest and size that the manifest states", func(t *testing.T) {
		body := downloadPart(anna, parts[detailKey]).Body.Bytes()

		assert.Equal(t, parts[detailKey].Sha256, fmt.Sprintf("%x", sha256.Sum256(body)))
		assert.Len(t, body, int(parts[detailKey].SizeBytes))
	})
	t.Run("a part holds the API's own responses", func(t *testing.T) {
		entries := readEntries(t, downloadPart(anna, parts[detailKey]))

		for _, name := range []string{"peaks/osm-node-1", "tiles/routing/12/2173/1440", "tiles/map/14/8693/5762"} {
			assert.NotEmpty(t, entries[name], name)
			assert.Equal(t, server.Get("/"+name).Body.String(), entries[name], name)
		}
	})
	t.Run("a 204 response is an empty entry", func(t *testing.T) {
		entries := readEntries(t, downloadPart(anna, parts["terrain/11/1086/720"]))

		assert.Subset(t, entries, map[string]string{"tiles/terrain/11/1086/720": ""})
	})
	t.Run("a summit contributes its first photo", func(t *testing.T) {
		assert.Contains(t, parts, "photo/first")
		assert.NotContains(t, parts, "photo/second")
	})
	t.Run("another user's first request gets the manifest", func(t *testing.T) {
		response := server.CreateUser("Ben", openapi.PlanIDMonthly).Send(http.MethodGet, "/regions/pack"+bboxQuery, nil)

		assert.Equal(t, http.StatusOK, response.Code)
	})
	t.Run("a part whose object was lost is built again", func(t *testing.T) {
		require.NoError(t, server.Objects.DeleteObject(t.Context(), "regions/"+parts[detailKey].Sha256+".zip"))
		require.Equal(t, http.StatusNotFound, downloadPart(anna, parts[detailKey]).Code)

		assert.Equal(t, http.StatusOK, downloadPart(anna, waitForManifest(t, anna)[detailKey]).Code)
	})
}

func TestPackAfterAnImport(t *testing.T) {
	t.Parallel()
	server := newServer(t)
	startWorker(t, server)
	anna := server.CreateUser("Anna", openapi.PlanIDYearly)
	previousParts := waitForManifest(t, anna)
	require.NoError(t, dataset.RunImport(t.Context(), server.DB, func(tx *database.Tx) error {
		return tx.Create(&peaks.Article{PeakID: "osm-node-1", Extract: "A mountain."}).Error
	}))
	parts := waitForManifest(t, anna)

	t.Run("only the changed part has a new digest", func(t *testing.T) {
		var changedKeys []string
		for key, part := range parts {
			if part.Sha256 != previousParts[key].Sha256 {
				changedKeys = append(changedKeys, key)
			}
		}

		assert.Equal(t, []string{detailKey}, changedKeys)
	})
	t.Run("the cleanup deletes only the superseded part", func(t *testing.T) {
		require.NoError(t, server.DB.Exec("UPDATE region_parts SET built_at = now() - interval '8 days'").Error)

		require.NoError(t, regions.NewHandler(server.DB, server.Objects, nil, nil).DeleteOutdatedParts(t.Context()))

		assert.EqualValues(t, len(parts), countBuiltParts(t, server))
		assert.Equal(t, http.StatusNotFound, downloadPart(anna, previousParts[detailKey]).Code)
	})
}

func TestConditionsHoldForecastsSnowHutsAndLifts(t *testing.T) {
	t.Parallel()

	entries := readEntries(t, newServer(t, useWeatherSource(weatherSource{})).Get(conditionsPath))

	for _, name := range []string{"forecast?lat=47.05&lon=11.05", "snow?tile=10%2F543%2F360", "huts/osm-node-2", "cable-cars/osm-way-4"} {
		assert.Contains(t, entries, name)
	}
}

func TestConditionsAreIncompleteWhenTheWeatherSourceFails(t *testing.T) {
	t.Parallel()
	server := newServer(t, useWeatherSource(weatherSource{err: errors.New("connection refused")}))

	assert.Contains(t, readEntries(t, server.Get(conditionsPath))["index.json"], `"isComplete":false`)
}

func TestConditionsAreCompleteWithoutAWeatherSource(t *testing.T) {
	t.Parallel()

	assert.Contains(t, readEntries(t, newServer(t).Get(conditionsPath))["index.json"], `"isComplete":true`)
}

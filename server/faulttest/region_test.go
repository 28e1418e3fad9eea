//go:build faults

package faulttest

import (
	"crypto/sha256"
	"encoding/json"
	"fmt"
	"net/http"
	"testing"

	"github.com/stretchr/testify/require"

	"toposcope/server/internal/app/apptest"
	"toposcope/server/internal/entitlement"
	"toposcope/server/internal/openapi"
)

const regionPath = "/regions/pack?bbox=11.02,47.0,11.04,47.01"

// signInSubscriber returns a client of the first API process that may download regions.
func (c *cluster) signInSubscriber(t *testing.T) client {
	t.Helper()
	session, err := c.signInNewUser(t.Context())
	require.NoError(t, err)
	require.NoError(t, entitlement.SavePurchase(t.Context(), c.storage.DB, apptest.BuildPurchase(session.User.ID, openapi.PlanIDYearly)))
	return c.apiNodes[0].api.withAccessToken(session.AccessToken)
}

// requireCompleteRegion polls, as the app does, until the workers have built every part, and checks each digest.
func requireCompleteRegion(t *testing.T, api client) {
	t.Helper()
	var manifest openapi.RegionManifest
	waitForSuccess(t, func() error {
		body, err := api.sendRequest(t.Context(), http.MethodGet, regionPath, nil)
		if err != nil {
			return err
		}
		if err := json.Unmarshal(body, &manifest); err != nil || len(manifest.Parts) > 0 {
			return err
		}
		return fmt.Errorf("region is incomplete: %s", body)
	})
	for _, part := range manifest.Parts {
		content, err := api.sendRequest(t.Context(), http.MethodGet, "/regions/parts/"+part.Sha256, nil)
		require.NoError(t, err)
		require.Equal(t, part.Sha256, fmt.Sprintf("%x", sha256.Sum256(content)), part.Key)
	}
}

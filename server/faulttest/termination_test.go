//go:build faults

package faulttest

import (
	"errors"
	"fmt"
	"net/http"
	"syscall"
	"testing"

	"github.com/stretchr/testify/require"
	"golang.org/x/sync/errgroup"
)

func TestEndingAProcessLosesNoWork(t *testing.T) {
	t.Parallel()
	c := startCluster(t)
	api := c.signInSubscriber(t)

	t.Run("the other worker builds the parts of a killed one", func(t *testing.T) {
		unblockWrites := c.blockWrites(t, "region_parts")
		_, err := api.sendRequest(t.Context(), http.MethodGet, regionPath, nil)
		require.NoError(t, err)
		c.waitForBlockedWrites(t, processCount*workerConcurrency)

		c.workers[0].crash()
		unblockWrites()

		requireCompleteRegion(t, api)
	})

	t.Run("an API process finishes a request after SIGTERM", func(t *testing.T) {
		unblockWrites := c.blockWrites(t, "users")
		var group errgroup.Group
		group.Go(func() error {
			_, err := api.sendRequest(t.Context(), http.MethodDelete, "/account", nil)
			return err
		})
		c.waitForBlockedWrites(t, 1)

		group.Go(func() error { return c.apiNodes[0].stop(syscall.SIGTERM) })
		waitUntilRefused(t, api)
		unblockWrites()

		require.NoError(t, group.Wait())
	})

	t.Run("a worker exits with status 0 after SIGTERM", func(t *testing.T) {
		require.NoError(t, c.workers[1].stop(syscall.SIGTERM))
	})
}

// blockWrites holds requests and tasks at their write to table, so that a signal finds them in progress.
func (c *cluster) blockWrites(t *testing.T, table string) (unblockWrites func()) {
	t.Helper()
	tx := c.storage.DB.WithContext(t.Context()).Begin()
	require.NoError(t, tx.Exec("LOCK TABLE "+table+" IN EXCLUSIVE MODE").Error)
	return func() { require.NoError(t, tx.Rollback().Error) }
}

func (c *cluster) waitForBlockedWrites(t *testing.T, expectedCount int64) {
	t.Helper()
	waitForSuccess(t, func() error {
		var blockedCount int64
		err := c.storage.DB.Table("pg_locks").Where("NOT granted").Count(&blockedCount).Error
		if err == nil && blockedCount != expectedCount {
			return fmt.Errorf("%d writes are blocked, expected %d", blockedCount, expectedCount)
		}
		return err
	})
}

func waitUntilRefused(t *testing.T, api client) {
	t.Helper()
	require.Eventually(t, func() bool {
		_, err := api.sendRequest(t.Context(), http.MethodGet, "/health", nil)
		return errors.Is(err, syscall.ECONNREFUSED)
	}, waitTimeout, requestInterval)
}

//go:build faults

// Package faulttest crashes the processes around the production binary while it is in use. Every
// process, including PostgreSQL, Redis and SeaweedFS, is a child of the test on free loopback ports.
package faulttest

import (
	"net/http"
	"os"
	"os/exec"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"toposcope/server/internal/objectstore"
)

func TestServiceCrashLosesNoAcknowledgedWrite(t *testing.T) {
	t.Parallel()
	c := startCluster(t)
	submitClimb := c.newClimbOperation(t)

	for _, name := range []string{"PostgreSQL", "Redis", "S3"} {
		hasPassed := t.Run(name, func(t *testing.T) {
			requests := startLoad(t, c.apiNodes, listChallenges, submitClimb, c.newAccountDeletionOperation(), c.storePhoto)
			requests.waitForSuccesses(t)

			c.services[name].crash()
			requests.waitForStatus503(t)
			for _, node := range c.listNodes() {
				_, err := node.monitoring.sendRequest(t.Context(), http.MethodGet, "/ready", nil)
				assert.ErrorContains(t, err, name)
			}
			c.services[name].start(t)

			c.waitUntilReady(t)
			requests.waitForSuccesses(t)
			requests.stop()
			requests.verifyWrites(t)
		})
		require.True(t, hasPassed, "the later subtests need %s", name)
	}
	t.Run("workers resume", func(t *testing.T) {
		requireCompleteRegion(t, c.signInSubscriber(t))
	})
	t.Run("a worker reports the queue's metrics", func(t *testing.T) {
		metrics, err := c.workers[0].monitoring.sendRequest(t.Context(), http.MethodGet, "/metrics", nil)

		require.NoError(t, err)
		assert.Contains(t, string(metrics), `toposcope_queue_tasks{state="scheduled"}`)
	})
}

func TestObjectStoreTestsPassOnSeaweedFS(t *testing.T) {
	t.Parallel()
	_, settings := startSeaweedFS(t)
	waitForSuccess(t, func() error {
		_, err := objectstore.Open(t.Context(), settings)
		return err
	})
	command := exec.CommandContext(t.Context(), "go", "test", "-count=1", "-vet=off", "../internal/objectstore")
	command.Env = append(os.Environ(), formatS3Variables("TEST_S3_", settings)...)

	output, err := command.CombinedOutput()

	require.NoError(t, err, string(output))
}

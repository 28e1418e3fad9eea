package challenges

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"toposcope/server/internal/redisdb/redistest"
)

func addTestSubscriber(t *testing.T, changes *broker, challengeID string) *subscriber {
	t.Helper()
	added, err := changes.addSubscriber(t.Context(), challengeID, "anna")
	require.NoError(t, err)
	t.Cleanup(func() { changes.removeSubscriber(added) })
	return added
}

func TestBroker(t *testing.T) {
	t.Parallel()

	t.Run("refuses a subscriber above the limit of the process", func(t *testing.T) {
		changes := newBroker(redistest.Open(t), 1)
		addTestSubscriber(t, changes, "2027-01")

		_, err := changes.addSubscriber(t.Context(), "2027-01", "ben")

		assert.EqualError(t, err, "the server has its maximum of 1 live connections")
	})
	t.Run("subscribes again after the last subscriber has left", func(t *testing.T) {
		changes := newBroker(redistest.Open(t), 1)
		changes.removeSubscriber(addTestSubscriber(t, changes, "2027-01"))
		second := addTestSubscriber(t, changes, "2027-01")

		changes.publishChange(t.Context(), "2027-01")

		<-second.changes
	})
	t.Run("coalesces the signals of a subscriber that does not read", func(t *testing.T) {
		changes := newBroker(redistest.Open(t), 1)
		idle := addTestSubscriber(t, changes, "2027-01")

		changes.signalSubscribers("2027-01")
		changes.signalSubscribers("2027-01")

		assert.Len(t, idle.changes, 1)
	})
	t.Run("does not signal the subscriber of another challenge", func(t *testing.T) {
		changes := newBroker(redistest.Open(t), 1)
		december := addTestSubscriber(t, changes, "2026-12")

		changes.signalSubscribers("2027-01")

		assert.Empty(t, december.changes)
	})
}

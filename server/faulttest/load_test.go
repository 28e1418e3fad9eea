//go:build faults

package faulttest

import (
	"context"
	"errors"
	"slices"
	"sync"
	"sync/atomic"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

const (
	// Each operation has one request at a time to each API process, and at most one per interval.
	requestInterval = 50 * time.Millisecond
	// Each operation succeeds this often on each API process before and after a fault.
	successCountPerPhase = 10
)

// errFixture marks a failure of the test's own connections, which an outage also affects.
var errFixture = errors.New("cannot prepare the request")

// verifyFunc returns an error unless an acknowledged write is still stored.
type verifyFunc func(context.Context) error

// operation sends one request. A write also returns its verification, and a read returns nil.
type operation func(ctx context.Context, api client) (verifyFunc, error)

// sender repeats one operation against one API process.
type sender struct {
	successCount     atomic.Int64
	unavailableCount atomic.Int64
	verifications    []verifyFunc
}

type load struct {
	senders []*sender
	// stop waits for the requests in progress.
	stop func()
}

// startLoad fails the test for every response other than success and status 503.
func startLoad(t *testing.T, apiNodes []node, operations ...operation) *load {
	ctx, cancel := context.WithCancel(t.Context())
	var group sync.WaitGroup
	started := &load{stop: func() { cancel(); group.Wait() }}
	t.Cleanup(started.stop)
	for _, node := range apiNodes {
		for _, run := range operations {
			added := &sender{}
			started.senders = append(started.senders, added)
			group.Go(func() { added.repeatOperation(ctx, t, run, node.api) })
		}
	}
	return started
}

func (s *sender) repeatOperation(ctx context.Context, t *testing.T, run operation, api client) {
	for ticks := time.Tick(requestInterval); ctx.Err() == nil; <-ticks {
		verify, err := run(context.WithoutCancel(ctx), api)
		switch {
		case err == nil:
			if verify != nil {
				s.verifications = append(s.verifications, verify)
			}
			s.successCount.Add(1)
		case errors.Is(err, errUnavailable):
			s.unavailableCount.Add(1)
		case !errors.Is(err, errFixture):
			t.Errorf("expected success or status 503: %v", err)
		}
	}
}

func (l *load) waitForSuccesses(t *testing.T) {
	t.Helper()
	for _, sender := range l.senders {
		sender.successCount.Store(0)
	}
	for index, sender := range l.senders {
		hasSucceeded := func() bool { return sender.successCount.Load() >= successCountPerPhase }
		require.Eventually(t, hasSucceeded, waitTimeout, requestInterval, "sender %d has too few successes", index)
	}
}

func (l *load) waitForStatus503(t *testing.T) {
	t.Helper()
	hasFailed := func(s *sender) bool { return s.unavailableCount.Load() > 0 }
	require.Eventually(t, func() bool { return slices.ContainsFunc(l.senders, hasFailed) }, waitTimeout, requestInterval)
}

// verifyWrites requires that the load has stopped.
func (l *load) verifyWrites(t *testing.T) {
	t.Helper()
	var writeCount, unavailableCount int
	for _, sender := range l.senders {
		for _, verify := range sender.verifications {
			assert.NoError(t, verify(t.Context()))
		}
		writeCount += len(sender.verifications)
		unavailableCount += int(sender.unavailableCount.Load())
	}
	t.Logf("%d acknowledged writes, %d responses with status 503", writeCount, unavailableCount)
}

package challenges

import (
	"context"
	"errors"
	"fmt"
	"log/slog"
	"net/http"
	"slices"
	"sync"
	"time"

	"github.com/redis/go-redis/v9"

	"toposcope/server/internal/apierror"
	"toposcope/server/internal/redisdb"
)

const (
	// Both limits apply to one process.
	maxConnectionCount        = 2000
	maxConnectionCountPerUser = 5

	subscribeTimeout = 5 * time.Second
)

// subscriber is one WebSocket's interest in a challenge.
type subscriber struct {
	challengeID string
	userID      string
	// changes holds at most one signal, so a burst coalesces and a slow client blocks nobody.
	changes chan struct{}
}

// broker passes changes from any process to the subscribers of this one. It holds one Redis
// subscription while it has subscribers.
type broker struct {
	redis              *redisdb.Client
	channelName        string
	maxSubscriberCount int

	mutex        sync.Mutex
	subscribers  []*subscriber
	subscription *redis.PubSub
}

func newBroker(client *redisdb.Client, maxSubscriberCount int) *broker {
	return &broker{redis: client, channelName: client.BuildKey("challenges", "changes"), maxSubscriberCount: maxSubscriberCount}
}

// publishChange only logs a failure: the climb is stored, and each socket also refreshes periodically.
func (b *broker) publishChange(ctx context.Context, challengeID string) {
	if err := b.redis.Publish(ctx, b.channelName, challengeID).Err(); err != nil {
		slog.WarnContext(ctx, "publish leaderboard change", "challenge", challengeID, "error", err)
	}
}

// addSubscriber returns a subscriber that receives every change published after the call.
func (b *broker) addSubscriber(ctx context.Context, challengeID, userID string) (*subscriber, error) {
	b.mutex.Lock()
	defer b.mutex.Unlock()
	if err := b.checkLimits(userID); err != nil {
		return nil, err
	}
	if len(b.subscribers) == 0 {
		b.subscription = b.redis.Subscribe(ctx, b.channelName)
		if _, err := b.subscription.ReceiveTimeout(ctx, subscribeTimeout); err != nil {
			return nil, errors.Join(fmt.Errorf("subscribe to %s: %w", b.channelName, err), b.subscription.Close())
		}
		go b.forwardChanges(b.subscription.Channel())
	}
	added := &subscriber{challengeID: challengeID, userID: userID, changes: make(chan struct{}, 1)}
	b.subscribers = append(b.subscribers, added)
	return added, nil
}

func (b *broker) removeSubscriber(removed *subscriber) {
	b.mutex.Lock()
	defer b.mutex.Unlock()
	b.subscribers = slices.DeleteFunc(b.subscribers, func(existing *subscriber) bool { return existing == removed })
	if len(b.subscribers) == 0 {
		b.subscription.Close()
	}
}

func (b *broker) checkLimits(userID string) error {
	if len(b.subscribers) >= b.maxSubscriberCount {
		return apierror.New(http.StatusServiceUnavailable, "too_many_connections",
			"the server has its maximum of %d live connections", b.maxSubscriberCount)
	}
	ownCount := 0
	for _, existing := range b.subscribers {
		if existing.userID == userID {
			ownCount++
		}
	}
	if ownCount >= maxConnectionCountPerUser {
		return apierror.New(http.StatusTooManyRequests, "too_many_connections",
			"the account has its maximum of %d live connections", maxConnectionCountPerUser)
	}
	return nil
}

func (b *broker) forwardChanges(messages <-chan *redis.Message) {
	for message := range messages {
		b.signalSubscribers(message.Payload)
	}
}

func (b *broker) signalSubscribers(challengeID string) {
	b.mutex.Lock()
	defer b.mutex.Unlock()
	for _, existing := range b.subscribers {
		if existing.challengeID != challengeID {
			continue
		}
		select {
		case existing.changes <- struct{}{}:
		default:
		}
	}
}

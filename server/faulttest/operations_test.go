//go:build faults

package faulttest

import (
	"context"
	"crypto/rand"
	"errors"
	"fmt"
	"math"
	"net/http"
	"slices"
	"strconv"
	"strings"
	"sync"
	"testing"
	"time"

	"github.com/hibiken/asynq"
	"github.com/stretchr/testify/require"
	"gorm.io/gorm"

	"toposcope/server/internal/account"
	"toposcope/server/internal/challenges"
	"toposcope/server/internal/openapi"
	"toposcope/server/internal/peaks"
)

const targetPeakID = "peak-1"

// newClimbOperation writes to PostgreSQL and publishes to Redis.
func (c *cluster) newClimbOperation(t *testing.T) operation {
	challenge, err := challenges.CreateChallenge(t.Context(), c.storage.DB, challenges.Definition{
		Month: time.Now(), Title: "One summit", Peaks: []peaks.Peak{{ID: targetPeakID, Name: "Hochkogel"}},
	})
	require.NoError(t, err)
	submission := openapi.ProgressSubmission{PeakID: targetPeakID, ActivityID: "activity-1", Verified: true, ClimbedAt: &challenge.StartsAt}

	return func(ctx context.Context, api client) (verifyFunc, error) {
		session, err := c.signInNewUser(ctx)
		if err != nil {
			return nil, errFixture
		}
		_, err = api.withAccessToken(session.AccessToken).sendRequest(ctx, http.MethodPost, "/challenges/"+challenge.ID+"/progress", submission)
		return func(ctx context.Context) error {
			leaderboard, err := challenges.GetLeaderboard(ctx, c.storage.DB, challenge.ID, session.User.ID)
			if err == nil && (leaderboard.OwnEntry == nil || leaderboard.OwnEntry.Count != 1) {
				return fmt.Errorf("user %s has the entry %v, expected a count of 1", session.User.ID, leaderboard.OwnEntry)
			}
			return err
		}, err
	}
}

// listChallenges needs no fixture, so it reaches the API while PostgreSQL is down.
func listChallenges(ctx context.Context, api client) (verifyFunc, error) {
	_, err := api.sendRequest(ctx, http.MethodGet, "/challenges", nil)
	return nil, err
}

// newAccountDeletionOperation lists objects in S3, deletes rows in PostgreSQL and adds a task to Redis.
func (c *cluster) newAccountDeletionOperation() operation {
	listScheduledTasks := sync.OnceValues(func() ([]*asynq.TaskInfo, error) {
		inspector := asynq.NewInspectorFromRedisClient(c.storage.Redis.Client)
		return inspector.ListScheduledTasks(c.storage.Redis.Namespace, asynq.PageSize(math.MaxInt32))
	})
	return func(ctx context.Context, api client) (verifyFunc, error) {
		session, err := c.signInNewUser(ctx)
		if err != nil {
			return nil, errFixture
		}
		_, err = api.withAccessToken(session.AccessToken).sendRequest(ctx, http.MethodDelete, "/account", nil)
		return func(ctx context.Context) error {
			tasks, err := listScheduledTasks()
			return errors.Join(err, verifyTaskIsScheduled(tasks, session.User.ID), c.verifyUserIsDeleted(ctx, session.User.ID))
		}, err
	}
}

func (c *cluster) verifyUserIsDeleted(ctx context.Context, userID string) error {
	rowCount, err := gorm.G[account.User](c.storage.DB).Where("id = ?", userID).Count(ctx, "*")
	if rowCount > 0 {
		return fmt.Errorf("deleted user %s exists", userID)
	}
	return err
}

func verifyTaskIsScheduled(tasks []*asynq.TaskInfo, userID string) error {
	isForUser := func(task *asynq.TaskInfo) bool { return string(task.Payload) == strconv.Quote(userID) }
	if !slices.ContainsFunc(tasks, isForUser) {
		return fmt.Errorf("no scheduled task deletes the files of user %s", userID)
	}
	return nil
}

// storePhoto writes to S3 as an import does, and reads the photo through the API.
func (c *cluster) storePhoto(ctx context.Context, api client) (verifyFunc, error) {
	imageID := rand.Text()
	expected := strings.Repeat(imageID, 1000)
	if err := c.storage.Objects.PutObject(ctx, peaks.BuildPhotoKey(imageID), "image/jpeg", strings.NewReader(expected)); err != nil {
		return nil, errFixture
	}
	verify := func(ctx context.Context) error {
		content, err := api.sendRequest(ctx, http.MethodGet, "/photos/"+imageID, nil)
		if err == nil && string(content) != expected {
			return fmt.Errorf("photo %s differs: it has %d bytes, expected %d", imageID, len(content), len(expected))
		}
		return err
	}
	return verify, verify(ctx)
}

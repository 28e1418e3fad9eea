package challenges

import (
	"cmp"
	"context"
	"time"

	"github.com/gin-gonic/gin"
	"gorm.io/gorm"

	"toposcope/server/internal/account"
	"toposcope/server/internal/jobs"
	"toposcope/server/internal/openapi"
	"toposcope/server/internal/redisdb"
)

// Handler serves the challenge operations and the live leaderboard.
type Handler struct {
	db           *gorm.DB
	broker       *broker
	authenticate func(*gin.Context) error
}

// NewHandler returns a handler whose WebSocket checks access tokens with authenticate.
func NewHandler(db *gorm.DB, redis *redisdb.Client, authenticate func(*gin.Context) error) *Handler {
	return &Handler{db: db, broker: newBroker(redis, maxConnectionCount), authenticate: authenticate}
}

// NewCreationJob returns the job that gives a month without a challenge one from the catalogue.
func (h *Handler) NewCreationJob() jobs.Job {
	return jobs.NewPeriodicJob("challenges:create", "*/15 * * * *", func(ctx context.Context) error {
		return CreateMissingChallenge(ctx, h.db, time.Now())
	})
}

// ListChallenges lists the current and past challenges.
func (h *Handler) ListChallenges(ctx context.Context, _ openapi.ListChallengesRequestObject) (openapi.ListChallengesResponseObject, error) {
	started, err := listStartedChallenges(ctx, h.db, time.Now())
	if err != nil {
		return nil, err
	}
	responses, err := buildResponses(ctx, h.db, started...)
	return openapi.ListChallenges200JSONResponse(responses), err
}

// GetCurrentChallenge returns the challenge of the current UTC month.
func (h *Handler) GetCurrentChallenge(ctx context.Context, _ openapi.GetCurrentChallengeRequestObject) (openapi.GetCurrentChallengeResponseObject, error) {
	now := time.Now()
	challenge, err := getStartedChallenge(ctx, h.db, formatMonth(now), now)
	if err != nil {
		return nil, err
	}
	responses, err := buildResponses(ctx, h.db, challenge)
	if err != nil {
		return nil, err
	}
	return openapi.GetCurrentChallenge200JSONResponse(responses[0]), nil
}

// ListChallengeResults lists the user's entry in each challenge.
func (h *Handler) ListChallengeResults(ctx context.Context, _ openapi.ListChallengeResultsRequestObject) (openapi.ListChallengeResultsResponseObject, error) {
	entries, err := listResults(ctx, h.db, account.GetCurrentUser(ctx).ID)
	return openapi.ListChallengeResults200JSONResponse(entries), err
}

// GetLeaderboard returns the leaders and the user's own entry.
func (h *Handler) GetLeaderboard(ctx context.Context, request openapi.GetLeaderboardRequestObject) (openapi.GetLeaderboardResponseObject, error) {
	challenge, err := getStartedChallenge(ctx, h.db, request.ID, time.Now())
	if err != nil {
		return nil, err
	}
	leaderboard, err := GetLeaderboard(ctx, h.db, challenge.ID, account.GetCurrentUser(ctx).ID)
	return openapi.GetLeaderboard200JSONResponse(leaderboard), err
}

// SubmitChallengeProgress counts a climb and notifies the live leaderboards.
func (h *Handler) SubmitChallengeProgress(ctx context.Context, request openapi.SubmitChallengeProgressRequestObject) (openapi.SubmitChallengeProgressResponseObject, error) {
	climb, err := h.validateSubmission(ctx, request.ID, *request.Body)
	if err != nil {
		return nil, err
	}
	isNew, err := RecordClimb(ctx, h.db, climb)
	if err != nil {
		return nil, err
	}
	if isNew {
		h.broker.publishChange(ctx, climb.ChallengeID)
	}
	progress, err := getProgress(ctx, h.db, climb.ChallengeID, climb.UserID)
	return openapi.SubmitChallengeProgress200JSONResponse(progress), err
}

func (h *Handler) validateSubmission(ctx context.Context, challengeID string, submission openapi.ProgressSubmission) (Climb, error) {
	now := time.Now()
	challenge, err := getStartedChallenge(ctx, h.db, challengeID, now)
	if err != nil {
		return Climb{}, err
	}
	if !submission.Verified {
		return Climb{}, newRefusal(openapi.ProgressRefusalClimbUnverified, "verified is false, and only verified climbs count")
	}
	if err := checkClimbTime(challenge, submission.ClimbedAt, now); err != nil {
		return Climb{}, err
	}
	targetID, err := findTargetID(ctx, h.db, challenge.ID, submission.PeakID)
	if err != nil {
		return Climb{}, err
	}
	return Climb{
		ChallengeID: challenge.ID,
		UserID:      account.GetCurrentUser(ctx).ID,
		PeakID:      targetID,
		ActivityID:  submission.ActivityID,
		ClimbedAt:   *cmp.Or(submission.ClimbedAt, &now),
	}, nil
}

package flyover_test

import (
	"net/http"
	"slices"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"toposcope/server/internal/app/apptest"
	"toposcope/server/internal/flyover/flyovertest"
	"toposcope/server/internal/openapi"
)

func TestCreateFlyoverRefusesFreeAndLifetimeUsers(t *testing.T) {
	t.Parallel()
	server := apptest.NewServer(t)

	for _, user := range []apptest.User{server.CreateUser("Ben"), server.CreateUser("Cleo", openapi.PlanIDLifetime)} {
		assert.Equal(t, http.StatusForbidden, postExport(user, "first").Code)
	}
}

func TestCreateFlyoverRefusesOversizedRequests(t *testing.T) {
	t.Parallel()
	user := newFixture(t).user

	for field, enlarge := range map[string]func(*openapi.FlyoverRequest){
		"title":     func(r *openapi.FlyoverRequest) { r.Title = strings.Repeat("a", 121) },
		"durationS": func(r *openapi.FlyoverRequest) { r.Path.DurationS = 31 },
		"line":      func(r *openapi.FlyoverRequest) { r.Path.Line = slices.Repeat(r.Path.Line, 1001) },
		"keyframes": func(r *openapi.FlyoverRequest) { r.Path.Keyframes = slices.Repeat(r.Path.Keyframes, 151) },
	} {
		request := flyovertest.BuildRequest("second")
		enlarge(&request)

		body := apptest.DecodeJSON[openapi.ErrorBody](t, user.Send(http.MethodPost, "/flyover", request), http.StatusBadRequest)

		assert.Contains(t, body.Message, field)
	}
}

func TestCreateFlyoverRefusesAThirdUnfinishedExport(t *testing.T) {
	t.Parallel()
	user := newFixture(t).user
	require.Equal(t, http.StatusAccepted, postExport(user, "second").Code)

	body := apptest.DecodeJSON[openapi.ErrorBody](t, postExport(user, "third"), http.StatusTooManyRequests)

	assert.Equal(t, "too_many_exports", body.Code)
}

func TestCreateFlyoverRefusesThe31stExportOfADay(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	require.NoError(t, f.DB.Exec(`
		INSERT INTO flyovers (user_id, id, status, progress, created_at, expires_at)
		SELECT user_id, number, 'ready', 1, created_at, expires_at FROM flyovers, generate_series(2, 30) AS number`).Error)

	body := apptest.DecodeJSON[openapi.ErrorBody](t, postExport(f.user, "31"), http.StatusTooManyRequests)

	assert.Equal(t, "daily_limit", body.Code)
}

func TestCreateFlyoverReturnsTheExistingExportOfAnID(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.finishExport()

	export := apptest.DecodeJSON[openapi.Flyover](t, postExport(f.user, "first"), http.StatusAccepted)

	assert.Equal(t, openapi.FlyoverStatusReady, export.Status)
}

func TestVideoIsReadableOnlyByItsOwner(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.finishExport()
	const path = "/flyover/first/video"

	assert.Equal(t, "0123456789", f.user.Send(http.MethodGet, path, nil).Body.String())
	assert.Equal(t, http.StatusNotFound, f.CreateUser("Ben", openapi.PlanIDYearly).Send(http.MethodGet, path, nil).Code)
	assert.Equal(t, http.StatusUnauthorized, f.Send(http.MethodGet, path, nil).Code)
}

func TestGetFlyoverVideoServesARange(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.finishExport()

	response := f.getVideoRange("bytes=2-4")

	assert.Equal(t, http.StatusPartialContent, response.Code)
	assert.Equal(t, "bytes 2-4/10", response.Header().Get("Content-Range"))
	assert.Equal(t, "234", response.Body.String())
}

func TestGetFlyoverVideoRefusesARangeBeyondTheEnd(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.finishExport()

	assert.Equal(t, http.StatusRequestedRangeNotSatisfiable, f.getVideoRange("bytes=20-").Code)
}

package flyover_test

import (
	"context"
	"net/http"
	"net/http/httptest"
	"testing"

	"github.com/stretchr/testify/require"

	"toposcope/server/internal/app/apptest"
	"toposcope/server/internal/flyover"
	"toposcope/server/internal/flyover/flyovertest"
	"toposcope/server/internal/flyover/video"
	"toposcope/server/internal/openapi"
)

// fixture is a server on which a subscriber has queued the export "first".
type fixture struct {
	*apptest.Server
	t    *testing.T
	user apptest.User
	key  flyover.Key
}

func newFixture(t *testing.T) fixture {
	server := apptest.NewServer(t)
	user := server.CreateUser("Anna", openapi.PlanIDYearly)
	f := fixture{Server: server, t: t, user: user, key: flyover.Key{UserID: user.ID, ID: "first"}}
	apptest.DecodeJSON[openapi.Flyover](t, postExport(user, "first"), http.StatusAccepted)
	return f
}

func postExport(user apptest.User, id string) *httptest.ResponseRecorder {
	return user.Send(http.MethodPost, "/flyover", flyovertest.BuildRequest(id))
}

func renderDigits(context.Context, openapi.FlyoverRequest, video.ProgressFunc) ([]byte, error) {
	return []byte("0123456789"), nil
}

func (f fixture) runAttempt(render flyover.RenderFunc, isLastAttempt bool) error {
	return flyover.NewWorker(f.DB, f.Objects, render).RenderExport(f.t.Context(), f.key, isLastAttempt)
}

func (f fixture) finishExport() {
	require.NoError(f.t, f.runAttempt(renderDigits, false))
}

func (f fixture) getExport() openapi.Flyover {
	return apptest.DecodeJSON[openapi.Flyover](f.t, f.user.Send(http.MethodGet, "/flyover/first", nil), http.StatusOK)
}

func (f fixture) getVideoRange(byteRange string) *httptest.ResponseRecorder {
	request := f.NewRequest(http.MethodGet, "/flyover/first/video", nil)
	request.Header.Set("Authorization", "Bearer "+f.user.AccessToken)
	request.Header.Set("Range", byteRange)
	return f.Do(request)
}

func (f fixture) hasStoredVideo() bool {
	isStored, err := f.Objects.HasObject(f.t.Context(), f.key.GetObjectKey())
	require.NoError(f.t, err)
	return isStored
}

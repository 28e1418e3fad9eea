package health_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"toposcope/server/internal/app/apptest"
)

func TestGetHealthAnswers204(t *testing.T) {
	assert.Equal(t, http.StatusNoContent, apptest.NewServer(t).Get("/health").Code)
}

// Package health answers the probes of load balancers and process supervisors.
package health

import (
	"context"
	"log/slog"
	"slices"
	"strings"
	"sync"
	"time"

	"toposcope/server/internal/apierror"
	"toposcope/server/internal/openapi"
)

const pingTimeout = 2 * time.Second

// Service is a service without which the process cannot do all of its work.
type Service struct {
	Name string
	Ping func(context.Context) error
}

// Handler implements the health operations.
type Handler struct {
	Services []Service
}

// GetHealth reports that the process is running.
func (*Handler) GetHealth(context.Context, openapi.GetHealthRequestObject) (openapi.GetHealthResponseObject, error) {
	return openapi.GetHealth204Response{}, nil
}

// GetReadiness reports that every service answers.
func (h *Handler) GetReadiness(ctx context.Context, _ openapi.GetReadinessRequestObject) (openapi.GetReadinessResponseObject, error) {
	return openapi.GetReadiness204Response{}, h.checkServices(ctx)
}

// checkServices returns an error with status 503 that names each service that does not answer. The
// causes contain internal addresses, so they go to the log only.
func (h *Handler) checkServices(ctx context.Context) error {
	ctx, cancel := context.WithTimeout(ctx, pingTimeout)
	defer cancel()
	var (
		pings            sync.WaitGroup
		mutex            sync.Mutex
		unavailableNames []string
	)
	for _, service := range h.Services {
		pings.Go(func() {
			if err := service.Ping(ctx); err != nil {
				slog.Warn("service unavailable", "service", service.Name, "error", err)
				mutex.Lock()
				defer mutex.Unlock()
				unavailableNames = append(unavailableNames, service.Name)
			}
		})
	}
	pings.Wait()
	if len(unavailableNames) == 0 {
		return nil
	}
	slices.Sort(unavailableNames)
	return apierror.NewUnavailable("cannot reach %s", strings.Join(unavailableNames, ", "))
}

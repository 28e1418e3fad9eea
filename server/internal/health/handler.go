// Package health answers the probes of load balancers and process supervisors.
package health

import (
	"context"

	"toposcope/server/internal/openapi"
)

// Handler implements the health operations.
type Handler struct{}

// GetHealth reports that the process is running.
func (*Handler) GetHealth(context.Context, openapi.GetHealthRequestObject) (openapi.GetHealthResponseObject, error) {
	return openapi.GetHealth204Response{}, nil
}

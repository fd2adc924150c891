package httpapi

import (
	"context"
	"fmt"
	"time"

	"lullaleaf/server/internal/apperror"
	"lullaleaf/server/internal/httpapi/contract"
)

const healthCheckTimeout = 2 * time.Second

var errUnhealthy = apperror.New(apperror.KindUnavailable, "unavailable",
	"Lullaleaf isn’t available right now. Please try again in a moment.")

// GetHealth reports whether PostgreSQL and Redis answer.
func (h *Handler) GetHealth(
	ctx context.Context, _ contract.GetHealthRequestObject,
) (contract.GetHealthResponseObject, error) {
	ctx, cancel := context.WithTimeout(ctx, healthCheckTimeout)
	defer cancel()
	if err := h.CheckHealth(ctx); err != nil {
		return nil, fmt.Errorf("%w: %w", errUnhealthy, err)
	}
	return contract.GetHealth200Response{}, nil
}

package httpapi

import (
	"fmt"
	"log/slog"
	"net/http"
	"runtime/debug"
	"time"

	"github.com/gin-gonic/gin"
)

// logRequests logs the route pattern and never the URL, which holds signatures and avatars.
func logRequests(logger *slog.Logger) gin.HandlerFunc {
	return func(c *gin.Context) {
		startTime := time.Now()
		c.Next()

		attributes := []slog.Attr{
			slog.String("method", c.Request.Method),
			slog.String("route", c.FullPath()),
			slog.Int("status", c.Writer.Status()),
			slog.Int64("durationMs", time.Since(startTime).Milliseconds()),
		}
		if err := c.Errors.Last(); err != nil {
			attributes = append(attributes, slog.String("error", err.Error()))
		}
		logger.LogAttrs(c.Request.Context(), selectLogLevel(c), "request", attributes...)
	}
}

// selectLogLevel puts successful reads, most of which are polls, below the default level.
func selectLogLevel(c *gin.Context) slog.Level {
	switch status := c.Writer.Status(); {
	case status >= http.StatusInternalServerError:
		return slog.LevelError
	case status < http.StatusBadRequest && c.Request.Method == http.MethodGet:
		return slog.LevelDebug
	default:
		return slog.LevelInfo
	}
}

// recoverPanics passes no writer to Gin, whose own report includes the request's URL.
func recoverPanics() gin.HandlerFunc {
	return gin.CustomRecoveryWithWriter(nil, func(c *gin.Context, value any) {
		writeError(c, fmt.Errorf("panic: %v\n%s", value, debug.Stack()))
	})
}

package httpapi

import (
	"errors"
	"fmt"
	"io/fs"
	"net/http"
	"strings"
	"time"

	"github.com/gin-gonic/gin"

	"lullaleaf/server/internal/media"
)

var mediaCacheControl = fmt.Sprintf("private, immutable, max-age=%.0f", media.URLWindow.Seconds())

// serveMedia answers a signed URL, with support for Range. The signature replaces the session.
func (h *Handler) serveMedia(c *gin.Context) {
	key := strings.TrimPrefix(c.Request.URL.Path, media.PathPrefix)
	if err := h.Signer.VerifyURL(key, c.Request.URL.Query()); err != nil {
		writeError(c, err)
		return
	}
	content, err := h.Media.OpenContent(c.Request.Context(), key)
	if errors.Is(err, fs.ErrNotExist) {
		err = errUnknownPath
	}
	if err != nil {
		writeError(c, err)
		return
	}
	defer content.Close()

	c.Header("Cache-Control", mediaCacheControl)
	c.Header("X-Content-Type-Options", "nosniff")
	http.ServeContent(c.Writer, c.Request, key, time.Time{}, content)
}

package httpapi

import (
	"context"

	"lullaleaf/server/internal/httpapi/contract"
)

// ExportStoryPdf returns the signed URL of a story's PDF.
func (h *Handler) ExportStoryPdf(
	ctx context.Context, request contract.ExportStoryPdfRequestObject,
) (contract.ExportStoryPdfResponseObject, error) {
	fileKey, err := h.PDFExports.ExportStory(ctx, getAccountID(ctx), request.StoryID)
	return contract.ExportStoryPdf200JSONResponse{URL: h.Signer.SignURL(fileKey)}, err
}

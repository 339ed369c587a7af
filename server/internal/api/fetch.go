package api

import (
	"context"
	"net/http"

	"hamzaban.app/server/internal/webpage"
)

const maxConcurrentFetches = 32

func (h *handlers) FetchPage(w http.ResponseWriter, r *http.Request, params FetchPageParams) {
	partNumber := 1
	if params.Part != nil {
		partNumber = *params.Part
	}
	response, err := h.fetchPart(r.Context(), params.URL, partNumber)
	h.writeResult(w, r, response, err)
}

func (h *handlers) fetchPart(ctx context.Context, rawURL string, partNumber int) (FetchResponse, error) {
	if partNumber < 1 {
		return FetchResponse{}, errPartOutOfRange
	}
	article, err := h.ArticleFetcher.FetchArticle(ctx, rawURL)
	if err != nil {
		return FetchResponse{}, err
	}
	parts := webpage.SplitParts(article.Text, maxTextLength)
	if partNumber > len(parts) {
		return FetchResponse{}, errPartOutOfRange
	}
	return FetchResponse{
		Text:      parts[partNumber-1],
		Title:     article.Title,
		Truncated: partNumber < len(parts),
		PartCount: len(parts),
	}, nil
}

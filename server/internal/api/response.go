package api

import (
	"encoding/json"
	"net/http"
)

// writeResult writes err if it is not nil, and otherwise body.
func (h *handlers) writeResult(w http.ResponseWriter, r *http.Request, body any, err error) {
	if err != nil {
		h.writeError(w, r, err)
		return
	}
	writeJSON(w, http.StatusOK, body)
}

func writeJSON(w http.ResponseWriter, status int, body any) {
	w.Header().Set("Content-Type", "application/json; charset=utf-8")
	w.WriteHeader(status)
	_ = json.NewEncoder(w).Encode(body) // A write fails only when the client has disconnected.
}

// convertEmptyToNull returns the value of a nullable string field.
func convertEmptyToNull(value string) *string {
	if value == "" {
		return nil
	}
	return &value
}

// convertNilToEmpty returns the value of a required array field, which must not be encoded as null.
func convertNilToEmpty[T any](values []T) []T {
	if values == nil {
		return []T{}
	}
	return values
}

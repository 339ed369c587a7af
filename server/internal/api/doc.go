// Package api serves the HTTP API that openapi.yaml defines.
package api

//go:generate go tool oapi-codegen -config oapi-codegen.yaml ../../openapi.yaml

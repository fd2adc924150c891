// Package contract holds the types and the strict Gin interface that are generated from openapi.yaml.
package contract

//go:generate go tool oapi-codegen -config oapi-codegen.yaml ../../../openapi.yaml

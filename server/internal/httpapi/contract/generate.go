// Package contract holds the types, the strict Gin interface and the client that are generated from
// openapi.yaml.
package contract

//go:generate go tool oapi-codegen -config oapi-codegen.yaml ../../../openapi.yaml

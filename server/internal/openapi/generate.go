// Package openapi holds the types and the strict Gin interface generated from api/openapi.yaml.
package openapi

//go:generate go tool oapi-codegen -config oapi-codegen.yaml ../../api/openapi.yaml

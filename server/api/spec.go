// Package api embeds the OpenAPI document, which is the contract between the server and the app.
package api

import _ "embed"

// Document is the content of openapi.yaml.
//
//go:embed openapi.yaml
var Document []byte

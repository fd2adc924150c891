// Package migrations embeds the goose SQL migrations.
package migrations

import "embed"

// Files holds the migrations at its root.
//
//go:embed *.sql
var Files embed.FS

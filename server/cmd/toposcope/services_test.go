package main

import (
	"io"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"toposcope/server/internal/config"
)

func TestServeNamesEachMissingSecret(t *testing.T) {
	names := []string{"JWT_SECRET", "S3_SECRET_ACCESS_KEY", "SMTP_FROM", "SMTP_HOST"}
	for _, name := range names {
		t.Setenv(name, "")
	}
	command := newRootCommand()
	command.SetArgs([]string{"serve"})
	command.SetErr(io.Discard)

	err := command.ExecuteContext(t.Context())

	for _, name := range names {
		assert.ErrorContains(t, err, name)
	}
}

func TestProductionHasNoReceiptVerifierByDefault(t *testing.T) {
	smtp := config.SMTP{Host: "127.0.0.1", Port: 587, Encryption: "starttls", From: "codes@example.org"}

	dependencies, err := newExternalServices(config.Production{SMTP: smtp})

	require.NoError(t, err)
	assert.Empty(t, dependencies.ReceiptVerifiers)
}

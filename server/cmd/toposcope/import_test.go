package main

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"toposcope/server/internal/sourcefile/sourcefiletest"
)

func TestEveryImportNamesMissingFile(t *testing.T) {
	for _, kind := range newImportCommand().Commands() {
		_, err := runCommand(t, "import", kind.Name(), "missing.dat")

		assert.EqualError(t, err, "missing.dat: no such file or directory", kind.Name())
	}
}

func TestEveryImportRefusesEmptyFileBeforeReadingOthers(t *testing.T) {
	firstPath, emptyPath := sourcefiletest.WriteFile(t, "first.dat", "content"), sourcefiletest.WriteFile(t, "empty.dat")
	for _, kind := range newImportCommand().Commands() {
		_, err := runCommand(t, "import", kind.Name(), firstPath, emptyPath)

		assert.EqualError(t, err, emptyPath+": file is empty", kind.Name())
	}
}

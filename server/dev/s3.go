package main

import (
	"fmt"
	"net/http/httptest"
	"path/filepath"

	"github.com/johannesboyne/gofakes3"
	"github.com/johannesboyne/gofakes3/backend/s3afero"
)

// startS3Server serves an S3 endpoint on a free loopback port, with its objects under dataDirectory.
func startS3Server(dataDirectory string) (*httptest.Server, error) {
	files, err := s3afero.FsPath(filepath.Join(dataDirectory, "s3"), s3afero.FsPathCreateAll)
	if err != nil {
		return nil, fmt.Errorf("open DEV_DATA_DIRECTORY %q: %w", dataDirectory, err)
	}
	backend, err := s3afero.MultiBucket(files)
	if err != nil {
		return nil, fmt.Errorf("open S3 objects in %q: %w", dataDirectory, err)
	}
	return httptest.NewServer(gofakes3.New(backend).Server()), nil
}

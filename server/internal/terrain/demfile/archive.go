package demfile

import (
	"archive/zip"
	"fmt"
	"io"
	"path"
	"path/filepath"
	"slices"
	"strings"

	"toposcope/server/internal/sourcefile"
)

var archivedRasterExtensions = []string{".hgt", ".tif", ".tiff", ".asc", ".bil", ".img", ".dem", ".dt1", ".dt2"}

// listRasterPaths returns the paths under which GDAL reads the rasters in a file.
func listRasterPaths(filePath string) ([]string, error) {
	filePath, err := sourcefile.ResolvePath(filePath)
	if err != nil {
		return nil, err
	}
	switch strings.ToLower(filepath.Ext(filePath)) {
	case ".zip":
		return listArchivedRasterPaths(filePath)
	case ".gz":
		return []string{"/vsigzip/" + filePath}, nil
	default:
		return []string{filePath}, nil
	}
}

func listArchivedRasterPaths(archivePath string) ([]string, error) {
	archive, err := zip.OpenReader(archivePath)
	if err != nil {
		return nil, err
	}
	defer archive.Close()
	var rasterPaths []string
	for _, entry := range archive.File {
		isHidden := strings.HasPrefix(path.Base(entry.Name), ".")
		if isHidden || !slices.Contains(archivedRasterExtensions, strings.ToLower(path.Ext(entry.Name))) {
			continue
		}
		if err := verifyChecksum(entry); err != nil {
			return nil, fmt.Errorf("archive entry %s is corrupt: %w", entry.Name, err)
		}
		rasterPaths = append(rasterPaths, "/vsizip/"+archivePath+"/"+entry.Name)
	}
	if len(rasterPaths) == 0 {
		return nil, fmt.Errorf("the archive has no entry ending in %s", strings.Join(archivedRasterExtensions, ", "))
	}
	return rasterPaths, nil
}

// verifyChecksum exists because GDAL seeks in an entry, and then does not compare its CRC.
func verifyChecksum(entry *zip.File) error {
	content, err := entry.Open()
	if err != nil {
		return err
	}
	defer content.Close()
	_, err = io.Copy(io.Discard, content)
	return err
}

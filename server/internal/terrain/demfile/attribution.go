package demfile

import (
	"path/filepath"
	"regexp"
	"slices"
	"strings"
)

// publicModels matches the file names under which the publishers distribute their models.
var publicModels = []struct {
	fileName    *regexp.Regexp
	attribution string
}{
	{regexp.MustCompile(`(?i)aw3d30|alpsmlc30`), "AW3D30 © JAXA"},
	{regexp.MustCompile(`(?i)copernicus_dsm`), "Copernicus DEM © DLR, Airbus"},
	{regexp.MustCompile(`(?i)srtm|nasadem`), "NASA SRTM"},
}

// findAttribution returns the credits of the public models among paths, or an empty string.
func findAttribution(paths []string) string {
	var attributions []string
	for _, model := range publicModels {
		isModelFile := func(path string) bool { return model.fileName.MatchString(filepath.Base(path)) }
		if slices.ContainsFunc(paths, isModelFile) {
			attributions = append(attributions, model.attribution)
		}
	}
	return strings.Join(attributions, " · ")
}

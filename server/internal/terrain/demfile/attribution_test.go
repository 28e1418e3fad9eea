package demfile

import (
	"testing"

	"github.com/stretchr/testify/assert"
)

func TestFindAttributionCreditsEachPublicModelOnce(t *testing.T) {
	paths := []string{"N46E008.SRTMGL3.hgt.zip", "N46E009.SRTMGL3.hgt.zip", "ALPSMLC30_N047E011_DSM.tif"}

	assert.Equal(t, "AW3D30 © JAXA · NASA SRTM", findAttribution(paths))
}

func TestFindAttributionIgnoresDirectoryNames(t *testing.T) {
	assert.Empty(t, findAttribution([]string{"srtm/lidar.tif"}))
}

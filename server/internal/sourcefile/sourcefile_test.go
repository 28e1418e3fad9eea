package sourcefile_test

import (
	"archive/tar"
	"archive/zip"
	"compress/gzip"
	"io"
	"strings"
	"testing"
	"testing/fstest"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"toposcope/server/internal/sourcefile"
	"toposcope/server/internal/sourcefile/sourcefiletest"
)

// bzip2Content is "Habicht". The standard library has no bzip2 encoder.
const bzip2Content = "BZh91AY\x26SY\xe4\x27\x0c\xfd\x00\x00\x00\x05\x80\x00\x408\x60\x04\x00\x20\x00\x22\x0d3B\x18\x03\x91\x21E\xdc\x91N\x14\x249\x09\xc3\x3f\x40"

var archiveFiles = fstest.MapFS{
	"AT.txt": {Data: []byte("Habicht")}, "readme.txt": {Data: []byte("Terms")}, "._AT.txt": {Data: []byte("Metadata")}, "AT.pdf": {Data: []byte("Map")},
}

func readLines(t *testing.T, name, content string) (lines []string, err error) {
	t.Helper()
	scanner := sourcefile.Scanner{MemberExtensions: []string{".txt"}, Output: io.Discard, Read: func(_ string, content io.Reader) error {
		return sourcefile.ScanLines(t.Context(), content, func(line []byte) error {
			lines = append(lines, string(line))
			return nil
		})
	}}
	err = scanner.ScanFiles(sourcefiletest.WriteFile(t, name, content))
	return lines, err
}

func buildZIP(t *testing.T) string {
	t.Helper()
	var content strings.Builder
	archive := zip.NewWriter(&content)
	require.NoError(t, archive.AddFS(archiveFiles))
	require.NoError(t, archive.Close())
	return content.String()
}

func buildCompressedTar(t *testing.T) string {
	t.Helper()
	var content strings.Builder
	compressor := gzip.NewWriter(&content)
	archive := tar.NewWriter(compressor)
	require.NoError(t, archive.AddFS(archiveFiles))
	require.NoError(t, archive.Close())
	require.NoError(t, compressor.Close())
	return content.String()
}

func TestScanFilesReadsEveryPublishedForm(t *testing.T) {
	for name, content := range map[string]string{
		"AT.txt": "\ufeffHabicht\r\n\r\n", "AT.txt.bz2": bzip2Content, "AT.ZIP": buildZIP(t), "AT.tar.gz": buildCompressedTar(t),
	} {
		lines, err := readLines(t, name, content)

		require.NoError(t, err)
		assert.Equal(t, []string{"Habicht"}, lines, name)
	}
}

func TestScanFilesFailsOnATruncatedDownload(t *testing.T) {
	_, err := readLines(t, "AT.txt.bz2", bzip2Content[:30])

	assert.ErrorContains(t, err, "AT.txt.bz2: line 1: unexpected EOF")
}

func TestScanFilesFailsOnWrongChecksumOfCompressedTar(t *testing.T) {
	content := []byte(buildCompressedTar(t))
	content[len(content)-8] ^= 0xff // The gzip trailer starts with the CRC-32.

	_, err := readLines(t, "AT.tar.gz", string(content))

	assert.ErrorContains(t, err, "AT.tar.gz: gzip: invalid checksum")
}

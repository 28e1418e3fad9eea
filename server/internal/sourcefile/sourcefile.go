// Package sourcefile streams data files in the form in which they are published: plain, compressed
// with gzip or bzip2, or in a ZIP or tar archive. The file extension selects the format.
package sourcefile

import (
	"archive/tar"
	"archive/zip"
	"compress/bzip2"
	"errors"
	"fmt"
	"io"
	"os"
	"path/filepath"
	"slices"
	"strings"

	"github.com/klauspost/pgzip"

	"toposcope/server/internal/progress"
)

// ReadFunc consumes one uncompressed file. name is in lower case, without the compression's extension.
type ReadFunc func(name string, content io.Reader) error

// Scanner reads the files of one format.
type Scanner struct {
	// MemberExtensions lists the extensions of the archive members to read, such as ".txt".
	MemberExtensions []string
	// Output receives progress.
	Output io.Writer
	Read   ReadFunc
}

// ScanFiles calls Read for each file or archive member. It stops at the first error and prefixes it
// with the path and the member's name.
func (s Scanner) ScanFiles(paths ...string) error {
	for _, path := range paths {
		if err := s.scanFile(path); err != nil {
			return fmt.Errorf("%s: %w", path, err)
		}
	}
	return nil
}

func (s Scanner) scanFile(path string) error {
	file, err := os.Open(path)
	if err != nil {
		return errors.Unwrap(err)
	}
	defer file.Close()
	info, err := file.Stat()
	if err != nil {
		return err
	}
	content := progressReader{file, progress.Start(s.Output, "Reading "+info.Name(), int(info.Size()))}
	if name := strings.ToLower(info.Name()); filepath.Ext(name) == ".zip" {
		err = s.scanZIP(content, info.Size())
	} else {
		err = s.scanStream(name, content)
	}
	if err == nil {
		content.task.Finish()
	}
	return err
}

func (s Scanner) scanStream(name string, content io.Reader) error {
	extension := filepath.Ext(name)
	switch extension {
	case ".gz":
		// pgzip decompresses ahead of the parser, on another processor.
		decompressed, err := pgzip.NewReader(content)
		if err != nil {
			return fmt.Errorf("read gzip header: %w", err)
		}
		defer decompressed.Close()
		return s.scanDecompressed(strings.TrimSuffix(name, extension), decompressed)
	case ".bz2":
		return s.scanDecompressed(strings.TrimSuffix(name, extension), bzip2.NewReader(content))
	case ".tar":
		return s.scanTar(tar.NewReader(content))
	default:
		return s.Read(name, content)
	}
}

func (s Scanner) scanDecompressed(name string, content io.Reader) error {
	if err := s.scanStream(name, content); err != nil {
		return err
	}
	return verifyChecksum(content)
}

// verifyChecksum reads what a parser has left, because a decompressor compares its checksum at the end.
func verifyChecksum(content io.Reader) error {
	_, err := io.Copy(io.Discard, content)
	return err
}

func (s Scanner) scanZIP(content io.ReaderAt, sizeBytes int64) error {
	archive, err := zip.NewReader(content, sizeBytes)
	if err != nil {
		return err
	}
	for _, file := range archive.File {
		member, err := file.Open()
		if err != nil {
			return fmt.Errorf("%s: %w", file.Name, err)
		}
		if err := errors.Join(s.readMember(file.Name, member), member.Close()); err != nil {
			return err
		}
	}
	return nil
}

func (s Scanner) scanTar(archive *tar.Reader) error {
	for {
		header, err := archive.Next()
		if errors.Is(err, io.EOF) {
			return nil
		}
		if err != nil {
			return err
		}
		if err := s.readMember(header.Name, archive); err != nil {
			return err
		}
	}
}

// readMember skips documentation, and the hidden files that macOS adds to an archive.
func (s Scanner) readMember(path string, content io.Reader) error {
	name := strings.ToLower(filepath.Base(path))
	if !slices.Contains(s.MemberExtensions, filepath.Ext(name)) || strings.HasPrefix(name, ".") || name == "readme.txt" {
		return nil
	}
	if err := s.scanDecompressed(name, content); err != nil {
		return fmt.Errorf("%s: %w", path, err)
	}
	return nil
}

// progressReader reports the bytes read from file.
type progressReader struct {
	file *os.File
	task progress.Task
}

func (r progressReader) Read(buffer []byte) (int, error) {
	byteCount, err := r.file.Read(buffer)
	r.task.Add(byteCount)
	return byteCount, err
}

func (r progressReader) ReadAt(buffer []byte, offset int64) (int, error) {
	byteCount, err := r.file.ReadAt(buffer, offset)
	r.task.Add(byteCount)
	return byteCount, err
}

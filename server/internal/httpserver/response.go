package httpserver

import (
	"bytes"
	"compress/gzip"
	"context"
	"crypto/sha256"
	"encoding/hex"
	"errors"
	"net/http"
	"strconv"
	"strings"
	"sync"

	"github.com/gin-gonic/gin"

	"toposcope/server/internal/memorycache"
)

const (
	minCompressedBodyBytes  = 1024
	maxCompressedCacheBytes = 64 << 20
	entityTagBytes          = 16
)

// isCompressible lists the content types that are buffered. Other types, such as video, stream.
var isCompressible = map[string]bool{
	"application/json":                       true,
	"application/vnd.mapbox-vector-tile":     true,
	"application/vnd.toposcope.routing-tile": true,
	"image/webp":                             false,
	"image/jpeg":                             false,
	"image/png":                              false,
}

// gzipWriters exists because a new writer allocates 800 kB, which takes longer than most bodies.
var gzipWriters = sync.Pool{New: func() any { return gzip.NewWriter(nil) }}

type digest = [sha256.Size]byte

// responseEncoder gives successful GET responses an ETag, answers a matching If-None-Match with
// 304, and compresses. It keeps compressed bodies by digest, so a cached tile is compressed once.
type responseEncoder struct {
	compressedBodies *memorycache.Cache[digest, []byte]
}

func newResponseEncoder() gin.HandlerFunc {
	getSizeBytes := func(body []byte) int { return cap(body) }
	return responseEncoder{memorycache.New[digest](maxCompressedCacheBytes, getSizeBytes)}.handleRequest
}

func (e responseEncoder) handleRequest(c *gin.Context) {
	if c.Request.Method != http.MethodGet {
		return
	}
	body := captureBody(c)
	if len(body) == 0 {
		return
	}
	bodyDigest := sha256.Sum256(body)
	entityTag := strconv.Quote(hex.EncodeToString(bodyDigest[:entityTagBytes]))
	header := c.Writer.Header()
	// The tag is weak because the compressed and the plain body share it.
	header.Set("ETag", "W/"+entityTag)
	header.Add("Vary", "Accept-Encoding")
	if header.Get("Cache-Control") == "" {
		header.Set("Cache-Control", "no-cache")
	}
	if strings.Contains(c.GetHeader("If-None-Match"), entityTag) {
		c.Status(http.StatusNotModified)
		return
	}
	acceptsGzip := strings.Contains(c.GetHeader("Accept-Encoding"), "gzip")
	if acceptsGzip && isCompressible[header.Get("Content-Type")] && len(body) >= minCompressedBodyBytes {
		compressed, err := e.compressBody(c, bodyDigest, body)
		if err != nil {
			AbortWithError(c, err)
			return
		}
		body = compressed
		header.Set("Content-Encoding", "gzip")
	}
	header.Set("Content-Length", strconv.Itoa(len(body)))
	if _, err := c.Writer.Write(body); err != nil {
		_ = c.Error(err)
	}
}

func (e responseEncoder) compressBody(ctx context.Context, bodyDigest digest, body []byte) ([]byte, error) {
	return e.compressedBodies.GetOrLoad(ctx, bodyDigest, func(context.Context, digest) ([]byte, error) {
		var compressed bytes.Buffer
		writer := gzipWriters.Get().(*gzip.Writer)
		defer gzipWriters.Put(writer)
		writer.Reset(&compressed)
		_, err := writer.Write(body)
		err = errors.Join(err, writer.Close())
		return compressed.Bytes(), err
	})
}

// captureBody runs the handler. It returns the body if it was buffered, and nothing if it was sent.
func captureBody(c *gin.Context) []byte {
	writer := &bufferingWriter{ResponseWriter: c.Writer}
	c.Writer = writer
	defer func() { c.Writer = writer.ResponseWriter }()
	c.Next()
	if writer.Written() {
		return nil
	}
	return writer.body.Bytes()
}

type bufferingWriter struct {
	gin.ResponseWriter
	body bytes.Buffer
}

func (w *bufferingWriter) Write(data []byte) (int, error) {
	if _, isBuffered := isCompressible[w.Header().Get("Content-Type")]; isBuffered && w.Status() == http.StatusOK {
		return w.body.Write(data)
	}
	return w.ResponseWriter.Write(data)
}

func (w *bufferingWriter) WriteString(text string) (int, error) {
	return w.Write([]byte(text))
}

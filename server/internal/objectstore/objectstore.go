// Package objectstore keeps files in a bucket of an S3-compatible store.
package objectstore

import (
	"context"
	"errors"
	"fmt"
	"io"
	"net/http"
	"time"

	"github.com/aws/aws-sdk-go-v2/aws"
	"github.com/aws/aws-sdk-go-v2/aws/ratelimit"
	"github.com/aws/aws-sdk-go-v2/aws/retry"
	awshttp "github.com/aws/aws-sdk-go-v2/aws/transport/http"
	"github.com/aws/aws-sdk-go-v2/credentials"
	"github.com/aws/aws-sdk-go-v2/service/s3"
	"github.com/aws/aws-sdk-go-v2/service/s3/types"

	"toposcope/server/internal/config"
)

const (
	// With the SDK's default backoff, reporting an outage takes up to 6 s.
	maxRetryBackoff       = 250 * time.Millisecond
	responseHeaderTimeout = 30 * time.Second
)

// ErrNotFound reports that no object has the key.
var ErrNotFound = errors.New("object not found")

// Store reads and writes the objects of one bucket.
type Store struct {
	client *s3.Client
	bucket *string
}

// Object is an open object. The caller closes Body.
type Object struct {
	Body        io.ReadCloser
	SizeBytes   int64
	ContentType string
}

// Open connects to the store and creates the bucket if it does not exist.
func Open(ctx context.Context, settings config.S3) (*Store, error) {
	client := s3.New(s3.Options{
		BaseEndpoint: &settings.Endpoint,
		Region:       settings.Region,
		Credentials:  credentials.NewStaticCredentialsProvider(settings.AccessKeyID, settings.SecretAccessKey, ""),
		UsePathStyle: true,
		Retryer: retry.NewStandard(func(options *retry.StandardOptions) {
			options.MaxBackoff = maxRetryBackoff
			// An exhausted retry quota would replace the cause in the error.
			options.RateLimiter = ratelimit.None
		}),
		HTTPClient: awshttp.NewBuildableClient().WithTransportOptions(func(transport *http.Transport) {
			transport.ResponseHeaderTimeout = responseHeaderTimeout
		}),
		// Not every S3-compatible server implements the optional checksums.
		RequestChecksumCalculation: aws.RequestChecksumCalculationWhenRequired,
		ResponseChecksumValidation: aws.ResponseChecksumValidationWhenRequired,
	})
	_, err := client.HeadBucket(ctx, &s3.HeadBucketInput{Bucket: &settings.Bucket})
	if _, isMissing := errors.AsType[*types.NotFound](err); isMissing {
		_, err = client.CreateBucket(ctx, &s3.CreateBucketInput{Bucket: &settings.Bucket})
	}
	// Another process that starts at the same time can create the bucket first.
	if _, isOwned := errors.AsType[*types.BucketAlreadyOwnedByYou](err); err != nil && !isOwned {
		return nil, fmt.Errorf("cannot use S3 bucket %q at %s (%w): check S3_ENDPOINT and the other S3_ settings",
			settings.Bucket, settings.Endpoint, err)
	}
	return &Store{client: client, bucket: &settings.Bucket}, nil
}

// Ping returns an error unless the store answers and has the bucket.
func (s *Store) Ping(ctx context.Context) error {
	_, err := s.client.HeadBucket(ctx, &s3.HeadBucketInput{Bucket: s.bucket})
	return err
}

// PutObject creates or replaces the object at key.
func (s *Store) PutObject(ctx context.Context, key, contentType string, body io.ReadSeeker) error {
	input := &s3.PutObjectInput{Bucket: s.bucket, Key: &key, ContentType: &contentType, Body: body}
	if _, err := s.client.PutObject(ctx, input); err != nil {
		return fmt.Errorf("put object %q: %w", key, err)
	}
	return nil
}

// HasObject reports whether an object exists at key.
func (s *Store) HasObject(ctx context.Context, key string) (bool, error) {
	_, err := s.client.HeadObject(ctx, &s3.HeadObjectInput{Bucket: s.bucket, Key: &key})
	if _, isMissing := errors.AsType[*types.NotFound](err); isMissing {
		return false, nil
	}
	if err != nil {
		return false, fmt.Errorf("find object %q: %w", key, err)
	}
	return true, nil
}

// OpenObject opens the object at key for streaming. The error wraps ErrNotFound when there is none.
func (s *Store) OpenObject(ctx context.Context, key string) (Object, error) {
	output, err := s.client.GetObject(ctx, &s3.GetObjectInput{Bucket: s.bucket, Key: &key})
	if _, isMissing := errors.AsType[*types.NoSuchKey](err); isMissing {
		err = ErrNotFound
	}
	if err != nil {
		return Object{}, fmt.Errorf("get object %q: %w", key, err)
	}
	return Object{
		Body:        output.Body,
		SizeBytes:   aws.ToInt64(output.ContentLength),
		ContentType: aws.ToString(output.ContentType),
	}, nil
}

// ReadObject returns the content of the object at key. The error wraps ErrNotFound when there is none.
func (s *Store) ReadObject(ctx context.Context, key string) ([]byte, error) {
	object, err := s.OpenObject(ctx, key)
	if err != nil {
		return nil, err
	}
	defer object.Body.Close()
	content, err := io.ReadAll(object.Body)
	if err != nil {
		return nil, fmt.Errorf("read object %q: %w", key, err)
	}
	return content, nil
}

// DeleteObject removes the object at key. A missing object is not an error.
func (s *Store) DeleteObject(ctx context.Context, key string) error {
	if _, err := s.client.DeleteObject(ctx, &s3.DeleteObjectInput{Bucket: s.bucket, Key: &key}); err != nil {
		return fmt.Errorf("delete object %q: %w", key, err)
	}
	return nil
}

package objectstore

import (
	"context"
	"fmt"

	"github.com/aws/aws-sdk-go-v2/aws"
	"github.com/aws/aws-sdk-go-v2/service/s3"
)

// GetObjectSizeBytes returns the size of the object at key without reading it.
func (s *Store) GetObjectSizeBytes(ctx context.Context, key string) (int64, error) {
	output, err := s.client.HeadObject(ctx, &s3.HeadObjectInput{Bucket: s.bucket, Key: &key})
	if err != nil {
		return 0, fmt.Errorf("get size of object %q: %w", key, err)
	}
	return aws.ToInt64(output.ContentLength), nil
}

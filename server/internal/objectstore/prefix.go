package objectstore

import (
	"context"
	"fmt"

	"github.com/aws/aws-sdk-go-v2/aws"
	"github.com/aws/aws-sdk-go-v2/service/s3"
)

// DeleteObjectsWithPrefix removes every object whose key starts with prefix.
func (s *Store) DeleteObjectsWithPrefix(ctx context.Context, prefix string) error {
	pages := s3.NewListObjectsV2Paginator(s.client, &s3.ListObjectsV2Input{Bucket: s.bucket, Prefix: &prefix})
	for pages.HasMorePages() {
		page, err := pages.NextPage(ctx)
		if err != nil {
			return fmt.Errorf("list objects with prefix %q: %w", prefix, err)
		}
		for _, object := range page.Contents {
			if err := s.DeleteObject(ctx, aws.ToString(object.Key)); err != nil {
				return err
			}
		}
	}
	return nil
}

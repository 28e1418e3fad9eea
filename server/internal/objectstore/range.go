package objectstore

import (
	"context"
	"errors"
	"fmt"
	"net/http"

	"github.com/aws/aws-sdk-go-v2/aws"
	awshttp "github.com/aws/aws-sdk-go-v2/aws/transport/http"
	"github.com/aws/aws-sdk-go-v2/service/s3"
)

// ErrInvalidRange reports a range that lies outside the object.
var ErrInvalidRange = errors.New("range not satisfiable")

// OpenObjectRange opens the part of an object that an HTTP Range header selects, and also returns
// the Content-Range header that describes it.
func (s *Store) OpenObjectRange(ctx context.Context, key, byteRange string) (Object, string, error) {
	output, err := s.client.GetObject(ctx, &s3.GetObjectInput{Bucket: s.bucket, Key: &key, Range: &byteRange})
	if response, isResponse := errors.AsType[*awshttp.ResponseError](err); isResponse &&
		response.HTTPStatusCode() == http.StatusRequestedRangeNotSatisfiable {
		err = ErrInvalidRange
	}
	if err != nil {
		return Object{}, "", fmt.Errorf("get %s of object %q: %w", byteRange, key, err)
	}
	object := Object{Body: output.Body, SizeBytes: aws.ToInt64(output.ContentLength), ContentType: aws.ToString(output.ContentType)}
	return object, aws.ToString(output.ContentRange), nil
}

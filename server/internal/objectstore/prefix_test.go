package objectstore_test

import (
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"toposcope/server/internal/objectstore/objectstoretest"
)

func TestDeleteObjectsWithPrefixKeepsOtherKeys(t *testing.T) {
	store := objectstoretest.Open(t)
	isKept := map[string]bool{"users/1/a.txt": false, "users/1/videos/b.txt": false, "users/10/a.txt": true}
	for key := range isKept {
		require.NoError(t, store.PutObject(t.Context(), key, "text/plain", strings.NewReader("content")))
	}

	require.NoError(t, store.DeleteObjectsWithPrefix(t.Context(), "users/1/"))

	for key, expected := range isKept {
		isStored, err := store.HasObject(t.Context(), key)
		require.NoError(t, err)
		assert.Equal(t, expected, isStored, key)
	}
}

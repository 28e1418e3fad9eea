package objectstore_test

import (
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"toposcope/server/internal/objectstore"
	"toposcope/server/internal/objectstore/objectstoretest"
)

func openStoreWithObject(t *testing.T) *objectstore.Store {
	store := objectstoretest.Open(t)
	require.NoError(t, store.PutObject(t.Context(), "notes/a.txt", "text/plain", strings.NewReader("content")))
	return store
}

func TestReadObjectReturnsTheStoredContent(t *testing.T) {
	content, err := openStoreWithObject(t).ReadObject(t.Context(), "notes/a.txt")

	require.NoError(t, err)
	assert.Equal(t, "content", string(content))
}

func TestReadObjectReturnsErrNotFoundAfterDeleteObject(t *testing.T) {
	store := openStoreWithObject(t)
	require.NoError(t, store.DeleteObject(t.Context(), "notes/a.txt"))

	_, err := store.ReadObject(t.Context(), "notes/a.txt")

	assert.ErrorIs(t, err, objectstore.ErrNotFound)
}

func TestHasObjectIsTrueOnlyForAStoredKey(t *testing.T) {
	store := openStoreWithObject(t)

	for key, expected := range map[string]bool{"notes/a.txt": true, "notes/b.txt": false} {
		isStored, err := store.HasObject(t.Context(), key)

		require.NoError(t, err)
		assert.Equal(t, expected, isStored, key)
	}
}

//go:build reference

package articles_test

import (
	"io"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"toposcope/server/internal/app/apptest"
	"toposcope/server/internal/articles"
	"toposcope/server/internal/osm"
	"toposcope/server/internal/osm/osmtest"
	"toposcope/server/internal/referencetest"
)

func TestReferenceArticleGivesItsLeadAsPlainText(t *testing.T) {
	server := apptest.NewServer(t)
	tags := osm.Tags{"natural": "peak", "name": "Roman-Kosh", "wikipedia": "en:Crimean Mountains"}
	osmtest.Import(t, server.DB, osmtest.NewNode(1, 44.61, 34.24, tags))

	result, err := articles.ImportFiles(t.Context(), server.DB, referencetest.FindFiles(t, "samples/wikipedia-*"), io.Discard)

	require.NoError(t, err)
	require.Equal(t, articles.Result{ArticleCount: 1, ExtractCount: 1}, result)
	extract := *getPeak(t, server, "osm-node-1").ArticleExtract
	t.Log(extract)
	assert.Regexp(t, `^The Crimean Mountains \(Crimean Tatar: Qırım dağları; [^<{[]+\.$`, extract)
}

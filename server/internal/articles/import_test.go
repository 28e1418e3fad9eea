package articles_test

import (
	"fmt"
	"io"
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"toposcope/server/internal/app/apptest"
	"toposcope/server/internal/articles"
	"toposcope/server/internal/openapi"
	"toposcope/server/internal/osm"
	"toposcope/server/internal/osm/osmtest"
	"toposcope/server/internal/sourcefile/sourcefiletest"
	"toposcope/server/internal/wikidata"
)

func getPeak(t *testing.T, server *apptest.Server, peakID string) openapi.Peak {
	t.Helper()
	return apptest.DecodeJSON[openapi.Peak](t, server.Get("/peaks/"+peakID), http.StatusOK)
}

func buildDocument(title, leadHTML string) string {
	return `<link rel="dc:isVersionOf" href="//de.wikipedia.org/wiki/` + title + `"/>` +
		`<section data-mw-section-id="0">` + leadHTML + `</section><section data-mw-section-id="1"><p>History</p></section>`
}

func TestImportFiles(t *testing.T) {
	server := apptest.NewServer(t)
	osmtest.Import(t, server.DB,
		osmtest.NewNode(1, 47.1, 11, osm.Tags{"natural": "peak", "name": "Mönch", "wikipedia": "de:Mönch (Berg)"}),
		osmtest.NewNode(2, 47.2, 11, osm.Tags{"natural": "peak", "name": "Eiger", "wikidata": "Q2"}),
		osmtest.NewPeak(3, "Serles", 47.3, 11, 2717),
		osmtest.NewPeak(4, "Habicht", 47.4, 11, 3277),
	)
	importFile := func(name string, lines ...string) error {
		_, err := articles.ImportFiles(t.Context(), server.DB, []string{sourcefiletest.WriteFile(t, name, lines...)}, io.Discard)
		return err
	}

	t.Run("credits the article that the wikipedia tag names", func(t *testing.T) {
		require.NoError(t, importFile("page.html", buildDocument("M%C3%B6nch_(Berg)", "<p>Text.</p>")))

		assert.Equal(t, &openapi.ArticleSource{
			Name: "Wikipedia", URL: new("https://de.wikipedia.org/wiki/M%C3%B6nch_(Berg)"), License: "CC BY-SA 4.0",
		}, getPeak(t, server, "osm-node-1").ArticleSource)
	})
	t.Run("extracts only the prose of the lead section", func(t *testing.T) {
		require.NoError(t, importFile("page.html", buildDocument("Mönch_(Berg)", `<p></p><table><tr><td><p>4110 m</p></table>
			<p>A <b>peak</b>.<sup class="mw-ref">[1]</sup><style>p{}</style><span style="display: none">Key</span></p><p>Icy.</p>`)))

		assert.Equal(t, new("A peak.\n\nIcy."), getPeak(t, server, "osm-node-1").ArticleExtract)
	})
	t.Run("matches a dump's article by its Wikidata item", func(t *testing.T) {
		require.NoError(t, importFile("dewiki_0.ndjson", fmt.Sprintf(
			`{"url":"https://de.wikipedia.org/wiki/Eiger","main_entity":{"identifier":"Q2"},"article_body":{"html":%q}}`,
			buildDocument("Eiger", "<p>From the dump.</p>"))))

		assert.Equal(t, new("From the dump."), getPeak(t, server, "osm-node-2").ArticleExtract)
	})
	t.Run("matches a document by the sitelink of an imported item", func(t *testing.T) {
		path := sourcefiletest.WriteFile(t, "Q2.json", `{"id":"Q2","claims":{"P2660":[{}]},"sitelinks":{"dewiki":{"title":"Eiger"}}}`)
		_, err := wikidata.ImportFiles(t.Context(), server.DB, []string{path}, io.Discard)
		require.NoError(t, err)

		require.NoError(t, importFile("page.html", buildDocument("Eiger", "<p>By sitelink.</p>")))

		assert.Equal(t, new("By sitelink."), getPeak(t, server, "osm-node-2").ArticleExtract)
	})
	t.Run("reads CSV", func(t *testing.T) {
		require.NoError(t, importFile("own.csv", "ID;Extract;Source;License", "osm-node-3;A limestone peak.;Alpine Club;CC0"))

		assert.Equal(t, new("A limestone peak."), getPeak(t, server, "osm-node-3").ArticleExtract)
	})
	t.Run("names an invalid CSV row and stores nothing", func(t *testing.T) {
		err := importFile("own.csv", "id,extract,source,license", "osm-node-4,Text.,Club,CC0", "osm-node-9,Text.,Club,CC0")

		require.ErrorContains(t, err, `own.csv: row 3: no summit has the id "osm-node-9"`)
		assert.Nil(t, getPeak(t, server, "osm-node-4").ArticleExtract)
	})
	t.Run("refuses other HTML", func(t *testing.T) {
		assert.ErrorContains(t, importFile("page.html", "<h1>Not found</h1>"), "page.html: not a Wikipedia article")
	})
}

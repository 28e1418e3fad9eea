package articles

import (
	"errors"
	"fmt"
	"io"
	"net/url"
	"slices"
	"strings"
	"unicode/utf8"

	"github.com/tidwall/gjson"
	"golang.org/x/net/html"
	"golang.org/x/net/html/atom"
)

// minExtractLength is the number of characters after which an extract ends with its paragraph.
const minExtractLength = 400

// omittedClasses marks footnote numbers, maintenance notes and pronunciation buttons.
var omittedClasses = []string{"mw-ref", "reference", "noprint", "noexcerpt"}

// page is a Wikipedia article.
type page struct {
	url, wikidataID string
	// getHTML defers decoding, because few articles of a dump describe a summit.
	getHTML func() string
}

// parseDumpLine reads a line of a Wikimedia Enterprise HTML dump.
func parseDumpLine(line []byte) (page, error) {
	if !gjson.ValidBytes(line) {
		return page{}, errors.New("expected one JSON article on each line")
	}
	getText := func(path string) string { return gjson.GetBytes(line, path).Str }
	return page{getText("url"), getText("main_entity.identifier"), func() string { return getText("article_body.html") }}, nil
}

// parseDocument reads one article as Parsoid HTML.
func parseDocument(content io.Reader) (page, error) {
	var text strings.Builder
	document, err := html.Parse(io.TeeReader(content, &text))
	if err != nil {
		return page{}, err
	}
	link := findElement(document, "rel", "dc:isVersionOf")
	if link == nil {
		return page{}, errors.New(`not a Wikipedia article in Parsoid HTML: no link has rel="dc:isVersionOf"`)
	}
	return page{url: "https:" + strings.TrimPrefix(getAttribute(link, "href"), "https:"), getHTML: text.String}, nil
}

// buildReference returns the article in the form of OSM's wikipedia tag: "en:Mount Everest".
func (p page) buildReference() (string, error) {
	address, err := url.Parse(p.url)
	if err != nil || !strings.HasSuffix(address.Host, ".wikipedia.org") {
		return "", fmt.Errorf("url %q is not the address of a Wikipedia article", p.url)
	}
	title := strings.ReplaceAll(strings.TrimPrefix(address.Path, "/wiki/"), "_", " ")
	return strings.TrimSuffix(address.Host, ".wikipedia.org") + ":" + title, nil
}

// buildExtract returns the first paragraphs of the lead section as plain text. It can be empty.
func (p page) buildExtract() (string, error) {
	document, err := html.Parse(strings.NewReader(p.getHTML()))
	if err != nil {
		return "", err
	}
	leadSection := findElement(document, "data-mw-section-id", "0")
	if leadSection == nil {
		return "", nil
	}
	extract := ""
	for node := range leadSection.ChildNodes() {
		if node.DataAtom == atom.P && utf8.RuneCountInString(extract) < minExtractLength {
			extract = strings.TrimSpace(extract + "\n\n" + strings.Join(strings.Fields(collectText(node)), " "))
		}
	}
	return extract, nil
}

func collectText(node *html.Node) string {
	if node.Type == html.TextNode {
		return node.Data
	}
	var text strings.Builder
	for child := range node.ChildNodes() {
		if !isOmitted(child) {
			text.WriteString(collectText(child))
		}
	}
	return text.String()
}

func isOmitted(node *html.Node) bool {
	hasOmittedClass := slices.ContainsFunc(strings.Fields(getAttribute(node, "class")), func(class string) bool {
		return slices.Contains(omittedClasses, class)
	})
	isHidden := strings.Contains(strings.ReplaceAll(getAttribute(node, "style"), " ", ""), "display:none")
	return hasOmittedClass || isHidden || node.DataAtom == atom.Style || getAttribute(node, "id") == "coordinates"
}

func findElement(root *html.Node, attribute, value string) *html.Node {
	for node := range root.Descendants() {
		if getAttribute(node, attribute) == value {
			return node
		}
	}
	return nil
}

func getAttribute(node *html.Node, name string) string {
	for _, attribute := range node.Attr {
		if attribute.Key == name {
			return attribute.Val
		}
	}
	return ""
}

package webpage

import (
	"bytes"
	"regexp"
	"slices"
	"strings"

	"golang.org/x/net/html"
	"golang.org/x/net/html/atom"
)

// Neither the HTML parser nor go-readability can be cancelled, so this file bounds their work beforehand.
const (
	maxTagCount = 200_000
	// maxExtractionCost is five times the highest cost among go-readability's sample pages.
	maxExtractionCost = 60_000_000
	// elementCost and titleByteCost are in units of one visit to one byte of text.
	elementCost   = 30
	titleByteCost = 5
	// inertTagPrefix turns a formatting element into an element unknown to the parser.
	inertTagPrefix = "inert-"
)

var (
	formattingTagPattern = regexp.MustCompile(`</?(?i:a|b|big|code|em|font|i|nobr|s|small|strike|strong|tt|u)[\s/>]`)
	rootTagPattern       = regexp.MustCompile(`<(?i:html|body)[\s/]`)
)

// parsePage returns the tree of page, or ErrTooComplex if extracting its article would take too long.
func parsePage(page []byte) (*html.Node, error) {
	if bytes.Count(page, []byte("<")) > maxTagCount {
		return nil, ErrTooComplex
	}
	// The parser merges the attributes of repeated root tags in quadratic time, and creates missing roots by itself.
	page = rootTagPattern.ReplaceAllLiteral(page, []byte("<link "))
	// It also copies every unclosed formatting element into each later paragraph, which can take gigabytes.
	page = formattingTagPattern.ReplaceAllFunc(page, renameFormattingTag)
	document, err := html.Parse(bytes.NewReader(page))
	if err != nil {
		return nil, ErrTooComplex // The parser fails only on its depth limit.
	}
	for node := range document.Descendants() {
		if name, isRenamed := strings.CutPrefix(node.Data, inertTagPrefix); isRenamed && node.Type == html.ElementNode {
			node.Data, node.DataAtom = name, atom.Lookup([]byte(name))
		}
	}
	var cost extractionCost
	cost.addNode(document, 0, false)
	if cost.visitCount+cost.headingCount*cost.titleBytes*titleByteCost > maxExtractionCost {
		return nil, ErrTooComplex
	}
	return document, nil
}

func renameFormattingTag(tag []byte) []byte {
	if tag[1] == '/' {
		return slices.Concat([]byte("</"+inertTagPrefix), tag[2:])
	}
	// A start tag first closes an element of the same name, as the parser does for an unclosed link.
	return slices.Concat([]byte("</"+inertTagPrefix), tag[1:len(tag)-1], []byte("><"+inertTagPrefix), tag[1:])
}

// extractionCost estimates the work of go-readability. It visits each node again for each of its ancestors, and
// compares each heading with the title, which it takes from a title, meta or h1 element.
type extractionCost struct {
	visitCount, headingCount, titleBytes int
}

func (c *extractionCost) addNode(node *html.Node, depth int, isInTitle bool) {
	if node.Type == html.TextNode {
		c.visitCount += depth * len(node.Data)
		if isInTitle {
			c.titleBytes += len(node.Data)
		}
		return
	}
	switch node.DataAtom {
	case atom.Script, atom.Style:
		return
	case atom.H1, atom.H2:
		c.headingCount++
	case atom.Meta:
		for _, attribute := range node.Attr {
			c.titleBytes += len(attribute.Val)
		}
	}
	c.visitCount += depth * elementCost
	for child := range node.ChildNodes() {
		c.addNode(child, depth+1, isInTitle || node.DataAtom == atom.Title || node.DataAtom == atom.H1)
	}
}

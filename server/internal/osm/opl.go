package osm

import (
	"errors"
	"fmt"
	"regexp"
	"strconv"
	"strings"
	"time"

	"github.com/paulmach/orb"
)

var (
	oplElementTypes  = map[byte]ElementType{'n': Node, 'w': Way, 'r': Relation}
	oplEscapePattern = regexp.MustCompile(`%[0-9a-f]{1,6}%`)
)

// parseOPL reads one line of osmium's OPL format: space-separated fields, each identified by its
// first character. Geometry is nil for a relation, and for an element with a missing location.
func parseOPL(line string) (Feature, error) {
	var feature Feature
	var lon string
	for field := range strings.SplitSeq(line, " ") {
		if field == "" {
			continue
		}
		var err error
		switch key, value := field[0], field[1:]; key {
		case 'n', 'w', 'r':
			feature.Type = oplElementTypes[key]
			feature.ID, err = strconv.ParseInt(value, 10, 64)
		case 't':
			feature.EditedAt, err = parseTimestamp(value)
		case 'T':
			feature.Tags = parseOPLTags(value)
		case 'x':
			lon = value
		case 'y':
			if value != "" {
				feature.Geometry, err = parsePoint(lon, value)
			}
		case 'N':
			feature.NodeIDs, feature.Geometry, err = parseOPLWayNodes(value)
		case 'M':
			feature.MemberWayIDs, err = parseOPLMemberWayIDs(value)
		}
		if err != nil {
			return Feature{}, fmt.Errorf("parse OPL of %s %d: %w", feature.Type, feature.ID, err)
		}
	}
	return feature, nil
}

func parseTimestamp(value string) (time.Time, error) {
	if value == "" {
		return time.Time{}, nil
	}
	return time.Parse(time.RFC3339, value)
}

// parseOPLTags reads "natural=peak,name=Hoher%20%Ifen".
func parseOPLTags(list string) Tags {
	tags := Tags{}
	for tag := range strings.SplitSeq(list, ",") {
		if key, value, isPair := strings.Cut(tag, "="); isPair {
			tags[unescapeOPL(key)] = unescapeOPL(value)
		}
	}
	return tags
}

func unescapeOPL(text string) string {
	if !strings.Contains(text, "%") {
		return text
	}
	return oplEscapePattern.ReplaceAllStringFunc(text, func(escape string) string {
		codePoint, _ := strconv.ParseInt(strings.Trim(escape, "%"), 16, 32) // The pattern admits only hexadecimal digits.
		return string(rune(codePoint))
	})
}

// parseOPLWayNodes reads "n1x11.08y47.49,n2xy", in which the location of node 2 is missing.
func parseOPLWayNodes(list string) ([]int64, orb.Geometry, error) {
	if list == "" {
		return nil, nil, nil
	}
	nodeCount := strings.Count(list, ",") + 1
	nodeIDs, line := make([]int64, 0, nodeCount), make(orb.LineString, 0, nodeCount)
	for node := range strings.SplitSeq(list, ",") {
		reference, location, _ := strings.Cut(node, "x")
		nodeID, err := strconv.ParseInt(strings.TrimPrefix(reference, "n"), 10, 64)
		if err != nil {
			return nil, nil, err
		}
		nodeIDs = append(nodeIDs, nodeID)
		if lon, lat, _ := strings.Cut(location, "y"); lat != "" {
			point, err := parsePoint(lon, lat)
			if err != nil {
				return nil, nil, err
			}
			line = append(line, point)
		}
	}
	if len(line) < len(nodeIDs) {
		return nodeIDs, nil, nil
	}
	return nodeIDs, line, nil
}

// parseOPLMemberWayIDs reads the ways in "n1@label,w2@outer,w3@".
func parseOPLMemberWayIDs(list string) ([]int64, error) {
	var wayIDs []int64
	for member := range strings.SplitSeq(list, ",") {
		reference, _, _ := strings.Cut(member, "@")
		if digits, isWay := strings.CutPrefix(reference, "w"); isWay {
			wayID, err := strconv.ParseInt(digits, 10, 64)
			if err != nil {
				return nil, err
			}
			wayIDs = append(wayIDs, wayID)
		}
	}
	return wayIDs, nil
}

func parsePoint(lonText, latText string) (orb.Point, error) {
	lon, lonErr := strconv.ParseFloat(lonText, 64)
	lat, latErr := strconv.ParseFloat(latText, 64)
	return orb.Point{lon, lat}, errors.Join(lonErr, latErr)
}

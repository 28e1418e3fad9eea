package wikidata

import (
	"bytes"
	"cmp"
	"encoding/json"
	"errors"
	"fmt"
	"maps"
	"math"
	"path"
	"slices"
	"strconv"
	"strings"
)

const maxProminenceM = 8850

var (
	// relevantClasses lists mountain, summit, hill, volcano, stratovolcano, mountain range, mountain
	// chain and massif.
	relevantClasses = []string{"Q8502", "Q207326", "Q54050", "Q8072", "Q169358", "Q46831", "Q2624046", "Q1061151"}
	// relevantIDs holds what the text of a relevant entity contains at least one of.
	relevantIDs = append([]string{"P2660", "P4552"}, relevantClasses...)
	// metresPerUnit covers metre, foot and kilometre.
	metresPerUnit = map[string]float64{"Q11573": 1, "Q3710": 0.3048, "Q828224": 1000}
)

type term struct{ Value string }

type itemReference struct{ ID string }

type quantity struct{ Amount, Unit string }

type statement[Value any] struct {
	Rank     string
	Mainsnak struct {
		// Value is nil when the statement says "unknown" or "none".
		Datavalue struct{ Value *Value }
	}
}

type entity struct {
	ID        string
	Labels    map[string]term
	Aliases   map[string][]term
	Sitelinks map[string]struct{ Title string }
	Claims    struct {
		InstanceOf []statement[itemReference] `json:"P31"`
		GeoNamesID []statement[string]        `json:"P1566"`
		Prominence []statement[quantity]      `json:"P2660"`
		Range      []statement[itemReference] `json:"P4552"`
	}
}

// parseEntities returns the mountains and ranges in a line of a dump or of Special:EntityData.
func parseEntities(line []byte) ([]entity, error) {
	line = bytes.Trim(line, "[], \t")
	if len(line) == 0 {
		return nil, nil
	}
	if line[0] != '{' || line[len(line)-1] != '}' {
		return nil, errors.New("expected one complete JSON entity on each line")
	}
	// A dump has over 100 million entities, and this test is many times faster than decoding them.
	if !slices.ContainsFunc(relevantIDs, func(id string) bool { return bytes.Contains(line, []byte(id+`"`)) }) {
		return nil, nil
	}
	var document struct {
		entity
		Entities map[string]entity
	}
	if err := json.Unmarshal(line, &document); err != nil {
		return nil, fmt.Errorf("invalid entity: %w", err)
	}
	entities := append(slices.Collect(maps.Values(document.Entities)), document.entity)
	return slices.DeleteFunc(entities, func(e entity) bool { return !e.isRelevant() }), nil
}

func (e entity) isRelevant() bool {
	hasRelevantClass := slices.ContainsFunc(e.Claims.InstanceOf, func(claim statement[itemReference]) bool {
		class := claim.Mainsnak.Datavalue.Value
		return class != nil && slices.Contains(relevantClasses, class.ID)
	})
	return hasRelevantClass || len(e.Claims.Prominence) > 0 || len(e.Claims.Range) > 0
}

// selectBestValue returns the first preferred value, else the first normal one, else nil.
func selectBestValue[Value any](statements []statement[Value]) *Value {
	for _, rank := range []string{"preferred", "normal"} {
		for _, statement := range statements {
			if value := statement.Mainsnak.Datavalue.Value; statement.Rank == rank && value != nil {
				return value
			}
		}
	}
	return nil
}

// getProminenceM returns nil for an unknown unit or an impossible value.
func (e entity) getProminenceM() *float64 {
	prominence := selectBestValue(e.Claims.Prominence)
	if prominence == nil {
		return nil
	}
	amount, err := strconv.ParseFloat(prominence.Amount, 64)
	prominenceM := math.Round(amount * metresPerUnit[path.Base(prominence.Unit)])
	if err == nil && prominenceM > 0 && prominenceM <= maxProminenceM {
		return &prominenceM
	}
	return nil
}

func (e entity) getRangeID() *string {
	if reference := selectBestValue(e.Claims.Range); reference != nil {
		return &reference.ID
	}
	return nil
}

func (e entity) getGeoNamesPeakID() *string {
	if id := selectBestValue(e.Claims.GeoNamesID); id != nil {
		return new("geonames-" + *id)
	}
	return nil
}

// getLabel prefers English, then the label for all languages, then the first language code.
func (e entity) getLabel() *string {
	if len(e.Labels) == 0 {
		return nil
	}
	firstLanguage := slices.Min(slices.Collect(maps.Keys(e.Labels)))
	return new(cmp.Or(e.Labels["en"], e.Labels["mul"], e.Labels[firstLanguage]).Value)
}

func (e entity) listNames() []string {
	names := []string{}
	for _, label := range e.Labels {
		names = append(names, label.Value)
	}
	for _, aliases := range e.Aliases {
		for _, alias := range aliases {
			names = append(names, alias.Value)
		}
	}
	slices.Sort(names)
	return slices.Compact(names)
}

// listArticles returns the Wikipedia articles in the form of OSM's wikipedia tag: "en:Mount Everest".
func (e entity) listArticles() []string {
	articles := []string{}
	for site, link := range e.Sitelinks {
		if language, ok := strings.CutSuffix(site, "wiki"); ok {
			articles = append(articles, strings.ReplaceAll(language, "_", "-")+":"+link.Title)
		}
	}
	return articles
}

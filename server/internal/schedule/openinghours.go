package schedule

import (
	"slices"
	"strings"
	"time"

	"toposcope/server/internal/openapi"
)

// OpeningHours is the unambiguous content of an OpenStreetMap opening_hours value.
type OpeningHours struct {
	Availability
	// DailyHours is the time range that every open rule states, such as "07:00–22:00", or empty.
	DailyHours string
}

// ParseOpeningHours evaluates value by whole days. A value with prose, comments, variable dates or
// any other syntax outside openingRule is unknown on every date.
func ParseOpeningHours(value string) OpeningHours {
	rules, ok := parseOpeningRules(value)
	if !ok {
		return OpeningHours{}
	}
	span, ok := getRuleSpan(rules)
	if !ok {
		return OpeningHours{}
	}
	openRules := slices.DeleteFunc(slices.Clone(rules), func(rule openingRule) bool { return rule.isClosed })

	// A value that lists closures only states nothing about the other dates.
	defaultStatus := openapi.HutStatusClosed
	if len(openRules) == 0 {
		defaultStatus = openapi.HutStatusUnknown
	}
	availability := buildAvailability(span, func(date time.Time) weekdayStatuses {
		return applyRules(rules, date, repeatStatus(defaultStatus))
	})
	return OpeningHours{Availability: availability, DailyHours: getCommonHours(openRules)}
}

// getRuleSpan returns the dates that rules describe. A mix of dated and yearly seasons has no span.
func getRuleSpan(rules []openingRule) (openapi.Season, bool) {
	var seasons []openapi.Season
	for _, rule := range rules {
		seasons = append(seasons, rule.seasons...)
	}
	if len(seasons) == 0 {
		return AllYear, true
	}
	return GetSpan(seasons), ValidateSeasons(seasons) == nil
}

func applyRules(rules []openingRule, date time.Time, statuses weekdayStatuses) weekdayStatuses {
	for _, rule := range rules {
		if len(rule.seasons) > 0 && !isInAnySeason(rule.seasons, date) {
			continue
		}
		for weekday, previous := range statuses {
			statuses[weekday] = rule.overrideStatus(previous, weekday)
		}
	}
	return statuses
}

func (r openingRule) overrideStatus(previous openapi.HutStatus, weekday int) openapi.HutStatus {
	stated := openapi.HutStatusOpen
	if r.isClosed {
		stated = openapi.HutStatusClosed
	}
	isSelected := slices.Contains(r.weekdays, weekday)
	switch {
	case previous == stated, !isSelected && !r.includesHolidays:
		return previous
	case !isSelected:
		// The date can be a holiday.
		return openapi.HutStatusUnknown
	case !r.isClosed && len(r.seasons) == 0:
		// Mappers often give a summer hut's weekly hours without its season.
		return openapi.HutStatusUnknown
	default:
		return stated
	}
}

func getCommonHours(openRules []openingRule) string {
	differs := func(rule openingRule) bool { return rule.hours != openRules[0].hours }
	if len(openRules) == 0 || slices.ContainsFunc(openRules, differs) {
		return ""
	}
	hours := openRules[0].hours
	if strings.Contains(hours, "+") || hours == "00:00-24:00" {
		return ""
	}
	return strings.NewReplacer("-", "–", ",", ", ").Replace(hours)
}

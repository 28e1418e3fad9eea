package schedule

import (
	"cmp"
	"fmt"
	"regexp"
	"slices"
	"strings"
	"time"

	"toposcope/server/internal/openapi"
)

// openingRule is one semicolon-separated rule: [dates][:] [weekdays] [hours] [open|off|closed].
type openingRule struct {
	seasons          []openapi.Season // empty when the rule has no date selector
	weekdays         []int
	includesHolidays bool
	hours            string
	isClosed         bool
}

const (
	monthSyntax     = `jan|feb|mar|apr|may|jun|jul|aug|sep|oct|nov|dec`
	dateSyntax      = `(?:(20\d\d) )?(` + monthSyntax + `)(?: ?(\d\d?))?`
	dateRangeSyntax = dateSyntax + `(?:-` + dateSyntax + `|-(\d\d?))?`
	weekdaySyntax   = `(?:mo|tu|we|th|fr|sa|su)`
	daysSyntax      = `(?:ph|sh|` + weekdaySyntax + `(?:-` + weekdaySyntax + `)?)`
	hoursSyntax     = `\d\d:\d\d(?:-\d\d:\d\d\+?|\+)`
)

var (
	separatorPattern = regexp.MustCompile(`\s*([-,;])\s*`)
	closurePattern   = regexp.MustCompile(`^(?:off|closed) "[^"]*"$`)
	dateRangePattern = regexp.MustCompile(dateRangeSyntax)
	// Each part ends with a space, which the caller appends to the last one.
	rulePattern = regexp.MustCompile(fmt.Sprintf(
		`^(?:(?P<dates>%[1]s(?:,%[1]s)*):? )?(?:(?P<days>%[2]s(?:,%[2]s)*) )?`+
			`(?:(?P<hours>%[3]s(?:,%[3]s)*) |24/7 )?(?:open |(?P<closed>off|closed) )?$`,
		dateRangeSyntax, daysSyntax, hoursSyntax,
	))
)

func parseOpeningRules(value string) ([]openingRule, bool) {
	value = separatorPattern.ReplaceAllString(strings.ToLower(strings.Trim(value, " ;")), "$1")
	if value == "24/7" {
		return []openingRule{{seasons: []openapi.Season{AllYear}, weekdays: AllWeekdays}}, true
	}
	if closurePattern.MatchString(value) {
		return []openingRule{{weekdays: AllWeekdays, isClosed: true}}, true
	}
	var rules []openingRule
	for text := range strings.SplitSeq(value, ";") {
		rule, ok := parseOpeningRule(text)
		if !ok {
			return nil, false
		}
		rules = append(rules, rule)
	}
	return rules, true
}

func parseOpeningRule(text string) (openingRule, bool) {
	match := rulePattern.FindStringSubmatch(text + " ")
	if match == nil {
		return openingRule{}, false
	}
	getGroup := func(name string) string { return match[rulePattern.SubexpIndex(name)] }
	rule := openingRule{hours: getGroup("hours"), isClosed: getGroup("closed") != ""}

	for _, rangeMatch := range dateRangePattern.FindAllStringSubmatch(getGroup("dates"), -1) {
		season, ok := parseDateRange(rangeMatch)
		if !ok {
			return openingRule{}, false
		}
		rule.seasons = append(rule.seasons, season)
	}
	for selector := range strings.SplitSeq(getGroup("days"), ",") {
		if selector == "ph" || selector == "sh" {
			rule.includesHolidays = true
			continue
		}
		weekdays, err := ParseWeekdays(selector)
		if err != nil {
			return openingRule{}, false
		}
		rule.weekdays = slices.Concat(rule.weekdays, weekdays)
	}
	return rule, true
}

// parseDateRange converts the submatches of dateRangePattern.
func parseDateRange(match []string) (openapi.Season, bool) {
	startYear, startMonth, startDay := match[1], match[2], match[3]
	endYear, endMonth, endDay := cmp.Or(match[4], startYear), match[5], match[6]
	if endMonth != "" && endDay == "" && (startMonth == endMonth || startDay != "") {
		// "Jan-Jan" can mean one month or the whole year, and "May 15-Oct" has no definite end.
		return openapi.Season{}, false
	}
	if endMonth == "" {
		endMonth, endDay = startMonth, cmp.Or(match[7], startDay)
	}

	start, startErr := parseRuleDate(startYear, startMonth, startDay)
	end, endErr := parseRuleDate(endYear, endMonth, endDay)
	if startErr != nil || endErr != nil {
		return openapi.Season{}, false
	}
	if endDay == "" {
		end = end.AddDate(0, 1, -1)
	}
	season, err := newSeason(start, end)
	return season, err == nil
}

func parseRuleDate(year, month, day string) (time.Time, error) {
	return time.Parse("2006 Jan 2", cmp.Or(year, "0000")+" "+month+" "+cmp.Or(day, "1"))
}

package schedule

import (
	"fmt"
	"regexp"
	"slices"
	"strings"
	"time"
)

var (
	dashPattern          = regexp.MustCompile(`\s*[-–—]\s*`)
	listSeparatorPattern = regexp.MustCompile(`[\s,;|]+`)
)

// ParseWeekdays parses English weekday names and ranges, such as "Mon-Fri, Sun". The result is
// sorted and 0 is Sunday. Empty text and "daily" select every weekday.
func ParseWeekdays(text string) ([]int, error) {
	if text == "" || strings.EqualFold(text, "daily") {
		return AllWeekdays, nil
	}
	var weekdays []int
	for _, item := range listSeparatorPattern.Split(dashPattern.ReplaceAllString(text, "-"), -1) {
		names := strings.SplitN(item, "-", 2)
		first, last := findWeekday(names[0]), findWeekday(names[len(names)-1])
		if first < 0 || last < 0 {
			return nil, fmt.Errorf("invalid weekdays %q: expected names such as Mon-Fri or Sat, Sun", text)
		}
		for weekday := first; weekday != last; weekday = (weekday + 1) % len(AllWeekdays) {
			weekdays = append(weekdays, weekday)
		}
		weekdays = append(weekdays, last)
	}
	slices.Sort(weekdays)
	return slices.Compact(weekdays), nil
}

// findWeekday returns -1 unless name is a prefix, of at least two letters, of a weekday's name.
func findWeekday(name string) int {
	return slices.IndexFunc(AllWeekdays, func(weekday int) bool {
		fullName := strings.ToLower(time.Weekday(weekday).String())
		return len(name) >= 2 && strings.HasPrefix(fullName, strings.ToLower(name))
	})
}

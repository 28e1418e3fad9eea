package schedule

import (
	"fmt"
	"regexp"
	"slices"
	"strconv"
	"strings"
)

// Clients evaluate the current and the previous service date only.
const maxServiceHour = 47

var (
	serviceTimePattern = regexp.MustCompile(`^(\d\d?)[:.]([0-5]\d)(?::[0-5]\d(?:\.\d+)?)? ?([ap]m)?$`)
	meridiemPattern    = regexp.MustCompile(`(?i)\s+([ap]m)`)
)

// ParseServiceTime returns the minutes after the start of the service date for a time such as
// 8:30, 8.30, 4:15 PM or 24:30:00. Seconds are truncated.
func ParseServiceTime(text string) (int, error) {
	match := serviceTimePattern.FindStringSubmatch(strings.ToLower(text))
	if match == nil {
		return 0, fmt.Errorf("invalid time %q: expected HH:MM", text)
	}
	hour, _ := strconv.Atoi(match[1])
	minute, _ := strconv.Atoi(match[2])
	meridiem := match[3]
	if hour > maxServiceHour || (meridiem != "" && hour > 12) {
		return 0, fmt.Errorf("invalid time %q: hour is out of range", text)
	}
	switch meridiem {
	case "am":
		hour %= 12
	case "pm":
		hour = hour%12 + 12
	}
	return hour*60 + minute, nil
}

// ParseServiceTimes parses a list of times into sorted, distinct HH:MM values.
func ParseServiceTimes(text string) ([]string, error) {
	text = listSeparatorPattern.ReplaceAllString(meridiemPattern.ReplaceAllString(text, "$1"), " ")
	times := []string{}
	for item := range strings.FieldsSeq(text) {
		minutes, err := ParseServiceTime(item)
		if err != nil {
			return nil, err
		}
		times = append(times, FormatServiceTime(minutes))
	}
	slices.Sort(times)
	return slices.Compact(times), nil
}

// IsServiceTime reports whether minutes is in the range that ParseServiceTime returns.
func IsServiceTime(minutes int) bool {
	return minutes >= 0 && minutes/60 <= maxServiceHour
}

// FormatServiceTime formats minutes after the start of the service date as HH:MM.
func FormatServiceTime(minutes int) string {
	return fmt.Sprintf("%02d:%02d", minutes/60, minutes%60)
}

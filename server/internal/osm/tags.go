package osm

import (
	"cmp"
	"regexp"
	"slices"
	"strings"
)

// Tags maps OSM keys to values.
type Tags map[string]string

// alternateNameKeyPattern matches name:de and alt_name:zh-Hant, but not name:etymology.
var alternateNameKeyPattern = regexp.MustCompile(
	`^((alt|int|loc|official|old|short)_)?name(:[a-z]{2,3}(-[A-Za-z]+)?)?$`,
)

func (t Tags) getName() string {
	return strings.TrimSpace(cmp.Or(t["name"], t["int_name"], t["name:en"]))
}

// listAlternateNames returns the sorted, distinct names other than getName. It never returns nil.
func (t Tags) listAlternateNames() []string {
	names := []string{}
	for key := range t {
		if alternateNameKeyPattern.MatchString(key) {
			names = append(names, t.splitValues(key)...)
		}
	}
	slices.Sort(names)
	return slices.DeleteFunc(slices.Compact(names), func(name string) bool { return name == t.getName() })
}

// splitValues returns the semicolon-separated values of key. It never returns nil.
func (t Tags) splitValues(key string) []string {
	values := []string{}
	for value := range strings.SplitSeq(t[key], ";") {
		if value = strings.TrimSpace(value); value != "" {
			values = append(values, value)
		}
	}
	return values
}

func (t Tags) hasValue(key string, values ...string) bool {
	return slices.Contains(values, t[key])
}

// isSet reports whether key is present with a value other than "no".
func (t Tags) isSet(key string) bool {
	return !t.hasValue(key, "", "no")
}

// getOptional returns the value of the first key that is present, or nil.
func (t Tags) getOptional(keys ...string) *string {
	for _, key := range keys {
		if value := t[key]; value != "" {
			return &value
		}
	}
	return nil
}

// toNullable maps the zero value to nil, which is stored as NULL.
func toNullable[T comparable](value T) *T {
	var zero T
	if value == zero {
		return nil
	}
	return &value
}

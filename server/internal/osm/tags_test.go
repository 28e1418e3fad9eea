package osm

import (
	"testing"

	"github.com/stretchr/testify/assert"
)

func TestListAlternateNamesCollectsLanguagesAndVariants(t *testing.T) {
	tags := Tags{"name": "Matterhorn", "name:de": "Matterhorn", "name:it": "Cervino", "alt_name": "Horu; Cervino"}

	assert.Equal(t, []string{"Cervino", "Horu"}, tags.listAlternateNames())
}

func TestListAlternateNamesIgnoresKeysThatDescribeTheName(t *testing.T) {
	tags := Tags{"name": "Dufourspitze", "name:etymology": "Henri Dufour", "source:name": "survey"}

	assert.Empty(t, tags.listAlternateNames())
}

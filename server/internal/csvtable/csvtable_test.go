package csvtable

import (
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

var testSchema = Schema{Required: []string{"id", "dining_hours"}, Optional: []string{"phone"}}

func TestReadRowsAcceptsSpreadsheetDialects(t *testing.T) {
	files := map[string]string{
		"commas":          "id,dining_hours\na,\"11, 18\"\n",
		"semicolons":      "id;dining_hours\r\na;11, 18\r\n",
		"CR line endings": "id;dining_hours\ra;11, 18\r",
		"tabs":            "id\tdining_hours\na\t11, 18",
		"byte-order mark": "\ufeff\"id\";dining_hours\na;11, 18\n",
		"letter case":     "ID;Dining Hours\na;11, 18\n",
		"title row":       "Huts \"2027\", draft;\n\nid;dining_hours\na;11, 18\n",
		"empty rows":      "id;dining_hours\n\n;\na;11, 18\n ; \n",
		"other columns":   "name;dining_hours;id;\nHut; 11,  18 ;a;\n",
	}
	for name, text := range files {
		t.Run(name, func(t *testing.T) {
			rows, err := ReadRows(strings.NewReader(text), testSchema)

			require.NoError(t, err)
			require.Len(t, rows, 1)
			assert.Equal(t, map[string]string{"id": "a", "dining_hours": "11, 18"}, rows[0].Cells)
		})
	}
}

func TestRowNumberCountsTitleAndEmptyRows(t *testing.T) {
	rows, err := ReadRows(strings.NewReader("Huts\nid,dining_hours\n\na,b\n"), testSchema)

	require.NoError(t, err)
	assert.Equal(t, 4, rows[0].Number)
}

func TestCellKeepsParagraphBreaks(t *testing.T) {
	rows, err := ReadRows(strings.NewReader("id,dining_hours\na,\"one\r\nline\r\n \r\ntwo\n\n\""), testSchema)

	require.NoError(t, err)
	assert.Equal(t, "one line\n\ntwo", rows[0].Cells["dining_hours"])
}

func TestReadRowsErrors(t *testing.T) {
	filesByError := map[string]string{
		"no header row has the columns id, dining_hours": "id,hours\na,b\n",
		"file has no rows below the header":              "id,dining_hours\n",
		"header has the column id twice":                 "id,dining_hours,ID\na,b,c\n",
		"row 2: 3 cells exceed the header's 2":           "id,dining_hours\na,11,18\n",
		"invalid CSV: parse error on line 2":             "id,dining_hours\na,\"11",
		`save it as "CSV UTF-8"`:                         "id,dining_hours\na,K\xfcche\n",
		"file exceeds the limit of 10 MiB":               strings.Repeat("a", MaxSizeBytes+1),
	}
	for expected, text := range filesByError {
		t.Run(expected, func(t *testing.T) {
			_, err := ReadRows(strings.NewReader(text), testSchema)

			assert.ErrorContains(t, err, expected)
		})
	}
}

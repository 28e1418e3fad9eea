package csvtable

import (
	"bytes"
	"testing"
	"unicode/utf8"

	"github.com/stretchr/testify/require"
)

func FuzzCellsAreTextThatPostgreSQLAccepts(f *testing.F) {
	for _, content := range []string{
		"id,name\n1,Kogelhütte\n", "\ufeffHuts\r\nID; Name\r\n1;\"a\r\nb\"", "id\tname\r1\t\r", "id,id\n1,2", "id\n\"1", "id\n\xfc",
		"\xff\xfei\x00d\x00\n\x001\x00", "id\n1\x00", "\ufeffid\n\xfc",
	} {
		f.Add([]byte(content))
	}
	f.Fuzz(func(t *testing.T, content []byte) {
		rows, _ := ReadRows(bytes.NewReader(content), Schema{Required: []string{"id"}, Optional: []string{"name"}})

		for _, row := range rows {
			for _, cell := range row.Cells {
				require.True(t, utf8.ValidString(cell), "cell %q is not UTF-8", cell)
				require.NotContains(t, cell, "\x00")
			}
		}
	})
}

package csvtable

import (
	"cmp"
	"fmt"
)

// MergeCell stores value in target, for a column that the rows of one id either repeat or leave empty.
func MergeCell[Text ~string](column string, target *Text, value Text) error {
	if *target != "" && value != "" && *target != value {
		return fmt.Errorf("%s %q conflicts with %q in an earlier row of the same id", column, value, *target)
	}
	*target = cmp.Or(*target, value)
	return nil
}

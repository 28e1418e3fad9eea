// Package samplechallenges gives the development database challenges and fictional competitors.
package samplechallenges

import (
	"context"
	"errors"
	"fmt"
	"math/rand/v2"
	"time"

	"gorm.io/gorm"

	"toposcope/server/internal/account"
	"toposcope/server/internal/challenges"
)

var competitorNames = []string{
	"gratwanderer", "firn_und_fels", "early_start", "Léa Montagne", "Marco Dolomiti", "Ingrid Fjell",
	"cairn_builder", "Zoë Couloir", "Tomáš Vrchol", "one_more_switchback", "Annelise von Hohenbergen",
	"Kenji Yama", "scree_surfer", "Núria Cims", "hut_to_hut", "Aylin Zirve", "slow_and_steep", "Piet Bergop",
}

// peakCounts holds one score for each of competitorNames.
var peakCounts = []int{6, 5, 5, 4, 4, 4, 3, 3, 3, 3, 2, 2, 2, 2, 1, 1, 1, 1}

// The most important group is current on any date, also when the month ends while the server runs.
var sampleMonths = []struct{ monthOffset, groupIndex int }{{1, 0}, {0, 0}, {-1, 1}, {-2, 2}}

// Load fills those of the months around now that have no challenge.
func Load(ctx context.Context, db *gorm.DB, now time.Time) error {
	groups, err := challenges.ListPeakGroups(ctx, db)
	if err != nil || len(groups) == 0 {
		return err
	}
	for _, sample := range sampleMonths {
		month := challenges.GetMonthStart(now).AddDate(0, sample.monthOffset, 0)
		err := db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
			return createChallenge(ctx, tx, groups[sample.groupIndex%len(groups)].ToDefinition(month))
		})
		if err != nil && !errors.Is(err, challenges.ErrMonthTaken) {
			return fmt.Errorf("load sample challenges: %w", err)
		}
	}
	return nil
}

func createChallenge(ctx context.Context, db *gorm.DB, definition challenges.Definition) error {
	challenge, err := challenges.CreateChallenge(ctx, db, definition)
	if err != nil {
		return err
	}
	random := rand.New(rand.NewPCG(uint64(challenge.StartsAt.Unix()), 0))
	for rankIndex, nameIndex := range random.Perm(len(competitorNames)) {
		user, err := findOrCreateCompetitor(ctx, db, nameIndex)
		if err != nil {
			return err
		}
		for _, peak := range definition.Peaks[:min(peakCounts[rankIndex], len(definition.Peaks))] {
			_, err := challenges.RecordClimb(ctx, db, challenges.Climb{
				ChallengeID: challenge.ID,
				UserID:      user.ID,
				PeakID:      peak.ID,
				ActivityID:  "sample-" + challenge.ID,
				ClimbedAt:   challenge.StartsAt.Add(time.Duration(rankIndex) * time.Second),
			})
			if err != nil {
				return err
			}
		}
	}
	return nil
}

func findOrCreateCompetitor(ctx context.Context, db *gorm.DB, nameIndex int) (account.User, error) {
	user, _, err := account.FindOrCreateUser(ctx, db, fmt.Sprintf("competitor%d@toposcope.test", nameIndex))
	if err != nil {
		return account.User{}, err
	}
	return account.RenameUser(ctx, db, user, competitorNames[nameIndex])
}

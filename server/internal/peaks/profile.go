package peaks

import (
	"cmp"
	"context"
	"fmt"
	"strings"

	"gorm.io/gorm"

	"toposcope/server/internal/openapi"
	"toposcope/server/internal/timezone"
)

// Article is a row of the table peak_articles.
type Article struct {
	PeakID     string `gorm:"primaryKey"`
	Extract    string
	SourceName string
	SourceURL  *string
	License    string
}

// TableName implements GORM's Tabler.
func (Article) TableName() string {
	return "peak_articles"
}

// Photo is a row of the table peak_photos.
type Photo struct {
	PeakID    string
	Position  int
	ImageID   string
	Author    string
	License   string
	SourceURL *string
}

// TableName implements GORM's Tabler.
func (Photo) TableName() string {
	return "peak_photos"
}

// BuildPhotoKey returns the key of an image in the object store.
func BuildPhotoKey(imageID string) string {
	return "photos/" + imageID + ".jpg"
}

// BuildProfiles returns the API's representation of peaks, with their articles and photos.
func (s *Store) BuildProfiles(ctx context.Context, peaks []Peak) (profiles []openapi.Peak, err error) {
	profiles = make([]openapi.Peak, len(peaks))
	peakIDs := make([]string, len(peaks))
	profilesByID := map[string]*openapi.Peak{}
	for index, peak := range peaks {
		if profiles[index], err = convertPeak(peak); err != nil {
			return nil, err
		}
		peakIDs[index], profilesByID[peak.ID] = peak.ID, &profiles[index]
	}
	// One array parameter is parsed and planned faster than hundreds of single ones.
	isListed := gorm.Expr("peak_id = ANY(string_to_array(?, ' '))", strings.Join(peakIDs, " "))
	articles, err := gorm.G[Article](s.db).Where(isListed).Find(ctx)
	if err != nil {
		return nil, fmt.Errorf("list articles of %d peaks: %w", len(peaks), err)
	}
	for _, article := range articles {
		addArticle(profilesByID[article.PeakID], article)
	}
	photos, err := gorm.G[Photo](s.db).Where(isListed).Order("position").Find(ctx)
	if err != nil {
		return nil, fmt.Errorf("list photos of %d peaks: %w", len(peaks), err)
	}
	for _, photo := range photos {
		addPhoto(profilesByID[photo.PeakID], photo)
	}
	return profiles, nil
}

func convertPeak(peak Peak) (openapi.Peak, error) {
	location, err := timezone.FindLocation(peak.Lat, peak.Lon)
	if err != nil {
		return openapi.Peak{}, err
	}
	return openapi.Peak{
		ID:                      peak.ID,
		Name:                    peak.Name,
		Lat:                     peak.Lat,
		Lon:                     peak.Lon,
		ElevationM:              peak.ElevationM,
		ProminenceM:             cmp.Or(peak.ProminenceM, peak.ComputedProminenceM),
		IsProminenceApproximate: peak.ProminenceM == nil && peak.ComputedProminenceM != nil,
		Range:                   peak.RangeName,
		ProtectedArea:           peak.ProtectedArea,
		CountryCode:             peak.CountryCode,
		TimeZone:                location.String(),
		Photos:                  []openapi.Photo{},
		PhotoUrls:               []string{},
	}, nil
}

func addArticle(profile *openapi.Peak, article Article) {
	profile.ArticleExtract = &article.Extract
	profile.ArticleSource = &openapi.ArticleSource{Name: article.SourceName, URL: article.SourceURL, License: article.License}
}

func addPhoto(profile *openapi.Peak, photo Photo) {
	url := "/photos/" + photo.ImageID
	profile.PhotoUrls = append(profile.PhotoUrls, url)
	profile.Photos = append(profile.Photos,
		openapi.Photo{URL: url, Author: photo.Author, License: photo.License, SourceURL: photo.SourceURL})
}

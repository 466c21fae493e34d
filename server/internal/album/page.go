package album

import (
	_ "embed"
	"fmt"
	"html/template"
	"io"
	"net/url"
	"strings"
	"time"

	"anbu/server/internal/model"
)

var (
	//go:embed page.html.tmpl
	pageSource string
	//go:embed page.css
	pageStyle string
)

const maxRating = 5

type pageData struct {
	Record
	Style      template.CSS
	PhotoCount int
	PhotoDays  []photoDay
}

type photoDay struct {
	Date   model.Date
	Photos []model.Photo
}

// chip is one wellbeing value or skill rating of an update.
type chip struct {
	Class, Text, Stars string
}

func (a *Archive) writePage(output io.Writer) error {
	locale, session := a.record.Locale, a.record.Session
	page, err := template.New(pageEntryName).Funcs(template.FuncMap{
		"translate":    func(key string, arguments ...any) string { return translateLabel(locale, key, arguments...) },
		"formatDate":   func(date model.Date) string { return formatDate(locale, date) },
		"formatByline": func(author model.Author) string { return formatByline(locale, author) },
		"formatTime": func(instant model.Instant) string {
			return formatDate(locale, session.DateAt(instant)) + instant.Time().In(session.Location()).Format(" 15:04")
		},
		"buildChips": func(update Update) []chip { return buildChips(locale, update.Update) },
		"getFile":    func(key string) model.Media { return a.record.MediaByKey[key] },
		"getURL":     func(key string) string { return (&url.URL{Path: a.entryNamesByKey[key]}).EscapedPath() },
	}).Parse(pageSource)
	if err != nil {
		return err
	}
	return page.Execute(output, pageData{
		Record: a.record, Style: template.CSS(pageStyle), PhotoCount: a.CountPhotos(), PhotoDays: groupPhotosByDate(a.record.Photos),
	})
}

func groupPhotosByDate(photos []model.Photo) []photoDay {
	var days []photoDay
	for _, photo := range photos {
		if len(days) == 0 || days[len(days)-1].Date != photo.TakenAt {
			days = append(days, photoDay{Date: photo.TakenAt})
		}
		day := &days[len(days)-1]
		day.Photos = append(day.Photos, photo)
	}
	return days
}

func buildChips(locale model.Locale, update model.Update) []chip {
	var chips []chip
	addWellbeing := func(name string, level *string) {
		if level != nil {
			chips = append(chips, chip{Class: name, Text: translateLabel(locale, name+"."+*level)})
		}
	}
	addRating := func(name string, rating *int) {
		if rating != nil {
			stars := strings.Repeat("★", *rating) + strings.Repeat("☆", maxRating-*rating)
			chips = append(chips, chip{Class: "academic", Text: translateLabel(locale, name), Stars: stars})
		}
	}
	addWellbeing("mood", update.Wellbeing.Mood)
	addWellbeing("meals", update.Wellbeing.Meals)
	addWellbeing("sleep", update.Wellbeing.Sleep)
	addWellbeing("health", update.Wellbeing.Health)
	addRating("speaking", update.Ratings.Speaking)
	addRating("listening", update.Ratings.Listening)
	addRating("reading", update.Ratings.Reading)
	addRating("writing", update.Ratings.Writing)
	return chips
}

func formatDate(locale model.Locale, date model.Date) string {
	layout := model.LocalizedText{Korean: "2006년 1월 2일", English: "Jan 2, 2006"}
	return date.StartIn(time.UTC).Format(layout.In(locale))
}

func formatByline(locale model.Locale, author model.Author) string {
	if author.DisplayName == "" {
		return translateLabel(locale, "deletedUser")
	}
	return model.User{DisplayName: author.DisplayName, Role: author.Role}.Byline().In(locale)
}

func translateLabel(locale model.Locale, key string, arguments ...any) string {
	return fmt.Sprintf(labels[key].In(locale), arguments...)
}

// Package kit embeds the SVG parts of the illustration kit, and exposes their ids and metadata.
package kit

import (
	"embed"
	"encoding/json"
	"errors"
	"fmt"
	"maps"
	"slices"
	"strings"
	"sync"

	"lullaleaf/server/internal/book"
)

//go:embed assets
var assets embed.FS

// Kit is the metadata of every part. Maps are keyed by id and slices are sorted. It is read-only
// and safe for concurrent use.
type Kit struct {
	Props map[string]Prop
	// Companions is keyed by companion id, then by mood id.
	Companions map[string]map[string]Mood
	Seats      map[string]Seat
	Settings   map[string]Setting
	Skies      map[string]Lighting
	// RoomLighting is keyed by room variant: "day" or "night".
	RoomLighting map[string]Lighting
	Weathers     map[string]Weather

	// Poses and Outfits are keyed by the result of GetBodyType.
	Poses       map[book.AgeGroup]map[string]Pose
	Outfits     map[book.AgeGroup][]string
	HairStyles  []string
	Expressions []string
	// AccessoryLayers maps an accessory id to the head layer that it is drawn in.
	AccessoryLayers map[string]string
	Palettes        Palettes

	drawingByPath sync.Map
}

// Palettes holds the key colors that people are drawn in, and their replacements by id.
type Palettes struct {
	Keys         Palette            `json:"keys"`
	SkinTones    map[string]Palette `json:"skinTones"`
	HairColors   map[string]Palette `json:"hairColors"`
	OutfitColors map[string]Palette `json:"outfitColors"`
}

type settingManifest struct {
	Settings map[string]Setting  `json:"settings"`
	Lighting map[string]Lighting `json:"lighting"`
	Weather  map[string]Weather  `json:"weather"`
}

var loadOnce = sync.OnceValues(func() (*Kit, error) {
	k := &Kit{}
	err := errors.Join(
		readManifest("props/manifest.json", &k.Props),
		readManifest("companions/manifest.json", &k.Companions),
		readManifest("seats/manifest.json", &k.Seats),
		readManifest("people/palettes.json", &k.Palettes),
		k.readSettings(),
		k.readPeople(),
	)
	if err != nil {
		return nil, fmt.Errorf("load illustration kit: %w", err)
	}
	return k, nil
})

// Load returns the process-wide Kit. Only the first call reads the manifests.
func Load() (*Kit, error) { return loadOnce() }

func (k *Kit) readSettings() error {
	var outdoors, indoors settingManifest
	err := errors.Join(readManifest("outdoors/manifest.json", &outdoors), readManifest("indoors/manifest.json", &indoors))
	if err != nil {
		return err
	}
	k.Settings, k.Skies, k.Weathers, k.RoomLighting = outdoors.Settings, outdoors.Lighting, outdoors.Weather, indoors.Lighting
	for id, room := range indoors.Settings {
		room.IsIndoor = true
		k.Settings[id] = room
	}
	return nil
}

func (k *Kit) readPeople() error {
	var manifest struct {
		AccessoryLayers map[string]string                 `json:"accessoryLayers"`
		Poses           map[book.AgeGroup]map[string]Pose `json:"poses"`
	}
	err := readManifest("people/manifest.json", &manifest)
	if err != nil {
		return err
	}
	k.AccessoryLayers, k.Poses, k.Outfits = manifest.AccessoryLayers, manifest.Poses, map[book.AgeGroup][]string{}
	for bodyType := range k.Poses {
		if k.Outfits[bodyType], err = readDirectoryIDs("people/bodies/" + string(bodyType)); err != nil {
			return err
		}
	}
	if k.HairStyles, err = readDirectoryIDs("people/hair"); err != nil {
		return err
	}
	k.Expressions, err = readDirectoryIDs("people/expressions")
	return err
}

func readManifest(path string, target any) error {
	content, err := assets.ReadFile("assets/" + path)
	if err != nil {
		return err
	}
	if err := json.Unmarshal(content, target); err != nil {
		return fmt.Errorf("decode %s: %w", path, err)
	}
	return nil
}

// readDirectoryIDs returns the distinct entry names of directory, each cut at its first dot.
func readDirectoryIDs(directory string) ([]string, error) {
	entries, err := assets.ReadDir("assets/" + directory)
	if err != nil {
		return nil, err
	}
	ids := make([]string, len(entries))
	for index, entry := range entries {
		ids[index], _, _ = strings.Cut(entry.Name(), ".")
	}
	slices.Sort(ids)
	return slices.Compact(ids), nil
}

// ListIDs returns the sorted keys of one of the maps of a Kit.
func ListIDs[Value any](valueByID map[string]Value) []string {
	return slices.Sorted(maps.Keys(valueByID))
}

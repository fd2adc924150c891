package figure

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"lullaleaf/server/internal/book"
	"lullaleaf/server/internal/illustrator/kit"
	"lullaleaf/server/internal/illustrator/picturetest"
	"lullaleaf/server/internal/raster"
)

// maxCoveredShare permits a whisker or a strand of hair over the edge of a face.
const maxCoveredShare = 0.05

// markerColor is not a color of the kit.
var markerColor = raster.Color{G: 255}

// measureCoveredShare returns the share of the marker-colored shapes of drawing, within the features
// of face, that later shapes cover.
func measureCoveredShare(drawing raster.Drawing, face raster.Circle) float64 {
	var markedShapes raster.Drawing
	for index := range drawing {
		if picturetest.ListColors(drawing[index : index+1])[0] == markerColor {
			markedShapes = append(markedShapes, drawing[index])
		}
	}
	actualPixels := picturetest.SamplePixels(drawing, getFeatures(face))
	coveredCount := 0
	for index, expected := range picturetest.SamplePixels(markedShapes, getFeatures(face)) {
		if actual := actualPixels[index]; expected.A > 128 && max(actual.R, actual.B) > 16 {
			coveredCount++
		}
	}
	return float64(coveredCount) / float64(len(actualPixels))
}

// buildMarkedAnimals returns every companion in every mood, filled with markerColor.
func buildMarkedAnimals(builder Builder) map[string]Sprite {
	animalByName := map[string]Sprite{}
	for animalID := range builder.parts.Companions {
		for _, mood := range kit.Moods {
			animal := builder.BuildAnimal(animalID, mood)
			animal.Drawing = animal.Drawing.MapColors(func(raster.Color) raster.Color { return markerColor })
			animalByName[mood+" "+animalID] = animal
		}
	}
	return animalByName
}

func TestNoSeatCoversTheCompanionsFace(t *testing.T) {
	t.Parallel()
	builder := newTestBuilder(t)
	for name, animal := range buildMarkedAnimals(builder) {
		for seatID := range builder.parts.Seats {
			seat := builder.BuildSeat(seatID, newChild("stand"), &animal)

			assert.Less(t, measureCoveredShare(seat.Drawing, seat.Faces[1]), maxCoveredShare, "%s in %s", name, seatID)
		}
	}
}

func TestNoCompanionInASeatCoversTheChildsFace(t *testing.T) {
	t.Parallel()
	builder := newTestBuilder(t)
	for seatID := range builder.parts.Seats {
		alone := builder.BuildSeat(seatID, newChild("offer"), nil)
		for name, animal := range buildMarkedAnimals(builder) {
			shared := builder.BuildSeat(seatID, newChild("offer"), &animal)

			actual := picturetest.MeasureDifference(alone.Drawing, shared.Drawing, getFeatures(alone.Faces[0]))
			assert.Zero(t, actual, "%s in %s", name, seatID)
		}
	}
}

func TestASittingPoseDoesNotLowerTheFaceBehindTheSeat(t *testing.T) {
	t.Parallel()
	builder := newTestBuilder(t)
	expected := builder.BuildSeat("boat", newChild("stand"), nil).Faces

	actual := builder.BuildSeat("boat", newChild("sit"), nil).Faces

	assert.Equal(t, expected, actual)
}

func TestACuddleCoversNeitherFace(t *testing.T) {
	t.Parallel()
	builder := newTestBuilder(t)
	alone := builder.BuildPerson(newChild("hug"))
	for name, animal := range buildMarkedAnimals(builder) {
		cuddle := builder.BuildCuddle(newChild(PoseEmbrace), animal)

		assert.Less(t, picturetest.MeasureDifference(alone.Drawing, cuddle.Drawing, getFeatures(cuddle.Faces[0])), maxCoveredShare, name)
		assert.Less(t, measureCoveredShare(cuddle.Drawing, cuddle.Faces[1]), maxCoveredShare, name)
	}
}

func TestTheChildsHairDoesNotCoverThePartnersFace(t *testing.T) {
	t.Parallel()
	builder := newTestBuilder(t)
	for _, ageGroup := range []book.AgeGroup{book.AgeGroupChild, book.AgeGroupElder} {
		child, partner := newChild(PoseEmbrace), newChild(PoseEmbrace)
		child.Avatar.HairStyle, partner.Avatar.AgeGroup, partner.Avatar.Outfit = "bald", ageGroup, "sweater"
		withoutHair := builder.BuildPair(child, partner)
		for _, child.Avatar.HairStyle = range builder.parts.HairStyles {
			pair := builder.BuildPair(child, partner)

			actual := picturetest.MeasureDifference(withoutHair.Drawing, pair.Drawing, getFeatures(pair.Faces[1]))
			assert.Less(t, actual, maxCoveredShare, "%s with %s", child.Avatar.HairStyle, ageGroup)
		}
	}
}

package raster

import (
	"encoding/xml"
	"errors"
	"fmt"
	"math"
	"strconv"
	"strings"
)

// attributeReader consumes the attributes of one element and accumulates their errors.
type attributeReader struct {
	unread map[string]string
	err    error
}

func newAttributeReader(attributes []xml.Attr) *attributeReader {
	unread := make(map[string]string, len(attributes))
	for _, attribute := range attributes {
		unread[attribute.Name.Local] = attribute.Value
	}
	return &attributeReader{unread: unread}
}

func (r *attributeReader) addError(err error) { r.err = errors.Join(r.err, err) }

// getError returns the accumulated errors, and one for each attribute that was never read.
func (r *attributeReader) getError() error {
	err := r.err
	for name := range r.unread {
		err = errors.Join(err, fmt.Errorf("unsupported attribute %q", name))
	}
	return err
}

func (r *attributeReader) readString(name, defaultValue string) string {
	value, isPresent := r.unread[name]
	if !isPresent {
		return defaultValue
	}
	delete(r.unread, name)
	return value
}

// requireValue consumes an attribute of which only one value is supported.
func (r *attributeReader) requireValue(name, expected string) {
	if actual := r.readString(name, ""); actual != expected {
		r.addError(fmt.Errorf("attribute %s is %q, expected %q", name, actual, expected))
	}
}

func (r *attributeReader) parseNumber(text string) float64 {
	number, err := strconv.ParseFloat(text, 64)
	r.addError(err)
	return number
}

func (r *attributeReader) readNumber(name string) float64 {
	return r.parseNumber(r.readString(name, "0"))
}

func (r *attributeReader) readOpacity(name string) float64 {
	return r.parseNumber(r.readString(name, "1"))
}

func (r *attributeReader) readPoint(nameX, nameY string) Point {
	return Point{X: r.readNumber(nameX), Y: r.readNumber(nameY)}
}

func (r *attributeReader) parseColor(text string) Color {
	var color Color
	r.addError(color.UnmarshalText([]byte(text)))
	return color
}

// readTransform supports lists of translate(x y), scale(x y) and rotate(degrees).
func (r *attributeReader) readTransform() Matrix {
	matrix := Identity
	isClosingParenthesis := func(character rune) bool { return character == ')' }
	for operation := range strings.FieldsFuncSeq(r.readString("transform", ""), isClosingParenthesis) {
		name, argumentList, _ := strings.Cut(strings.TrimSpace(operation), "(")
		switch arguments := strings.Fields(argumentList); {
		case name == "translate" && len(arguments) == 2:
			matrix = matrix.Translate(r.parseNumber(arguments[0]), r.parseNumber(arguments[1]))
		case name == "scale" && len(arguments) == 2:
			matrix = matrix.Scale(r.parseNumber(arguments[0]), r.parseNumber(arguments[1]))
		case name == "rotate" && len(arguments) == 1:
			matrix = matrix.Rotate(r.parseNumber(arguments[0]) * math.Pi / 180)
		default:
			r.addError(fmt.Errorf("unsupported transform %s(%s)", name, argumentList))
		}
	}
	return matrix
}

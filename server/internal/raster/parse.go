package raster

import (
	"encoding/xml"
	"errors"
	"fmt"
	"strings"

	"github.com/fyne-io/oksvg"
	"github.com/srwiley/rasterx"
)

type element struct {
	XMLName    xml.Name
	Attributes []xml.Attr `xml:",any,attr"`
	Children   []element  `xml:",any"`
}

type parser struct {
	// gradientByReference has keys of the form url(#id).
	gradientByReference map[string]*gradient
	currentGradient     *gradient
}

// ParseSVG converts an SVG document to a Drawing in its user units, ignoring the viewBox.
// It supports g, path, circle, ellipse and rect, with non-zero fills, round strokes and user-space
// gradients that are defined before use. Any other element or attribute is an error.
func ParseSVG(document []byte) (Drawing, error) {
	var root element
	if err := xml.Unmarshal(document, &root); err != nil {
		return nil, fmt.Errorf("decode XML: %w", err)
	}
	return (&parser{gradientByReference: map[string]*gradient{}}).parseElement(root)
}

func (p *parser) parseElement(node element) (Drawing, error) {
	attributes := newAttributeReader(node.Attributes)
	var drawing Drawing
	switch name := node.XMLName.Local; name {
	case "svg":
		attributes.requireValue("xmlns", svgNamespace)
		attributes.readString("viewBox", "")
	case "defs", "g":
	case "linearGradient":
		p.defineGradient(attributes, &gradient{start: attributes.readPoint("x1", "y1"), end: attributes.readPoint("x2", "y2")})
	case "radialGradient":
		p.defineGradient(attributes, &gradient{start: attributes.readPoint("cx", "cy"), radius: attributes.readNumber("r")})
	case "stop":
		p.addStop(attributes)
	default:
		drawing = p.readShapes(attributes, readPath(name, attributes))
	}
	matrix := attributes.readTransform()
	if err := attributes.getError(); err != nil {
		return nil, fmt.Errorf("parse <%s>: %w", node.XMLName.Local, err)
	}
	for _, child := range node.Children {
		shapes, err := p.parseElement(child)
		if err != nil {
			return nil, err
		}
		drawing = append(drawing, shapes...)
	}
	return drawing.Transform(matrix), nil
}

func (p *parser) defineGradient(attributes *attributeReader, definition *gradient) {
	attributes.requireValue("gradientUnits", "userSpaceOnUse")
	p.gradientByReference["url(#"+attributes.readString("id", "")+")"] = definition
	p.currentGradient = definition
}

func (p *parser) addStop(attributes *attributeReader) {
	if p.currentGradient == nil {
		attributes.addError(errors.New("stop is outside a gradient"))
		return
	}
	p.currentGradient.stops = append(p.currentGradient.stops, gradientStop{
		offset:  attributes.readNumber("offset"),
		color:   attributes.parseColor(attributes.readString("stop-color", "")),
		opacity: attributes.readOpacity("stop-opacity"),
	})
}

func readPath(elementName string, attributes *attributeReader) rasterx.Path {
	switch elementName {
	case "path":
		cursor := oksvg.PathCursor{ErrorMode: oksvg.StrictErrorMode}
		attributes.addError(cursor.CompilePath(attributes.readString("d", "")))
		return cursor.Path
	case "circle":
		radius := attributes.readNumber("r")
		return buildEllipsePath(attributes.readPoint("cx", "cy"), radius, radius)
	case "ellipse":
		return buildEllipsePath(attributes.readPoint("cx", "cy"), attributes.readNumber("rx"), attributes.readNumber("ry"))
	case "rect":
		var path rasterx.Path
		origin, size := attributes.readPoint("x", "y"), attributes.readPoint("width", "height")
		rasterx.AddRect(origin.X, origin.Y, origin.X+size.X, origin.Y+size.Y, 0, &path)
		return path
	default:
		attributes.addError(errors.New("unsupported element"))
		return nil
	}
}

// readShapes returns one shape for the fill of path and one for its stroke, where present.
func (p *parser) readShapes(attributes *attributeReader, path rasterx.Path) Drawing {
	var shapes Drawing
	if paint := attributes.readString("fill", "#000000"); paint != "none" {
		shapes = append(shapes, p.buildShape(attributes, path, paint, "fill-opacity"))
	}
	if paint := attributes.readString("stroke", "none"); paint != "none" {
		attributes.requireValue("stroke-linecap", "round")
		attributes.requireValue("stroke-linejoin", "round")
		stroke := p.buildShape(attributes, path, paint, "stroke-opacity")
		stroke.strokeWidth = attributes.parseNumber(attributes.readString("stroke-width", "1"))
		shapes = append(shapes, stroke)
	}
	if len(path) == 0 {
		return nil
	}
	return shapes
}

func (p *parser) buildShape(attributes *attributeReader, path rasterx.Path, paint, opacityName string) Shape {
	shape := newShape(path)
	shape.opacity = attributes.readOpacity(opacityName)
	if !strings.HasPrefix(paint, "url(") {
		shape.color = attributes.parseColor(paint)
		return shape
	}
	shape.gradient = p.gradientByReference[paint]
	if shape.gradient == nil || len(shape.gradient.stops) == 0 {
		attributes.addError(fmt.Errorf("gradient %s is undefined or has no stops", paint))
	}
	return shape
}

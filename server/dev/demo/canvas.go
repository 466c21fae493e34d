package demo

import (
	"image"
	"image/color"
	"image/draw"
	"math"

	"golang.org/x/image/vector"
)

const (
	canvasWidth  = 800
	canvasHeight = 800
)

type point struct{ x, y float64 }

// canvas draws filled shapes. Colors are 0xRRGGBB.
type canvas struct {
	*image.RGBA
}

func newCanvas() canvas { return canvas{image.NewRGBA(image.Rect(0, 0, canvasWidth, canvasHeight))} }

func convertColor(rgb uint32) color.RGBA {
	return color.RGBA{R: uint8(rgb >> 16), G: uint8(rgb >> 8), B: uint8(rgb), A: 255}
}

// fillGradient paints the rows from top to bottom.
func (c canvas) fillGradient(top, bottom int, topColor, bottomColor uint32) {
	from, to := convertColor(topColor), convertColor(bottomColor)
	for y := top; y < bottom; y++ {
		mix := func(a, b uint8) uint8 { return uint8(int(a) + (int(b)-int(a))*(y-top)/(bottom-top)) }
		row := color.RGBA{R: mix(from.R, to.R), G: mix(from.G, to.G), B: mix(from.B, to.B), A: 255}
		draw.Draw(c.RGBA, image.Rect(0, y, canvasWidth, y+1), image.NewUniform(row), image.Point{}, draw.Src)
	}
}

func (c canvas) fillPolygon(rgb uint32, points ...point) {
	var bounds image.Rectangle
	for _, p := range points {
		bounds = bounds.Union(image.Rect(int(p.x)-1, int(p.y)-1, int(p.x)+2, int(p.y)+2))
	}
	bounds = bounds.Intersect(c.Bounds())
	rasterizer := vector.NewRasterizer(bounds.Dx(), bounds.Dy())
	for index, p := range points {
		x, y := float32(p.x)-float32(bounds.Min.X), float32(p.y)-float32(bounds.Min.Y)
		if index == 0 {
			rasterizer.MoveTo(x, y)
		}
		rasterizer.LineTo(x, y)
	}
	rasterizer.ClosePath()
	rasterizer.Draw(c.RGBA, bounds, image.NewUniform(convertColor(rgb)), image.Point{})
}

// fillCurve fills the closed curve that getPoint traces as t runs from 0 to 1.
func (c canvas) fillCurve(rgb uint32, getPoint func(t float64) point) {
	points := make([]point, 65)
	for index := range points {
		points[index] = getPoint(float64(index) / 64)
	}
	c.fillPolygon(rgb, points...)
}

func (c canvas) fillEllipse(rgb uint32, center point, radiusX, radiusY float64) {
	c.fillCurve(rgb, func(t float64) point {
		return point{center.x + radiusX*math.Cos(2*math.Pi*t), center.y + radiusY*math.Sin(2*math.Pi*t)}
	})
}

// fillCrescent fills the area between two arcs from start to end, which rise by the given heights.
func (c canvas) fillCrescent(rgb uint32, start, end point, outerRise, innerRise float64) {
	c.fillCurve(rgb, func(t float64) point {
		progress, rise := 2*t, outerRise
		if t > 0.5 {
			progress, rise = 2-2*t, innerRise
		}
		return point{start.x + (end.x-start.x)*progress, start.y + (end.y-start.y)*progress - rise*4*progress*(1-progress)}
	})
}

package demo

import (
	"bytes"
	"image/jpeg"
)

type shorePalette struct{ skyTop, skyBottom, hill, sea, sand uint32 }

var (
	noonPalette    = shorePalette{0x8ED2F6, 0xFDEFCB, 0x8CC4C0, 0x1E9FB6, 0xF4DBA6}
	morningPalette = shorePalette{0xB9C3FF, 0xFFDDEB, 0xA9B9EA, 0x4D86DA, 0xF4DBA6}
	fieldPalette   = shorePalette{0xA9E0D2, 0xF1FAE3, 0x93CBA8, 0x3F9F6E, 0x2C7A55}
	sunsetPalette  = shorePalette{0xFF9E6B, 0xFFDFA0, 0xA3A7A5, 0x3A6EA8, 0x2B3C67}
)

// drawScene returns illustration 0 to 7, each of which stands in for a camp photo, as JPEG.
func drawScene(index int) []byte {
	c := newCanvas()
	switch index {
	case 0, 1, 2, 3:
		c.drawShore([]shorePalette{noonPalette, morningPalette, fieldPalette, sunsetPalette}[index], 170+float64(index)*110)
		c.drawPalm(point{620 - float64(index%2)*440, 690})
	case 4:
		c.drawReef(0x35B6D0, 0x13588F)
		c.drawTurtle(point{400, 380})
	case 5, 7:
		c.drawShore(map[int]shorePalette{5: noonPalette, 7: sunsetPalette}[index], 620)
		c.drawBoat(point{360, 540})
	default:
		c.drawReef(0x5FD0C5, 0x1B6FA8)
		for fishIndex, center := range []point{{250, 260}, {480, 340}, {330, 450}, {590, 190}} {
			c.drawFish(center, []uint32{0xFF9248, 0xFFD45E}[fishIndex%2])
		}
	}
	var encoded bytes.Buffer
	check(jpeg.Encode(&encoded, c.RGBA, &jpeg.Options{Quality: 90}))
	return encoded.Bytes()
}

func (c canvas) drawShore(palette shorePalette, sunX float64) {
	c.fillGradient(0, 470, palette.skyTop, palette.skyBottom)
	c.fillEllipse(0xFFFAF0, point{sunX, 230}, 66, 66)
	c.fillCrescent(palette.hill, point{-80, 471}, point{560, 471}, 70, 0)
	c.fillGradient(470, canvasHeight, palette.sea, palette.sea)
	c.fillEllipse(palette.sand, point{330, 860}, 700, 230)
}

func (c canvas) drawPalm(base point) {
	crown := point{base.x + 26, base.y - 300}
	c.fillPolygon(0x6F4A2F, point{base.x - 14, base.y}, point{base.x + 14, base.y}, point{crown.x + 8, crown.y}, point{crown.x - 8, crown.y})
	for _, tip := range []point{{-150, 40}, {-125, -60}, {-70, 105}, {150, 40}, {125, -60}, {80, 100}} {
		c.fillCrescent(0x1C5C4B, crown, point{crown.x + tip.x, crown.y + tip.y}, 44, 14)
	}
}

func (c canvas) drawBoat(keel point) {
	c.fillPolygon(0xFFFFFF, point{keel.x + 6, keel.y - 20}, point{keel.x + 6, keel.y - 290}, point{keel.x + 150, keel.y - 20})
	c.fillPolygon(0xFFC857, point{keel.x - 6, keel.y - 20}, point{keel.x - 6, keel.y - 230}, point{keel.x - 120, keel.y - 20})
	c.fillCrescent(0xCF3F17, point{keel.x - 170, keel.y - 10}, point{keel.x + 190, keel.y - 10}, -4, -62)
}

func (c canvas) drawReef(surface, depth uint32) {
	c.fillGradient(0, canvasHeight, surface, depth)
	for index, x := range []float64{70, 125, 660, 720} {
		c.fillEllipse([]uint32{0x2FA36B, 0xF2788F}[index%2], point{x, 690}, 20, 130-float64(index%2)*45)
		c.fillEllipse(0xC9F1F7, point{560 + x/6, 70 + float64(index)*42}, 7+float64(index)*2, 7+float64(index)*2)
	}
	c.fillEllipse(0xEBD29B, point{400, 880}, 650, 180)
}

func (c canvas) drawTurtle(center point) {
	for _, tip := range []point{{170, 130}, {-190, 95}} {
		c.fillCrescent(0x9BD08A, point{center.x + tip.x/4, center.y}, point{center.x + tip.x, center.y + tip.y}, 20, -40)
	}
	c.fillEllipse(0x9BD08A, point{center.x + 185, center.y - 20}, 58, 42)
	c.fillEllipse(0x12305A, point{center.x + 205, center.y - 30}, 7, 7)
	c.fillCrescent(0x2C7A55, point{center.x - 165, center.y + 10}, point{center.x + 150, center.y + 10}, 135, -28)
	for _, offset := range []point{{-75, -35}, {-5, -70}, {65, -35}} {
		c.fillEllipse(0x4FA075, point{center.x + offset.x, center.y + offset.y}, 30, 24)
	}
}

func (c canvas) drawFish(center point, rgb uint32) {
	c.fillPolygon(rgb, point{center.x - 40, center.y}, point{center.x - 105, center.y - 38}, point{center.x - 105, center.y + 38})
	c.fillEllipse(rgb, center, 68, 42)
	c.fillEllipse(0xFFFFFF, point{center.x - 6, center.y}, 10, 40)
	c.fillEllipse(0x12305A, point{center.x + 38, center.y - 8}, 6, 6)
}

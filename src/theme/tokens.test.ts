import { palette, tones } from './tokens';

function computeLuminance(hex) {
  const [red, green, blue] = [1, 3, 5].map((start) => {
    const channel = parseInt(hex.slice(start, start + 2), 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

const pairs = [
  ...Object.values(tones).map(({ foreground, tint }) => [foreground, tint]),
  ...['text', 'muted', 'brand', 'navy', 'blue', 'green', 'amber', 'violet', 'red'].map((name) => [
    palette[name],
    palette.page,
  ]),
  ...['brandFill', 'navy', 'red', 'pendingBubble'].map((name) => [palette.inverse, palette[name]]),
  [palette.inverseMuted, palette.navy],
];

test.each(pairs)('text in %s on %s has a contrast of 4.5 or more', (foreground, background) => {
  const [darker, lighter] = [foreground, background]
    .map(computeLuminance)
    .sort((first, second) => first - second);

  expect((lighter + 0.05) / (darker + 0.05)).toBeGreaterThanOrEqual(4.5);
});

import { colors, gradients, tones } from './colors';

function getLuminance(hexColor) {
  const [red, green, blue] = hexColor.match(/\w\w/g).map((channel) => {
    const value = parseInt(channel, 16) / 255;
    return value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrastRatio(firstColor, secondColor) {
  const luminances = [getLuminance(firstColor), getLuminance(secondColor)];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

test.each([
  ...Object.values(tones).flatMap(({ foreground, background }) => [
    [foreground, background],
    [foreground, colors.page],
    [colors.textSecondary, background],
  ]),
  ...gradients.header.map((stop) => [colors.textInverse, stop]),
  [colors.textSecondary, colors.control],
  [colors.primary, colors.page],
  [colors.primary, colors.selectedCard],
])('%s on %s meets WCAG AA', (foreground, background) => {
  expect(getContrastRatio(foreground, background)).toBeGreaterThanOrEqual(4.5);
});

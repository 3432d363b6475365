import { describe, expect, it } from 'vitest';
import { darkColors, lightColors } from './colors';

const SURFACES = [
  'background',
  'surface',
  'containerLow',
  'containerHigh',
  'containerOnSurface',
  'accentContainer',
];

const pairWithSurfaces = (names) => names.flatMap((name) => SURFACES.map((other) => [name, other]));

const TEXT_PAIRS = [
  ...pairWithSurfaces([
    'textPrimary',
    'textSecondary',
    'textTertiary',
    'accent',
    'warning',
    'error',
  ]),
  ['onAccentFill', 'accentFill'],
  ['warning', 'warningContainer'],
  ['error', 'errorContainer'],
];

const CONTROL_PAIRS = pairWithSurfaces(['accentStroke', 'accentFill', 'outline']);

function getRelativeLuminance(hexColor) {
  const [red, green, blue] = [1, 3, 5].map((index) => {
    const channel = parseInt(hexColor.slice(index, index + 2), 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrastRatio(...hexColors) {
  const luminances = hexColors.map(getRelativeLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

describe.each([
  ['light', lightColors],
  ['dark', darkColors],
])('the %s theme', (_, colors) => {
  it.each(TEXT_PAIRS)('gives %s text a contrast of 4.5 with %s', (first, second) => {
    expect(getContrastRatio(colors[first], colors[second])).toBeGreaterThanOrEqual(4.5);
  });

  it.each(CONTROL_PAIRS)('gives %s controls a contrast of 3 with %s', (first, second) => {
    expect(getContrastRatio(colors[first], colors[second])).toBeGreaterThanOrEqual(3);
  });
});

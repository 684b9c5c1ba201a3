const MIN_TEXT_CONTRAST = 4.5;
const TINT_WEIGHT = 0.16;
const MIX_STEP_COUNT = 20;
const BLACK = '#000000';
const WHITE = '#FFFFFF';

type Rgb = [red: number, green: number, blue: number];

interface TintColors {
  background: string;
  text: string;
}

function parseHexColor(color: string): Rgb {
  const parseChannel = (index: number): number => parseInt(color.slice(index, index + 2), 16);
  return [parseChannel(1), parseChannel(3), parseChannel(5)];
}

/** Interpolates from `start` (`weight` 0) to `end` (`weight` 1). */
function mixColors(start: string, end: string, weight: number): string {
  const startRgb = parseHexColor(start);
  const endRgb = parseHexColor(end);
  const channels = ([0, 1, 2] as const).map((index) =>
    Math.round(startRgb[index] + (endRgb[index] - startRgb[index]) * weight),
  );
  return `#${channels.map((channel) => channel.toString(16).padStart(2, '0')).join('')}`;
}

function linearizeChannel(channel: number): number {
  const value = channel / 255;
  return value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4;
}

function getRelativeLuminance(color: string): number {
  const [red, green, blue] = parseHexColor(color);
  return (
    0.2126 * linearizeChannel(red) +
    0.7152 * linearizeChannel(green) +
    0.0722 * linearizeChannel(blue)
  );
}

/** The WCAG 2 contrast ratio of two `#RRGGBB` colors, from 1 to 21. */
export function getContrastRatio(first: string, second: string): number {
  const luminances = [getRelativeLuminance(first), getRelativeLuminance(second)];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

/** A tint of `color` over `surface`, and the nearest shade of `color` that meets WCAG AA on it. */
export function getTintColors(color: string, surface: string): TintColors {
  const background = mixColors(surface, color, TINT_WEIGHT);
  const isLight = getContrastRatio(background, BLACK) > getContrastRatio(background, WHITE);
  const maxContrastColor = isLight ? BLACK : WHITE;
  for (let step = 0; step < MIX_STEP_COUNT; step++) {
    const text = mixColors(color, maxContrastColor, step / MIX_STEP_COUNT);
    if (getContrastRatio(text, background) >= MIN_TEXT_CONTRAST) return { background, text };
  }
  return { background, text: maxContrastColor };
}

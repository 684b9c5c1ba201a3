// Estimates for a TagChip, in points. A chip shrinks, so an underestimate only truncates its name.
const NARROW_CHARACTER_WIDTH = 6.6;
const WIDE_CHARACTER_WIDTH = 13;
const MIN_TRUNCATED_CHIP_WIDTH = 90;
const CHIP_SPACING = 22;
const OVERFLOW_LABEL_WIDTH = 18;
/** CJK scripts and emoji start here. */
const FIRST_WIDE_CODE_POINT = 0x2600;

function estimateChipWidth(name: string, fontScale: number): number {
  let textWidth = 0;
  for (const character of name) {
    const isWide = (character.codePointAt(0) ?? 0) >= FIRST_WIDE_CODE_POINT;
    textWidth += isWide ? WIDE_CHARACTER_WIDTH : NARROW_CHARACTER_WIDTH;
  }
  return textWidth * fontScale + CHIP_SPACING;
}

/** How many of the leading tags fit in `width`, with room for a "+2" label if any are omitted. */
export function countFittingTags(names: string[], width: number, fontScale: number): number {
  let usedWidth = 0;
  for (const [index, name] of names.entries()) {
    const chipWidth = estimateChipWidth(name, fontScale);
    const minChipWidth = Math.min(chipWidth, MIN_TRUNCATED_CHIP_WIDTH * fontScale);
    const labelWidth = index < names.length - 1 ? OVERFLOW_LABEL_WIDTH * fontScale : 0;
    if (usedWidth + minChipWidth + labelWidth > width) return index;
    usedWidth += chipWidth;
  }
  return names.length;
}

const BLACK = '#000000';
const WHITE = '#FFFFFF';

/** WCAG 2's relative luminance of a colour written #RRGGBB. */
function luminance(hex: string): number {
  const channel = (start: number): number => {
    const value = parseInt(hex.slice(start, start + 2), 16) / 255;
    return value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4;
  };
  return 0.2126 * channel(1) + 0.7152 * channel(3) + 0.0722 * channel(5);
}

export function contrastRatio(firstHex: string, secondHex: string): number {
  const ratio = (luminance(firstHex) + 0.05) / (luminance(secondHex) + 0.05);
  return Math.max(ratio, 1 / ratio);
}

/** One of pure black and pure white reaches 4.5 on any colour. A softer black would not. */
export function inkOn(fillHex: string): string {
  return contrastRatio(fillHex, BLACK) > contrastRatio(fillHex, WHITE) ? BLACK : WHITE;
}

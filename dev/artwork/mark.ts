/** The mark is drawn in a square of this many units. */
export const MARK_UNITS = 100;

const INK = '#0F172A';

const BODY = `M19 28 H81 a3 3 0 0 1 3 3.3 L78.4 87.2 a12 12 0 0 1 -12 10.8 H33.6
  a12 12 0 0 1 -12 -10.8 L16 31.3 a3 3 0 0 1 3 -3.3 Z`;
const CHAIN = 'M67.2 71.5 C73 85 62 93 49 89.5';

/**
 * Binocle's mark: a bin that peers through a monocle and tips its lid.
 * The monocle is a hole, through which `lensColour` shows.
 */
export function drawMark(lensColour: string): string {
  const monocle = (colour: string): string => `
    <circle cx="50" cy="56" r="19.5" fill="${colour}" />
    <path d="${CHAIN}" fill="none" stroke="${colour}"
      stroke-width="4.2" stroke-linecap="round" stroke-dasharray="0 6.4" />`;

  return `
    <mask id="monocle" maskUnits="userSpaceOnUse" x="0" y="0" width="100" height="100">
      <rect width="100" height="100" fill="white" />${monocle('black')}
    </mask>
    <path d="${BODY}" fill="${INK}" mask="url(#monocle)" />
    ${monocle(lensColour)}
    <mask id="glint" maskUnits="userSpaceOnUse" x="0" y="0" width="100" height="100">
      <rect width="100" height="100" fill="white" />
      <circle cx="56.3" cy="50.7" r="3.4" fill="black" />
    </mask>
    <circle cx="52.5" cy="54.5" r="10.8" fill="${INK}" mask="url(#glint)" />
    <g transform="rotate(-6 14 24)">
      <rect x="10" y="16" width="80" height="9" rx="4.5" fill="${INK}" />
      <rect x="39" y="9" width="22" height="12" rx="4.5" fill="none" stroke="${INK}" stroke-width="5.5" />
    </g>`;
}

import { POSITION_DECIMALS, type Position } from '@binocle/common';

const round = (degrees: number): number => Number(degrees.toFixed(POSITION_DECIMALS));

/** Every position goes through this before it leaves the phone. */
export function roundPosition({ lat, lng }: Position): Position {
  return { lat: round(lat), lng: round(lng) };
}

import { multiplyByRate, RATE_SCALE, scaleRate } from './rate';

/** Returns the price of one copy including tax, in minor units. */
export function calculateGrossPrice(netPrice: number, taxRate: string): number {
  return netPrice + multiplyByRate(netPrice, taxRate);
}

/** Returns the nearest net price. Not every `grossPrice` has an exact one: 999 at 20% has none. */
export function calculateNetPrice(grossPrice: number, taxRate: string): number {
  return Math.round((grossPrice * RATE_SCALE) / (RATE_SCALE + scaleRate(taxRate)));
}

import { memoize } from '../memoize';

/** The fixed-point value of 1. Arithmetic is exact for inputs with up to 9 decimal places. */
export const FIXED_POINT_ONE = 1_000_000_000n;

const FIXED_POINT_FACTOR = Number(FIXED_POINT_ONE);
const DECIMAL_PATTERN = /^(\d+|\d*[.,]\d+)$/;

/** A non-negative rational number. It is not necessarily reduced. */
export interface Fraction {
  numerator: bigint;
  denominator: bigint;
}

/** Memoised, because thousands of grades share few values and the conversion is slow. */
export const toFixedPoint = memoize((value: number): bigint =>
  BigInt(Math.round(value * FIXED_POINT_FACTOR)),
);

/** Rounds half up to `decimalPlaces`. */
export function roundFraction({ numerator, denominator }: Fraction, decimalPlaces = 2): number {
  const factor = 10 ** decimalPlaces;
  return Number((2n * numerator * BigInt(factor) + denominator) / (2n * denominator)) / factor;
}

/** Converts a sum or product of decimals to a number, at the full fixed-point precision. */
export function toExactNumber(fraction: Fraction): number {
  return roundFraction(fraction, 9);
}

/** Parses a non-negative number with a decimal point or comma. Returns null for any other text. */
export function parseDecimal(text: string): number | null {
  const trimmedText = text.trim();
  return DECIMAL_PATTERN.test(trimmedText) ? Number(trimmedText.replace(',', '.')) : null;
}

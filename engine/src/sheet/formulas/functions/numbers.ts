import { dateToSerial } from 'numfmt';
import { DAYS_FROM_1900_TO_1904, type CellValue } from '../../model/values';
import { finite, toDigits, toNumber } from '../convert';
import { DIVISION_BY_ZERO, type Context } from '../operands';
import { power } from '../operators';
import type { Functions, PlainFunction } from './function';

/** Rounds the decimal number that Excel would show, so 19% of 42.50, which in binary is 8.07499…, gives 8.08. */
export function roundTo(number: number, places: number, round = Math.round): number {
  const scale = 10 ** Math.abs(Math.trunc(places));
  const scaled = places < 0 ? Math.abs(number) / scale : Math.abs(number) * scale;
  if (!Number.isFinite(scaled)) return number;
  const whole = Math.sign(number) * round(toDigits(scaled));
  if (whole === 0) return 0;
  return places < 0 ? whole * scale : whole / scale;
}

function numeric(calculate: (a: number, b: number) => CellValue): PlainFunction {
  return {
    params: 'v',
    call: ([a, b], context) => {
      const result = calculate(toNumber(a, context), toNumber(b, context));
      return typeof result === 'number' ? finite(result) : result;
    },
  };
}

function now({ book }: Context): number {
  return (dateToSerial(new Date()) ?? 0) - (book.conventions.uses1904Dates ? DAYS_FROM_1900_TO_1904 : 0);
}

const roundDown = numeric((number, places) => roundTo(number, places, Math.floor));

export const NUMBERS: Functions = {
  ROUND: numeric(roundTo),
  ROUNDUP: numeric((number, places) => roundTo(number, places, Math.ceil)),
  ROUNDDOWN: roundDown,
  TRUNC: roundDown,
  INT: numeric((number) => Math.floor(toDigits(number))),
  ABS: numeric(Math.abs),
  SQRT: numeric(Math.sqrt),
  POWER: numeric(power),
  MOD: numeric((number, divisor) => {
    if (divisor === 0) return DIVISION_BY_ZERO;
    const rest = number % divisor;
    return rest * divisor < 0 ? rest + divisor : rest;
  }),
  NOW: { params: 'v', isVolatile: true, call: (_, context) => now(context) },
  TODAY: { params: 'v', isVolatile: true, call: (_, context) => Math.floor(now(context)) },
};

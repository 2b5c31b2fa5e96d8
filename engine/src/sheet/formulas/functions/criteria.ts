import type { Conventions } from '../../locale/locale';
import { parseTypedNumber, parseTypedValue } from '../../locale/typed-value';
import { CellError, STORABLE_ERRORS, type CellValue } from '../../model/values';
import { compare, compareNumbers, COMPARISONS, hasWildcards, wildcardTest } from '../compare';
import { toDigits } from '../convert';

/** A condition as SUMIF and COUNTIF take it, like 5, ">=10" or "a*". */
export interface Criterion {
  matches: (value: CellValue) => boolean;
  /** Set where exactly the values with this `criterionKey` match. */
  key?: CellValue;
}

/** For equality, case makes no difference and text that reads as a number is that number. */
export function criterionKey(value: CellValue, conventions: Conventions): CellValue {
  if (typeof value === 'number') return toDigits(value);
  if (typeof value !== 'string') return value;
  const number = parseTypedNumber(value, conventions);
  return number ? toDigits(number.value) : value.toLowerCase();
}

export function criterionOf(given: CellValue, conventions: Conventions): Criterion {
  if (typeof given !== 'string') return equalTo(given ?? 0, conventions);
  const [, sign = '', text = ''] = /^(<=|>=|<>|<|>|=)?(.*)$/s.exec(given) ?? [];
  if (given === '') return { matches: (value) => value === null || value === '' };
  if (given === '=') return { matches: (value) => value === null };
  if (given === '<>') return { matches: (value) => value !== null };

  if (text === '') return { matches: () => false };
  const code = text.toUpperCase();
  const wanted = STORABLE_ERRORS.includes(code)
    ? CellError.of(code)
    : parseTypedValue(text, conventions).value;
  const holds = COMPARISONS[sign];
  const equal = equalTo(wanted, conventions);
  if (!holds || sign === '=') return equal;
  if (typeof wanted === 'number') {
    return {
      matches: (value) => (typeof value === 'number' ? holds(compareNumbers(value, wanted)) : sign === '<>'),
    };
  }
  if (sign === '<>') return { matches: (value) => !equal.matches(value) };
  if (wanted instanceof CellError) {
    const rank = (error: CellError): number => STORABLE_ERRORS.indexOf(error.code);
    return { matches: (value) => value instanceof CellError && holds(rank(value) - rank(wanted)) };
  }
  return {
    matches: (value) =>
      typeof value === typeof wanted && typeof value !== 'object' && holds(compare(value, wanted)),
  };
}

function equalTo(wanted: NonNullable<CellValue>, conventions: Conventions): Criterion {
  if (typeof wanted === 'string' && hasWildcards(wanted)) {
    const fits = wildcardTest(wanted);
    return { matches: (value) => typeof value === 'string' && fits(value) };
  }
  const key = criterionKey(wanted, conventions);
  if (typeof key === 'string')
    return { key, matches: (value) => typeof value === 'string' && value.toLowerCase() === key };
  return { key, matches: (value) => value === key || criterionKey(value, conventions) === key };
}

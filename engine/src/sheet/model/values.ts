/** An error value like #N/A. There is one object for each code, so errors compare by identity. */
export class CellError extends Error {
  private static readonly known = new Map<string, CellError>();

  private constructor(readonly code: string) {
    super(code);
  }

  static of(code: string): CellError {
    const error = CellError.known.get(code) ?? new CellError(code);
    CellError.known.set(code, error);
    return error;
  }
}

/** `null` is an empty cell. Dates and times are numbers. */
export type CellValue = number | string | boolean | CellError | null;

/** The errors that a file can hold as a plain value. Newer ones take parts of their own, which Excel adds. */
export const STORABLE_ERRORS = ['#NULL!', '#DIV/0!', '#VALUE!', '#REF!', '#NAME?', '#NUM!', '#N/A'];

export function storable(value: CellValue): CellValue {
  return value instanceof CellError && !STORABLE_ERRORS.includes(value.code)
    ? CellError.of('#VALUE!')
    : value;
}

/** The days between the starts of Excel's two date systems. */
export const DAYS_FROM_1900_TO_1904 = 1462;

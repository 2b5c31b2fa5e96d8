/** An error value like #N/A. There is one object for each code, so errors compare by identity. */
export class CellError {
  private static readonly known = new Map<string, CellError>();

  private constructor(readonly code: string) {}

  static of(code: string): CellError {
    const error = CellError.known.get(code) ?? new CellError(code);
    CellError.known.set(code, error);
    return error;
  }
}

/** `null` is an empty cell. Dates and times are numbers. */
export type CellValue = number | string | boolean | CellError | null;

/** The days between the starts of Excel's two date systems. */
export const DAYS_FROM_1900_TO_1904 = 1462;

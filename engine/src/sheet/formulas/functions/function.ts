import type { Context, Operand } from '../operands';

interface Traits {
  /**
   * A letter for each parameter. The last letter, or those after a "|", repeat.
   * - `v` takes one value. So do `n` and `t`, for which a library function gets it as a number or as text.
   * - `r` takes a reference or an array as it is.
   * - `a` does too, and its argument is calculated as in an array formula.
   * - `s` is like `r`, but a library function gets a text that is given directly as a number.
   * - `d` is like `a`, but a library function gets every text in it as a date.
   */
  params: string;
  /** Its result can be an array, or can be one if its argument is. */
  givesMany?: boolean;
  keepsShape?: boolean;
  isVolatile?: boolean;
  readsAnywhere?: boolean;
  ignoresText?: boolean;
  /** Like SUMIF, it takes its third argument to be as large as its first. */
  stretchesLastArea?: boolean;
}

export interface PlainFunction extends Traits {
  /** An argument that is left empty is `null`. It may throw an error value in place of returning it. */
  call: (args: Operand[], context: Context) => Operand;
}

/** Like IF, it calculates only the arguments that it needs. */
export interface ChoosingFunction extends Traits {
  choose: (argument: (index: number) => Operand, count: number, context: Context) => Operand;
}

export type SheetFunction = PlainFunction | ChoosingFunction;
export type Functions = Record<string, SheetFunction>;

export function kindAt({ params }: Pick<Traits, 'params'>, index: number): string {
  const [fixed = '', repeated = fixed.slice(-1)] = params.split('|');
  return fixed[index] ?? repeated[(index - fixed.length) % repeated.length] ?? 'v';
}

export function takesOneValue(traits: Traits, index: number): boolean {
  return !'rasd'.includes(kindAt(traits, index));
}

export function takesArrays(traits: Traits, index: number): boolean {
  return 'ad'.includes(kindAt(traits, index));
}

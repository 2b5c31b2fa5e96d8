import { CellError, type CellValue } from '../../model/values';
import { compare } from '../compare';
import { toBoolean, toInteger, toPlainValue, toValue } from '../convert';
import { NOT_AVAILABLE, WRONG_VALUE } from '../operands';
import { listedValues } from './aggregates';
import type { ChoosingFunction, Functions, PlainFunction } from './function';

function test(holds: (value: CellValue) => boolean): PlainFunction {
  return { params: 'v', call: ([value], context) => holds(toValue(value, context)) };
}

function fallback(applies: (value: CellValue) => boolean): ChoosingFunction {
  return {
    params: 'vr',
    choose: (argument, _, context) => argument(applies(toValue(argument(0), context)) ? 1 : 0),
  };
}

/** Text and empty cells take no part. */
function combination(combine: (truths: boolean[]) => boolean): PlainFunction {
  return {
    params: 'r',
    call: (args, context) => {
      const truths = args.flatMap((arg) => {
        const lists = listedValues(arg, context);
        if (!lists)
          return typeof arg === 'string' && !/^(true|false)$/i.test(arg) ? [] : toBoolean(arg, context);
        const values = lists
          .flatMap((list) => list.values)
          .filter((value) => value !== null && typeof value !== 'string');
        return values.map((value) => toBoolean(value, context));
      });
      return truths.length > 0 ? combine(truths) : WRONG_VALUE;
    },
  };
}

const isError = (value: CellValue): boolean => value instanceof CellError;

export const LOGIC: Functions = {
  IF: {
    params: 'vr',
    choose: (argument, count, context) => {
      if (toBoolean(argument(0), context)) return argument(1);
      return count > 2 ? argument(2) : false;
    },
  },
  IFS: {
    params: '|vr',
    choose: (argument, count, context) => {
      for (let index = 0; index + 1 < count; index += 2) {
        if (toBoolean(argument(index), context)) return argument(index + 1);
      }
      return NOT_AVAILABLE;
    },
  },
  SWITCH: {
    params: 'v|vr',
    choose: (argument, count, context) => {
      const value = toPlainValue(argument(0), context);
      for (let index = 1; index + 1 < count; index += 2) {
        if (compare(value, toPlainValue(argument(index), context)) === 0) return argument(index + 1);
      }
      return count % 2 === 0 ? argument(count - 1) : NOT_AVAILABLE;
    },
  },
  CHOOSE: {
    params: 'vr',
    choose: (argument, count, context) => {
      const index = toInteger(argument(0), context);
      return index >= 1 && index < count ? argument(index) : WRONG_VALUE;
    },
  },
  IFERROR: fallback(isError),
  IFNA: fallback((value) => value === NOT_AVAILABLE),
  AND: combination((truths) => !truths.includes(false)),
  OR: combination((truths) => truths.includes(true)),
  XOR: combination((truths) => truths.filter(Boolean).length % 2 === 1),
  NOT: { params: 'v', call: ([value], context) => !toBoolean(value, context) },
  ISBLANK: test((value) => value === null),
  ISERROR: test(isError),
  ISERR: test((value) => isError(value) && value !== NOT_AVAILABLE),
  ISNA: test((value) => value === NOT_AVAILABLE),
  ISLOGICAL: test((value) => typeof value === 'boolean'),
  ISNUMBER: test((value) => typeof value === 'number'),
  ISTEXT: test((value) => typeof value === 'string'),
  ISNONTEXT: test((value) => typeof value !== 'string'),
};

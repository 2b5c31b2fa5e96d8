import { referencesIn } from '../formulas/locate';
import { localFormat } from '../locale/display';
import { cornerOf } from '../model/address';
import type { Formula } from '../model/cell';
import { styleIndexAt } from '../model/sheet';
import { BUILT_IN, type NumberFormat } from '../model/style';
import type { Target } from './target';

const BY_FUNCTION: [RegExp, NumberFormat][] = [
  [/^(TODAY|DATE|EDATE|EOMONTH|WORKDAY)\(([^()]|\([^()]*\))*\)([+-]\d+)?$/, BUILT_IN.date],
  [/^NOW\(\)$/, BUILT_IN.dateAndTime],
  [/^TIME\([^()]*\)$/, BUILT_IN.time],
];
const OTHER_FUNCTION = /\b(?!(SUM|AVERAGE|MIN|MAX|ROUND)\()[\w.]+\(/;

/** As in Excel, a formula in a cell without a format shows a date as a date, and a sum of amounts as an amount. */
export function formatForResult(
  { workbook, conventions, calculator }: Target,
  formula: Formula,
): NumberFormat | undefined {
  const { text } = formula;
  if (OTHER_FUNCTION.test(text) || /[/^]/.test(text))
    return BY_FUNCTION.find(([pattern]) => pattern.test(text))?.[1];
  const formats = calculator.evaluator
    .programOf(formula)
    .inputs.flatMap(({ locate }) => referencesIn(locate(formula)))
    .map(({ sheet, area }) => workbook.styles.at(styleIndexAt(sheet, cornerOf(area))).numberFormat);
  const dates = formats.filter((format) => localFormat(format, conventions).info.isDate);
  const amount = formats.find((format) => localFormat(format, conventions).info.type === 'currency');
  return amount ?? (dates.length === 1 && !/[*(]/.test(text) ? dates[0] : undefined);
}

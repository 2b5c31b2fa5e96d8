import { tokenTypes, type AstExpression, type Token } from '@borgar/fx/xlsx';
import { FolioError } from '@folio/contract/errors';
import { functionNamed } from '../formulas/functions/index';
import { loadedLibrary } from '../formulas/functions/lazy-library';
import { parseFormula } from '../formulas/program';
import { prefixFor, sheetNamesIn, splitPrefix } from '../formulas/references';
import { storedTableReference } from '../formulas/table-references';
import { englishTokens } from '../locale/formula-text';
import { sheetNamed } from '../model/workbook';
import { cornerOf } from '../model/address';
import type { Target } from './target';

const MAX_FORMULA_LENGTH = 8192;

/** Functions newer than Excel 2007, which a file marks with "_xlfn." ([MS-XLSX] §2.2.2). So are nearly all with a dot. */
const NEWER =
  `ACOT ACOTH AGGREGATE ANCHORARRAY ARABIC ARRAYTOTEXT BASE BITAND BITLSHIFT BITOR BITRSHIFT BITXOR BYCOL BYROW
  CHOOSECOLS CHOOSEROWS COMBINA CONCAT COT COTH CSC CSCH DAYS DECIMAL DROP ENCODEURL EXPAND FILTERXML FORMULATEXT
  GAMMA GAUSS GROUPBY HSTACK IFNA IFS IMAGE IMCOSH IMCOT IMCSC IMCSCH IMSEC IMSECH IMSINH IMTAN ISFORMULA ISOMITTED
  ISOWEEKNUM LAMBDA LET MAKEARRAY MAP MAXIFS MINIFS MUNIT NUMBERVALUE PDURATION PERCENTOF PERMUTATIONA PHI PIVOTBY
  RANDARRAY REDUCE REGEXEXTRACT REGEXREPLACE REGEXTEST RRI SCAN SEC SECH SEQUENCE SHEET SHEETS SINGLE SORTBY SWITCH
  TAKE TEXTAFTER TEXTBEFORE TEXTJOIN TEXTSPLIT TOCOL TOROW TRIMRANGE UNICHAR UNICODE UNIQUE VALUETOTEXT VSTACK
  WEBSERVICE WRAPCOLS WRAPROWS XLOOKUP XMATCH XOR`.split(/\s+/);
const OLDER_WITH_A_DOT = ['ERROR.TYPE', 'ISO.CEILING', 'NETWORKDAYS.INTL', 'WORKDAY.INTL'];

/** What was typed after "=", as a file holds it. A formula that Excel would not open is refused. */
export function storedFormula(typed: string, target: Target): string {
  const tokens = typed.length <= MAX_FORMULA_LENGTH ? englishTokens(typed, target.conventions) : [];
  const count = (sign: string): number => tokens.filter(({ value }) => value === sign).length;
  // Excel closes brackets that are left open, too.
  while (count('(') > count(')')) tokens.push({ type: tokenTypes.OPERATOR, value: ')' });

  const tree = parseFormula(tokens.map(({ value }) => value).join(''));
  if (!tree || tokens[0]?.type === tokenTypes.FX_PREFIX) throw new FolioError('formulaInvalid');
  const nodes = nodesOf(tree);
  nodes.forEach(requireValid);
  const variables = nodes.flatMap(variablesOf).map((name) => name.toUpperCase());
  return withOperatorsAsCalls(tokens.map((token) => storedToken(token, variables, target))).join('');
}

function nodesOf(node: AstExpression | null): AstExpression[] {
  if (!node) return [];
  const inits = node.type === 'LetExpression' ? node.declarations.map(({ init }) => init) : [];
  const callee =
    node.type === 'CallExpression' && 'body' in node.callee ? [node.callee as unknown as AstExpression] : [];
  const children = [
    ...('arguments' in node ? node.arguments : []),
    ...('body' in node ? [node.body] : []),
    ...inits,
    ...callee,
  ];
  return [node, ...children.flatMap(nodesOf)];
}

function variablesOf(node: AstExpression): string[] {
  if (node.type === 'LetExpression') return node.declarations.map(({ id }) => id.name);
  return node.type === 'LambdaExpression' ? node.params.map(({ name }) => name) : [];
}

function requireValid(node: AstExpression): void {
  if (node.type === 'ArrayExpression' && new Set(node.elements.map((row) => row.length)).size > 1) {
    throw new FolioError('formulaInvalid');
  }
  const name =
    node.type === 'CallExpression' && node.callee.type === 'Identifier' ? node.callee.name.toUpperCase() : '';
  if ('arguments' in node && !loadedLibrary().takesArgumentCount(name, node.arguments.length))
    throw new FolioError('wrongArgumentCount');
}

function storedToken({ type, value }: Token, variables: string[], { workbook, sheet, area }: Target): string {
  const isName = type === tokenTypes.REF_NAMED || type === tokenTypes.FUNCTION;
  if (isName && variables.includes(value.toUpperCase())) return `_xlpm.${value}`;
  if (type === tokenTypes.FUNCTION) return storedFunctionName(value);
  if (type === tokenTypes.BOOLEAN || type === tokenTypes.ERROR) return value.toUpperCase();
  if (type === tokenTypes.STRING) return value;
  if (type === tokenTypes.REF_STRUCT) {
    const stored = storedTableReference(workbook, { sheet, ...cornerOf(area) }, value);
    if (!stored) throw new FolioError('formulaInvalid');
    return stored;
  }
  const [prefix, rest] = splitPrefix(value);
  if (!prefix || /^'?\[\d+\]/.test(prefix)) return value;
  const names = sheetNamesIn(prefix).map((name) => {
    const named = sheetNamed(workbook, name);
    if (!named) throw new FolioError('noSuchSheet', undefined, { name });
    return named.name;
  });
  return prefixFor(...names) + rest;
}

function storedFunctionName(typed: string): string {
  const name = typed.toUpperCase();
  if (name === 'FILTER' || name === 'SORT') return `_xlfn._xlws.${name}`;
  if (NEWER.includes(name)) return `_xlfn.${name}`;
  if (!functionNamed(name)) return typed;
  return name.includes('.') && !OLDER_WITH_A_DOT.includes(name) ? `_xlfn.${name}` : name;
}

/** A file spells A1# and @A1:A9 as functions. */
function withOperatorsAsCalls(words: string[]): string[] {
  return words.map((word, index) => {
    if (word === '#' || word === '@') return '';
    if (words[index + 1] === '#' && word !== ')') return `_xlfn.ANCHORARRAY(${word})`;
    if (words[index - 1] === '@' && word !== '(' && words[index + 1] !== '(') return `_xlfn.SINGLE(${word})`;
    if (words[index + 1] === '#' || words[index - 1] === '@') throw new FolioError('formulaInvalid');
    return word;
  });
}

import type {
  AstExpression,
  BinaryExpression,
  CallExpression,
  LambdaExpression,
  LetExpression,
  ReferenceIdentifier,
  UnaryExpression,
} from '@borgar/fx/xlsx';
import type { Address } from '../model/address';
import type { Sheet } from '../model/sheet';
import { CellError } from '../model/values';
import { sheetNamed, type DefinedName, type Workbook } from '../model/workbook';
import { arrayOf, callOf, lambdaCallOf, lambdaOf, letOf } from './calls';
import { dereferenced, intersected } from './convert';
import { sumAreaFor } from './functions/conditional';
import { takesArrays, takesOneValue, type SheetFunction } from './functions/function';
import { functionNamed } from './functions/index';
import { combineReferences, rangeLocator, tableLocator, tableNamed, type Locator } from './locate';
import { CANNOT_COMPUTE, Lambda, WRONG_NAME, type Evaluate, type Operand } from './operands';
import { LAST_STEP_OPERATORS, operation, OPERATORS } from './operators';
import { parseFormula, withoutFilePrefixes, type Input, type Program } from './program';
import { sheetNamesIn, splitPrefix } from './references';

interface Part {
  evaluate: Evaluate;
  /** Whether it can give more than one value. */
  isMany?: boolean;
  /** Set for a plain reference. */
  input?: Input;
}

/** Where in a formula something stands. */
interface Scope {
  home: Address;
  /** In an array formula, or inside an argument that always takes arrays. */
  takesArrays: boolean;
  /** The variables of LET and LAMBDA, with whether each can hold more than one value. */
  variables: ReadonlyMap<string, boolean | undefined>;
}

const UNKNOWN: Part = {
  evaluate: () => {
    throw CANNOT_COMPUTE;
  },
};
const constant = (value: Operand): Part => ({ evaluate: () => value });
const keyOf = (name: string): string => withoutFilePrefixes(name).toUpperCase();
const number = (value: number): AstExpression => ({ type: 'Literal', value, raw: '' });

/** `text` is written for the cell at `home`. What can't be compiled gives a program that can't compute. */
export function compile(
  workbook: Workbook,
  sheet: Sheet,
  text: string,
  home: Address,
  takesArrays: boolean,
): Program {
  const compiler = new Compiler(workbook, sheet);
  const { evaluate, isMany = false } = compiler.text(text, { home, takesArrays, variables: new Map() });
  return { ...compiler.facts, evaluate, usesArrays: compiler.facts.usesArrays || isMany };
}

/** Turns a syntax tree into closures, and notes on the way what the formula reads. */
class Compiler {
  readonly facts: Omit<Program, 'evaluate'> = {
    inputs: [],
    readsAnywhere: false,
    isVolatile: false,
    usesArrays: false,
  };
  private readonly names = new Map<DefinedName, Part>();

  constructor(
    private readonly workbook: Workbook,
    private readonly sheet: Sheet,
  ) {}

  text(text: string, scope: Scope): Part {
    const tree = parseFormula(text);
    if (!tree) this.facts.readsAnywhere = true;
    if (tree?.type === 'BinaryExpression') return this.binary(tree, scope, LAST_STEP_OPERATORS);
    return tree ? this.part(tree, scope) : UNKNOWN;
  }

  private part(node: AstExpression | null | undefined, scope: Scope): Part {
    switch (node?.type) {
      case undefined:
        return constant(null);
      case 'Literal':
        return constant(node.value);
      case 'ErrorLiteral':
        return constant(CellError.of(node.value));
      case 'ArrayExpression':
        return {
          evaluate: arrayOf(node.elements.map((row) => row.map((one) => this.single(one, scope).evaluate))),
          isMany: true,
        };
      case 'ReferenceIdentifier':
        return this.reference(node, scope);
      case 'UnaryExpression':
        return this.unary(node, scope);
      case 'BinaryExpression':
        return this.binary(node, scope);
      case 'CallExpression':
        return this.call(node, scope);
      case 'LetExpression':
        return this.let(node, scope);
      case 'LambdaExpression':
        return this.lambda(node, scope);
    }
  }

  /** A part in a place that takes one value. */
  private single(node: AstExpression | null | undefined, scope: Scope): Part {
    const { evaluate, isMany } = this.part(node, scope);
    if (isMany && !scope.takesArrays) this.facts.usesArrays = true;
    const narrow = scope.takesArrays ? dereferenced : intersected;
    return { evaluate: (context) => narrow(evaluate(context), context), isMany };
  }

  private reference({ kind, value }: ReferenceIdentifier, scope: Scope): Part {
    // "[0]" is this workbook. Others are not at hand, and "A:.A" depends on where the sheet's data ends.
    const text = value.replace(/^\[0\]!/, '');
    if (/^'?\[/.test(splitPrefix(text)[0]) || (kind !== 'table' && /\.:|:\./.test(splitPrefix(text)[1])))
      return UNKNOWN;
    if (kind === 'name') return this.name(text, scope);
    return this.located(
      kind === 'table' ? tableLocator(this.workbook, text) : rangeLocator(this.workbook, text, scope.home),
    );
  }

  private located({ locate, isOneCell }: Locator): Part {
    const input = { locate, ignoresText: false };
    this.facts.inputs.push(input);
    return { evaluate: locate, isMany: !isOneCell, input };
  }

  private name(text: string, scope: Scope, otherwise = constant(WRONG_NAME)): Part {
    const { workbook } = this;
    const [prefix, name] = splitPrefix(text);
    const key = keyOf(name);
    if (scope.variables.has(key))
      return { evaluate: ({ variables }) => variables?.get(key) ?? null, isMany: scope.variables.get(key) };

    const owner = workbook.sheets.indexOf(sheetNamed(workbook, sheetNamesIn(prefix)[0] ?? '') ?? this.sheet);
    const candidates = workbook.settings.names.filter(
      (one) => one.name.toUpperCase().replace(/^_XLNM\./, '') === key.replace(/^_XLNM\./, ''),
    );
    const defined =
      candidates.find((one) => one.scope === owner) ?? candidates.find((one) => one.scope === undefined);
    if (defined) return this.definedName(defined);
    if (tableNamed(workbook, name)) return this.located(tableLocator(workbook, `${name}[#Data]`));
    const passed = /^_xleta\./i.test(name) ? functionNamed(key) : undefined;
    if (!passed) return otherwise;
    return {
      evaluate: (context) =>
        new Lambda((args) =>
          callOf(
            passed,
            args.map((arg) => () => arg),
          )(context),
        ),
    };
  }

  /** The part is listed before it is compiled, because a named LAMBDA can call itself. */
  private definedName(defined: DefinedName): Part {
    const part = this.names.get(defined) ?? { ...UNKNOWN };
    if (!this.names.has(defined)) {
      this.names.set(defined, part);
      Object.assign(
        part,
        this.text(defined.formula, { home: { row: 0, column: 0 }, takesArrays: true, variables: new Map() }),
      );
    }
    return {
      evaluate: (context) => part.evaluate(context),
      isMany: part.isMany,
      input: part.input && { ...part.input },
    };
  }

  private unary({ operator, arguments: operands }: UnaryExpression, scope: Scope): Part {
    if (operator === '+') return this.part(operands[0], scope);
    if (operator === '-') return this.binary({ operator: '*', arguments: [...operands, number(-1)] }, scope);
    if (operator === '%') return this.binary({ operator: '/', arguments: [...operands, number(100)] }, scope);
    const name = operator === '@' ? 'SINGLE' : 'ANCHORARRAY';
    return this.call({ callee: { type: 'Identifier', name }, arguments: operands }, scope);
  }

  private binary(
    { operator, arguments: [left, right] }: Pick<BinaryExpression, 'operator' | 'arguments'>,
    scope: Scope,
    operators = OPERATORS,
  ): Part {
    const calculate = operators[operator];
    if (calculate) {
      const [a, b] = [this.single(left, scope), this.single(right, scope)];
      return { evaluate: operation(calculate, a.evaluate, b.evaluate), isMany: a.isMany || b.isMany };
    }
    if (operator === ':') this.facts.readsAnywhere = true;
    const [a, b] = [this.part(left, scope), this.part(right, scope)];
    return {
      evaluate: (context) => combineReferences(operator, a.evaluate(context), b.evaluate(context)),
      isMany: true,
    };
  }

  private call(
    node: { callee: CallExpression['callee'] | AstExpression; arguments: AstExpression[] },
    scope: Scope,
  ): Part {
    const { callee } = node;
    const isBuiltIn = callee.type === 'Identifier' && !scope.variables.has(keyOf(callee.name));
    const builtIn = isBuiltIn ? functionNamed(keyOf(callee.name)) : undefined;
    if (builtIn) return this.builtInCall(builtIn, node.arguments, scope);
    // A function that we don't know may be a macro's or a newer one. Its arguments still count as inputs.
    const target =
      callee.type === 'Identifier' ? this.name(callee.name, scope, UNKNOWN) : this.part(callee, scope);
    const args = node.arguments.map((arg) => this.part(arg, scope).evaluate);
    return { evaluate: lambdaCallOf(target.evaluate, args), isMany: target !== UNKNOWN };
  }

  private builtInCall(called: SheetFunction, nodes: AstExpression[], scope: Scope): Part {
    const { facts } = this;
    let isMany = called.givesMany;
    const args = nodes.map((node, index) => {
      const takesMany = !takesOneValue(called, index);
      const arg = takesMany
        ? this.part(node, { ...scope, takesArrays: scope.takesArrays || takesArrays(called, index) })
        : this.single(node, scope);
      if (!takesMany || 'choose' in called || called.keepsShape) isMany ||= arg.isMany;
      if (arg.input && called.ignoresText) arg.input.ignoresText = true;
      return arg;
    });
    facts.isVolatile ||= called.isVolatile === true;
    facts.readsAnywhere ||= called.readsAnywhere === true;

    const [tested, , summed] = args;
    if (called.stretchesLastArea && tested && summed) {
      const [a, b] = [tested.input, summed.input];
      if (a && b)
        facts.inputs.push({
          locate: (place) => sumAreaFor(a.locate(place), b.locate(place)),
          ignoresText: true,
        });
      else facts.readsAnywhere = true;
    }
    return {
      evaluate: callOf(
        called,
        args.map((arg) => arg.evaluate),
      ),
      isMany,
    };
  }

  private let({ declarations, body }: LetExpression, outer: Scope): Part {
    let scope = outer;
    const bindings = declarations.map(({ id, init }): [string, Evaluate] => {
      const { evaluate, isMany } = this.part(init, scope);
      scope = { ...scope, variables: new Map(scope.variables).set(keyOf(id.name), isMany) };
      return [keyOf(id.name), evaluate];
    });
    const { evaluate, isMany } = this.part(body, scope);
    return { evaluate: letOf(bindings, evaluate), isMany };
  }

  private lambda({ params, body }: LambdaExpression, scope: Scope): Part {
    const keys = params.map(({ name }) => keyOf(name));
    const variables = new Map([...scope.variables, ...keys.map((key) => [key, true] as const)]);
    return { evaluate: lambdaOf(keys, this.part(body, { ...scope, takesArrays: true, variables }).evaluate) };
  }
}

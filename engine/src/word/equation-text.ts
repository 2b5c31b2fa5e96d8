import { attribute, child, childElements, localName, type XmlElement } from '../ooxml/xml';

/** An equation on one line, like "(a+b)/2". Its characters alone would make 12 of a half. */
export function equationText(equation: XmlElement): string {
  return linear(equation).replace(/\s+/g, ' ').replaceAll('( ', '(').replaceAll(' )', ')').trim();
}

/** The elements are those of ECMA-376 part 1, 22.1.2. Spaces keep their digits apart from the ones around them. */
function linear(element: XmlElement | undefined): string {
  if (!element) return '';
  const name = localName(element);
  const part = (partName: string): string => linear(child(element, partName)).trim();
  const setting = (key: string): string | undefined =>
    attribute(child(child(element, `${name}Pr`), key), 'val');
  const marked = (mark: string, text: string): string => text && mark + grouped(text);
  const scripts = (): string => marked('_', part('sub')) + marked('^', part('sup'));

  switch (name) {
    case 't':
      return element.text;
    case 'del':
    case 'moveFrom':
      return '';
    case 'f':
      return ` ${grouped(part('num'))}${setting('type') === 'noBar' ? '¦' : '/'}${grouped(part('den'))} `;
    case 'sSub':
    case 'sSup':
    case 'sSubSup':
      return `${part('e')}${scripts()} `;
    case 'sPre':
      return ` ${scripts()} ${part('e')}`;
    case 'nary':
      return `${setting('chr') ?? '∫'}${scripts()} ${part('e')}`;
    case 'limLow':
    case 'limUpp':
      return `${part('e')}${marked(name === 'limLow' ? '_' : '^', part('lim'))} `;
    case 'func':
      return `${part('fName')} ${part('e')}`;
    case 'rad':
      return `√(${[part('deg'), part('e')].filter(Boolean).join('&')})`;
    case 'd':
      return `${setting('begChr') ?? '('}${joined(element, 'e', setting('sepChr') ?? '|')}${setting('endChr') ?? ')'}`;
    case 'm':
      return joined(element, 'mr', '; ');
    case 'mr':
      return joined(element, 'e', ', ');
    case 'eqArr':
      return joined(element, 'e', '; ');
    case 'oMathPara':
      return joined(element, 'oMath', '; ');
    default:
      return childElements(element).map(linear).join('');
  }
}

function joined(parent: XmlElement, name: string, separator: string): string {
  return childElements(parent, name).map(linear).join(separator);
}

/** In brackets, unless it is one number or one letter. */
function grouped(text: string): string {
  return /^([\d.,]+|\p{L})$/u.test(text) ? text : `(${text})`;
}

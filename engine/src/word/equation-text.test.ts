import { parsePart } from '../ooxml/xml';
import { equationText } from './equation-text';

const text = (characters: string) => `<r><t>${characters}</t></r>`;
const fraction = (above: string, below: string) =>
  `<f><num>${text(above)}</num><den>${text(below)}</den></f>`;

test.each([
  ['1/2', fraction('1', '2')],
  ['3 1/2', text('3') + fraction('1', '2')],
  ['(a+b)/(2c)', fraction('a+b', '2c')],
  ['10^3', `<sSup><e>${text('10')}</e><sup>${text('3')}</sup></sSup>`],
  ['2√(9)', `${text('2')}<rad><deg/><e>${text('9')}</e></rad>`],
  ['2(3+4)', `${text('2')}<d><e>${text('3+4')}</e></d>`],
  ['1, 2', `<m><mr><e>${text('1')}</e><e>${text('2')}</e></mr></m>`],
  ['60', `<del>${text('30')}</del><ins>${text('60')}</ins>`],
])('the equation %s keeps its numbers as text', (expected, content) => {
  expect(equationText(parsePart(`<oMath>${content}</oMath>`))).toBe(expected);
});

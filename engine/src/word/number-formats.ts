const ROMAN: [number, string][] = [
  [1000, 'M'],
  [900, 'CM'],
  [500, 'D'],
  [400, 'CD'],
  [100, 'C'],
  [90, 'XC'],
  [50, 'L'],
  [40, 'XL'],
  [10, 'X'],
  [9, 'IX'],
  [5, 'V'],
  [4, 'IV'],
  [1, 'I'],
];

/** Word's own limit for a list's number. */
const LARGEST_SPELLED = 32_767;

const ALPHABETS: Record<string, string> = {
  lowerLetter: 'abcdefghijklmnopqrstuvwxyz',
  upperLetter: 'ABCDEFGHIJKLMNOPQRSTUVWXYZ',
  russianLower: 'абвгдежзиклмнопрстуфхцчшщыэюя',
  russianUpper: 'АБВГДЕЖЗИКЛМНОПРСТУФХЦЧШЩЫЭЮЯ',
  arabicAlpha: 'أبتثجحخدذرزسشصضطظعغفقكلمنهوي',
  hebrew2: 'אבגדהוזחטיכלמנסעפצקרשת',
  ideographTraditional: '甲乙丙丁戊己庚辛壬癸',
  chicago: '*†‡§',
};

function roman(number: number): string {
  const step = ROMAN.find(([value]) => value <= number);
  return step ? step[1] + roman(number - step[0]) : '';
}

function chinese(number: number): string {
  const digit = (value: number): string => '一二三四五六七八九'.charAt(value - 1);
  const tens = Math.floor(number / 10);
  if (tens === 0) return digit(number);
  return `${tens > 1 ? digit(tens) : ''}十${digit(number % 10)}`;
}

/** Spells a list's or note's number in one of Word's formats. One that is not known here gives digits. */
export function formatNumber(number: number, format = 'decimal'): string {
  if (format === 'none') return '';
  if (format === 'decimalZero') return String(number).padStart(2, '0');
  if (number < 1 || number > LARGEST_SPELLED) return String(number);

  const alphabet = ALPHABETS[format];
  // After z come aa, bb and cc.
  if (alphabet)
    return alphabet.charAt((number - 1) % alphabet.length).repeat(Math.ceil(number / alphabet.length));
  if (format === 'upperRoman') return roman(number);
  if (format === 'lowerRoman') return roman(number).toLowerCase();
  if (format.startsWith('decimalEnclosedCircle') && number <= 20) return String.fromCharCode(0x245f + number);
  if (/^(chinese|japanese|taiwanese)Counting/.test(format) && number < 100) return chinese(number);
  return String(number);
}

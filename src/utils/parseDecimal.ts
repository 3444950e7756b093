const DIGIT = /\p{Nd}/u;
// The comma, then the Arabic and full-width marks.
const DECIMAL_MARKS = ',\u066b\u060c\uff0c\uff0e';

/** Digits of any script with at most one decimal mark. Null for anything else. */
export function parseDecimal(text: string): number | null {
  const number = [...text.trim()].map(toAscii).join('');
  return /^(\d+(\.\d*)?|\.\d+)$/.test(number) ? Number(number) : null;
}

function toAscii(character: string): string {
  if (DECIMAL_MARKS.includes(character)) return '.';
  return DIGIT.test(character) ? String(digitValue(character)) : character;
}

/** Unicode keeps each script's digits together, in order from 0 to 9. */
function digitValue(digit: string): number {
  const code = digit.codePointAt(0) ?? 0;
  let zero = code;
  while (DIGIT.test(String.fromCodePoint(zero - 1))) zero -= 1;
  return (code - zero) % 10;
}

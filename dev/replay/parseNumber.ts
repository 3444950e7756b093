/** A comma is refused: in "6,706" metres it could mark decimals or thousands. */
export function parseNumber(text: string, what: string): number {
  const number = text.trim() === '' ? NaN : Number(text);
  if (Number.isFinite(number)) return number;
  const hint = text.includes(',') ? ' with no comma and a dot for decimals' : '';
  throw new Error(`${what} must be a number${hint}, not ${JSON.stringify(text)}`);
}

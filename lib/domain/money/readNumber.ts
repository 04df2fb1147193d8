import { Refusal } from '../budget';
import { AMOUNT_LIMIT, AMOUNT_LIMIT_TEXT } from './arithmetic';
import { CURRENCIES, type Currency } from './currencies';
import type { NumberStyle } from './numberStyle';

export const NOT_AN_AMOUNT = 'That is not an amount.';
export const TOO_LARGE = `The amount must be below ${AMOUNT_LIMIT_TEXT}.`;
export const NEGATIVE = 'The amount cannot be negative.';

export const noDecimals = (currency: Currency): string =>
  `The currency has no decimal places (${currency.code}).`;

const IN_THREES = /^[1-9]\d{0,2}([., '])\d{3}(\1\d{3})*$/;
const IN_LAKHS = /^[1-9]\d?([., '])(\d{2}\1)+\d{3}$/;

const groupMarkOf = (text: string): string | undefined => (IN_THREES.exec(text) ?? IN_LAKHS.exec(text))?.[1];

const isSignOf = (currency: Currency, sign: string): boolean =>
  [currency.symbol, currency.code, currency.code.slice(0, 2) + currency.symbol].some(
    (own) => own.toLowerCase() === sign.toLowerCase(),
  );

function withoutSign(text: string, currency: Currency): string {
  const [, before = '', number = '', after = ''] = /^([^\d.,]*)(.*?)([^\d.,]*)$/.exec(text) ?? [];
  for (const sign of [before.trim(), after.trim()]) {
    if (!sign || isSignOf(currency, sign)) continue;
    const foreign = number && CURRENCIES.some((other) => isSignOf(other, sign));
    throw new Refusal(
      foreign ? `${sign} is the sign of another currency, not ${currency.code}.` : NOT_AN_AMOUNT,
    );
  }
  return number;
}

function isWholeNumber(text: string, style: NumberStyle): boolean {
  const mark = groupMarkOf(text);
  if (!mark) return /^\d+$/.test(text);
  // One dot or comma before three digits could as well be a decimal mark.
  if (text.indexOf(mark) !== text.lastIndexOf(mark)) return true;
  return mark === ',' ? style.group === ',' : mark !== '.';
}

function splitAtDecimalMark(text: string, currency: Currency): [whole: string, decimals: string] {
  const [, whole = '', mark, decimals = ''] = /^(.*)([.,])(\d*)$/.exec(text) ?? [];
  const groupMark = groupMarkOf(whole);
  const wellFormed = groupMark ? groupMark !== mark : /^\d*$/.test(whole);
  if (!mark || !wellFormed || !(whole + decimals)) throw new Refusal(NOT_AN_AMOUNT);
  if (decimals.length > 2) {
    const cause = currency.minorDigits ? 'Use at most 2 decimal places.' : noDecimals(currency);
    throw new Refusal(groupMarkOf(text) ? `${cause} For thousands, type ${whole}${decimals}.` : cause);
  }
  return [whole, decimals];
}

/** Reads one typed number as hundredths. What could be read two ways is refused. */
export function readHundredths(typed: string, currency: Currency, style: NumberStyle): bigint {
  const text = withoutSign(typed, currency);
  const [whole, decimals] = isWholeNumber(text, style) ? [text, ''] : splitAtDecimalMark(text, currency);
  const hundredths = BigInt(whole.replace(/\D/g, '') + decimals.padEnd(2, '0'));
  if (hundredths >= AMOUNT_LIMIT * 100n) throw new Refusal(TOO_LARGE);
  return hundredths;
}

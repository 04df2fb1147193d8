import { Refusal } from '../budget';
import { divideHalfUp, isBelowLimit, minorPerUnit } from './arithmetic';
import { currencyOf } from './currencies';
import { evaluate } from './evaluate';
import { DEVICE_STYLE, withLatinDigits, type NumberStyle } from './numberStyle';
import { NEGATIVE, noDecimals, readHundredths, TOO_LARGE } from './readNumber';

export type Reading = { minor: number; problem?: undefined } | { minor?: undefined; problem: string };

export const MAX_ENTRY_LENGTH = 120;

const FULL_WIDTH_OFFSET = 0xfee0;

function tokensOf(typed: string): string[] {
  return withLatinDigits(typed)
    .replace(/[\uff01-\uff5e]/g, (wide) => String.fromCharCode(wide.charCodeAt(0) - FULL_WIDTH_OFFSET))
    .replace(/[\u200b-\u200f\u202a-\u202e\u2066-\u2069]/g, '') // invisible marks that come with pasted text
    .replace(/\s/g, ' ')
    .replace(/￥/g, '¥')
    .replace(/’/g, "'")
    .replace(/[−–]/g, '-')
    .replace(/÷/g, '/')
    .replace(/×/g, '*')
    .replace(/([\d)] *)x(?= *[\d.,(])/gi, '$1*')
    .split(/([-+*/()])/)
    .map((token) => token.trim())
    .filter(Boolean);
}

function minorUnitsOf(typed: string, code: string, style: NumberStyle): number {
  if (typed.length > MAX_ENTRY_LENGTH) {
    throw new Refusal(`The entry is too long: use at most ${MAX_ENTRY_LENGTH} characters.`);
  }
  const tokens = tokensOf(typed);
  if (!tokens.length) throw new Refusal('An amount is needed.');

  const currency = currencyOf(code);
  let operands = 0;
  const [numerator, denominator] = evaluate(tokens, (text) => {
    operands++;
    return [readHundredths(text, currency, style), 100n];
  });
  if (numerator < 0n) throw new Refusal(NEGATIVE);

  const scaled = numerator * minorPerUnit(code);
  // Only the result of a sum is rounded; a lone number is taken as typed or not at all.
  if (operands === 1 && scaled % denominator !== 0n) throw new Refusal(noDecimals(currency));
  const minor = divideHalfUp(scaled, denominator);
  if (!isBelowLimit(minor, code)) throw new Refusal(TOO_LARGE);
  return Number(minor);
}

/** Reads a typed amount or sum as minor units, or says why not. */
export function parseAmount(typed: string, currency: string, style = DEVICE_STYLE): Reading {
  try {
    return { minor: minorUnitsOf(typed, currency, style) };
  } catch (error) {
    if (error instanceof Refusal) return { problem: error.message };
    throw error;
  }
}

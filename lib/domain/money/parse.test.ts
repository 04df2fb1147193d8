import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { anyCurrency, LOCALES } from '@/testing/arbitraries';
import { cases } from '@/testing/cases/amounts.json';
import { CURRENCIES } from './currencies';
import { formatForTyping, formatMoney, formatNumber } from './format';
import { numberStyleOf } from './numberStyle';
import { parseAmount } from './parse';

const US = { locale: 'en-US', currency: 'USD' };
const MORE_CASES = [
  { ...US, typed: '3 x 4', minor: 1200 },
  { ...US, typed: '20 usd', minor: 2000 },
  { ...US, typed: 'US$5 + $2.50', minor: 750 },
  { ...US, typed: '١٢٫٥', minor: 1250 },
  { ...US, typed: '\u202a1,200.50\u202c', minor: 120050 },
  { ...US, typed: '10−2.5', minor: 750 },
  { ...US, typed: '1.234.567', minor: 123456700 },
  { ...US, typed: 'MX$20x2', currency: 'MXN', minor: 4000 },
  { ...US, typed: '100/3', currency: 'KWD', minor: 33333 },
  { ...US, typed: '10/(1-3)+6', minor: 100 },
  { ...US, typed: '12.345', refused: 'for thousands, type 12345' },
  { ...US, typed: '1234,567', refused: 'at most 2 decimal places' },
  { ...US, typed: '12.345', currency: 'KWD', refused: 'at most 2 decimal places' },
  { ...US, typed: '$20', currency: 'SGD', refused: 'the sign of another currency' },
  { ...US, typed: '5²', refused: 'not an amount' },
  { ...US, typed: '1 2', refused: 'not an amount' },
  { ...US, typed: '2k', refused: 'not an amount' },
  { ...US, typed: '1,234,56', refused: 'not an amount' },
  { ...US, typed: '2(3)', refused: 'not an amount' },
  { ...US, typed: '5**2', refused: 'not an amount' },
  { ...US, typed: '.', refused: 'not an amount' },
  { ...US, typed: '(1+2', refused: 'the sum is unfinished' },
  { ...US, typed: '999999999.99+0.01', refused: 'must be below' },
  { ...US, typed: `${'('.repeat(9)}1${')'.repeat(9)}`, refused: 'nested at most 8' },
  { ...US, typed: '1+'.repeat(61), refused: 'too long' },
];

test.each([...cases, ...MORE_CASES])(
  '“$typed” in $locale, $currency',
  ({ typed, locale, currency, minor, refused }) => {
    const reading = parseAmount(typed, currency, numberStyleOf(locale));
    if (refused) expect(reading.problem.toLowerCase()).toContain(refused);
    else expect(reading).toEqual({ minor });
  },
);

describe.each(LOCALES)('in %s', (locale) => {
  const style = numberStyleOf(locale);

  test('anything typed gives an amount or a reason', () => {
    const keys = fc.string({ unit: fc.constantFrom(..."0123456789.,' +-*/()×÷$€x"), maxLength: 24 });
    fc.assert(
      fc.property(fc.oneof(keys, fc.string({ unit: 'binary' })), anyCurrency, (typed, currency) => {
        const { minor, problem } = parseAmount(typed, currency, style);
        expect(problem ? minor === undefined : Number.isSafeInteger(minor) && minor >= 0).toBe(true);
      }),
      { numRuns: 2000 },
    );
  });

  test('a formatted amount reads back as itself, or is refused', () => {
    const amounts = fc.oneof(fc.nat(2_000_000), fc.nat(999_999_999));
    fc.assert(
      fc.property(
        amounts,
        fc.oneof(anyCurrency, fc.constantFrom(...CURRENCIES.map(({ code }) => code))),
        (minor, currency) => {
          for (const format of [formatMoney, formatNumber]) {
            expect([minor, undefined]).toContain(
              parseAmount(format(minor, currency, style), currency, style).minor,
            );
          }
        },
      ),
      { numRuns: 1000 },
    );
  });

  test('what an editor shows is accepted', () => {
    fc.assert(
      fc.property(fc.nat(99_999_999), anyCurrency, (tens, currency) => {
        expect(parseAmount(formatForTyping(tens * 10, currency, style), currency, style)).toEqual({
          minor: tens * 10,
        });
      }),
    );
  });
});

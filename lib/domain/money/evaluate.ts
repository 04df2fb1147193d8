import { Refusal } from '../budget';
import { NOT_AN_AMOUNT } from './readNumber';

/** An exact fraction. The denominator is always positive. */
export type Fraction = readonly [numerator: bigint, denominator: bigint];

export const MAX_NESTING = 8;
const UNFINISHED = 'The sum is unfinished.';

function combine([a, b]: Fraction, operator: string, [c, d]: Fraction): Fraction {
  if (operator === '+') return [a * d + c * b, b * d];
  if (operator === '-') return [a * d - c * b, b * d];
  if (operator === '*') return [a * c, b * d];
  if (c === 0n) throw new Refusal('Division by zero has no answer.');
  return c < 0n ? [-a * d, -b * c] : [a * d, b * c];
}

/** Works out tokens of + - * / ( ) and operands, multiplying and dividing first. */
export function evaluate(tokens: readonly string[], readOperand: (text: string) => Fraction): Fraction {
  let position = 0;

  const take = (...wanted: string[]): string | undefined =>
    wanted.includes(tokens[position] ?? '') ? tokens[position++] : undefined;

  function chain(first: Fraction, operators: string[], next: () => Fraction): Fraction {
    let value = first;
    for (let operator = take(...operators); operator; operator = take(...operators)) {
      value = combine(value, operator, next());
    }
    return value;
  }

  function operand(depth: number): Fraction {
    const token = tokens[position++];
    if (token === undefined) throw new Refusal(UNFINISHED);
    if (token !== '(') return readOperand(token);
    if (depth === MAX_NESTING) throw new Refusal(`Brackets can be nested at most ${MAX_NESTING} deep.`);
    const value = terms(depth + 1);
    if (!take(')')) throw new Refusal(position < tokens.length ? NOT_AN_AMOUNT : UNFINISHED);
    return value;
  }

  function terms(depth: number): Fraction {
    const product = (): Fraction => chain(operand(depth), ['*', '/'], () => operand(depth));
    const signed = tokens[position] === '-' || tokens[position] === '+';
    return chain(signed ? [0n, 1n] : product(), ['+', '-'], product);
  }

  const value = terms(0);
  if (position < tokens.length) throw new Refusal(NOT_AN_AMOUNT);
  return value;
}

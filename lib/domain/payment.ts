import type { Item } from './budget';
import { AMOUNT_LIMIT_TEXT, isBelowLimit } from './money/arithmetic';
import { currencyOf } from './money/currencies';
import { formatForTyping } from './money/format';
import { parseAmount } from './money/parse';
import { onePayment, scheduled, timesAYear, type Scheduled } from './schedule';

/** An amount as it stands in a form. */
export type TypedPayment = Readonly<{ amount: string; currency: string; times: number }>;

export type Payment = Scheduled & Pick<Item, 'currency'>;

export type PaymentReading =
  { payment: Payment; problem?: undefined } | { payment?: undefined; problem: string };

export function typedPaymentOf(item: Payment): TypedPayment {
  return {
    amount: formatForTyping(onePayment(item), item.currency),
    currency: item.currency,
    times: timesAYear(item),
  };
}

/** The rule of every amount field. `saved` is the item being edited, if any. */
export function readPayment({ amount, currency, times }: TypedPayment, saved?: Payment): PaymentReading {
  // A third decimal cannot be typed, but one that came from a sum or a file may be left as it is.
  const untouched =
    saved &&
    amount === typedPaymentOf(saved).amount &&
    currencyOf(currency).minorDigits === currencyOf(saved.currency).minorDigits;
  const reading = untouched ? { minor: onePayment(saved) } : parseAmount(amount, currency);
  if (reading.minor === undefined) return reading;

  const payment = { ...scheduled(reading.minor, times), currency };
  return isBelowLimit(BigInt(payment.amountMinor), currency)
    ? { payment }
    : { problem: `The year’s ${times} payments together must be below ${AMOUNT_LIMIT_TEXT}.` };
}

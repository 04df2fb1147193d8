import { readPayment, type Payment, type PaymentReading } from '@/lib/domain/payment';
import { MONTHLY, timesProblem } from '@/lib/domain/schedule';

/** Reads an amount field. While the schedule is still being typed, the amount is judged as monthly. */
export function readAmountField(
  amount: string,
  currency: string,
  times: string,
  saved?: Payment,
): PaymentReading {
  return readPayment({ amount, currency, times: timesProblem(times) ? MONTHLY : Number(times) }, saved);
}

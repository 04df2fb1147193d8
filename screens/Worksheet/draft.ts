import type { TypedPayment } from '@/lib/domain/payment';
import type { Entry } from '@/lib/domain/worksheet/entries';
import type { Line } from '@/lib/domain/worksheet/layout';
import { createObservable, type Observable } from '@/store/observable';

/** What has been typed. It lives outside React, so that a keystroke redraws one line and the footer. */
export type Draft = Readonly<{
  entries: Observable<ReadonlyMap<string, Entry>>;
  /** The line that last had the focus, which the footer's keys act on. */
  active: Observable<Line | undefined>;
  typedIn: (line: Line) => TypedPayment;
  edit: (line: Line, changes: Partial<TypedPayment>) => void;
}>;

export function createDraft(): Draft {
  const entries = createObservable<ReadonlyMap<string, Entry>>(new Map());
  const typedIn = (line: Line): TypedPayment => entries.get().get(line.key)?.typed ?? line.start;
  return {
    entries,
    active: createObservable<Line | undefined>(undefined),
    typedIn,
    edit: (line, changes) =>
      entries.set(new Map(entries.get()).set(line.key, { line, typed: { ...typedIn(line), ...changes } })),
  };
}

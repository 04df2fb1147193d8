import { useEffect, useMemo, useState } from 'react';
import { suggest, suggestionPool, type PastItem, type Suggestion } from '@/lib/domain/presets/suggestions';
import { useStore } from '@/store/hooks';

const SHOWN = 4;

/** Names from the library and from the user's own items, which are read once typing starts. */
export function useSuggestions(typed: string, currencies: readonly string[]): Suggestion[] {
  const store = useStore();
  const [past, setPast] = useState<readonly PastItem[]>();
  const needed = typed !== '' || past !== undefined;

  useEffect(() => {
    // Without the user's own items the library still suggests, so a failed read is not reported.
    if (needed) store.pastItems().then(setPast, () => undefined);
  }, [needed, store]);

  const pool = useMemo(
    () => (needed ? suggestionPool(past ?? [], currencies) : []),
    [needed, past, currencies],
  );
  return useMemo(() => suggest(pool, typed, SHOWN), [pool, typed]);
}

import { createContext, useContext, useSyncExternalStore } from 'react';
import type { Store } from './createStore';
import type { Observable } from './observable';
import type { State } from './state';

export const StoreContext = createContext<Store | undefined>(undefined);

export function useStore(): Store {
  const store = useContext(StoreContext);
  if (!store) throw new Error('No store above this component');
  return store;
}

/** `select` must return a part of the value as it is, not a new object. */
export function useObserved<Value, Part>(
  source: Omit<Observable<Value>, 'set'>,
  select: (value: Value) => Part,
): Part {
  return useSyncExternalStore(source.subscribe, () => select(source.get()));
}

export function useStoreState<Part>(select: (state: State) => Part): Part {
  return useObserved(useStore().state, select);
}

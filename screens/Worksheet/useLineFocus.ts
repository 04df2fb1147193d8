import { useEffect, useState, type RefObject } from 'react';
import { Keyboard, type FlatList, type TextInput } from 'react-native';
import type { Draft } from './draft';
import type { Row } from './rows';

export type LineFocus = Readonly<{
  list: RefObject<FlatList<Row> | null>;
  scrollTo: (key: string | undefined) => void;
  register: (key: string, input: TextInput | null) => void;
  /** Focuses a line now or, if the list has not drawn it yet, as soon as it does. */
  focus: (key: string) => void;
  /** Moves on from a line or, with none, to the first. */
  next: (key: string | undefined) => void;
  onScrollToIndexFailed: (failure: { index: number; averageItemLength: number }) => void;
}>;

type Controller = LineFocus & { setRows: (rows: readonly Row[]) => void; stopWaiting: () => void };

const RETRY_MS = 60;

function createController(): Controller {
  const list: LineFocus['list'] = { current: null };
  const inputs = new Map<string, TextInput>();
  let rows: readonly Row[] = [];
  /** The line to focus once it is drawn. */
  let awaited: string | undefined;
  const indexOf = (key: string | undefined): number => rows.findIndex((row) => row.key === key);

  function scrollTo(key: string | undefined): void {
    const index = indexOf(key);
    if (index >= 0) list.current?.scrollToIndex({ index, viewPosition: 0.4, animated: false });
  }

  function focus(key: string): void {
    const input = inputs.get(key);
    awaited = input ? undefined : key;
    scrollTo(key);
    input?.focus();
  }

  return {
    list,
    scrollTo,
    focus,
    setRows(next) {
      rows = next;
      scrollTo(awaited);
    },
    stopWaiting: () => (awaited = undefined),
    register(key, input) {
      if (!input) return void inputs.delete(key);
      inputs.set(key, input);
      // A frame later, once a closing sheet has handed the focus back.
      if (awaited === key) requestAnimationFrame(() => awaited === key && focus(key));
    },
    next(key) {
      const following = rows.slice(indexOf(key) + 1).find((row) => row.type === 'line');
      if (following) focus(following.key);
      else Keyboard.dismiss();
    },
    onScrollToIndexFailed({ index, averageItemLength }) {
      if (!awaited) return;
      list.current?.scrollToOffset({ offset: index * averageItemLength, animated: false });
      setTimeout(() => scrollTo(awaited), RETRY_MS);
    },
  };
}

export function useLineFocus(rows: readonly Row[], draft: Draft): LineFocus {
  const [controller] = useState(createController);
  useEffect(() => controller.setRows(rows), [controller, rows]);

  // Once the user is in a line, one that is drawn late must not take the rest of their digits.
  useEffect(() => draft.active.subscribe(controller.stopWaiting), [controller, draft]);

  useEffect(() => {
    const shown = Keyboard.addListener('keyboardDidShow', () => controller.scrollTo(draft.active.get()?.key));
    return () => shown.remove();
  }, [controller, draft]);

  return controller;
}

import { useEffect, useMemo, useRef, type RefObject } from 'react';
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

const RETRY_MS = 60;

export function useLineFocus(rows: readonly Row[], draft: Draft): LineFocus {
  const list = useRef<FlatList<Row>>(null);
  const latestRows = useRef(rows);
  useEffect(() => {
    latestRows.current = rows;
  }, [rows]);

  const lineFocus = useMemo(() => {
    const inputs = new Map<string, TextInput>();
    let awaited: string | undefined;
    const indexOf = (key: string | undefined): number =>
      latestRows.current.findIndex((row) => row.key === key);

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
      register(key: string, input: TextInput | null) {
        if (!input) return void inputs.delete(key);
        inputs.set(key, input);
        // A frame later, once a closing sheet has handed the focus back.
        if (awaited === key) requestAnimationFrame(() => focus(key));
      },
      next(key: string | undefined) {
        const following = latestRows.current.slice(indexOf(key) + 1).find((row) => row.type === 'line');
        if (following) focus(following.key);
        else Keyboard.dismiss();
      },
      onScrollToIndexFailed({ index, averageItemLength }: { index: number; averageItemLength: number }) {
        if (!awaited) return;
        list.current?.scrollToOffset({ offset: index * averageItemLength, animated: false });
        setTimeout(() => scrollTo(awaited), RETRY_MS);
      },
    };
  }, []);

  useEffect(() => {
    const shown = Keyboard.addListener('keyboardDidShow', () => lineFocus.scrollTo(draft.active.get()?.key));
    return () => shown.remove();
  }, [lineFocus, draft]);

  return lineFocus;
}

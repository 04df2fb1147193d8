import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useEffect, useRef, useState } from 'react';
import { confirmBeforeClosing } from '@/lib/platform/host';
import { describeFailure } from '@/lib/storage/errors';
import { showConfirmation } from '../Sheet/sheets';

export type Saving = Readonly<{
  /** Why the last save failed. */
  failure: string | undefined;
  /** Runs one write at a time. On success it calls `then`, which by default leaves the editor. */
  save: <Result>(write: () => Promise<Result>, then?: (result: Result) => void) => Promise<void>;
}>;

/** Saves an editor's work, and keeps the user from losing it by leaving. */
export function useSaving(dirty: boolean): Saving {
  const navigation = useNavigation();
  const [failure, setFailure] = useState<string>();
  const phase = useRef<'editing' | 'saving' | 'saved'>('editing');

  usePreventRemove(dirty, ({ data }) => {
    const leave = (): void => navigation.dispatch(data.action);
    if (phase.current === 'saved') leave();
    // Back during a save is ignored: the save either leaves by itself or has a failure to show.
    else if (phase.current === 'editing') {
      showConfirmation({
        title: 'Discard your changes?',
        message: 'What you typed has not been saved.',
        action: 'Discard',
        cancel: 'Keep editing',
        run: leave,
      });
    }
  });
  useEffect(() => (dirty ? confirmBeforeClosing() : undefined), [dirty]);

  return {
    failure,
    async save(write, then = () => navigation.goBack()) {
      if (phase.current !== 'editing' || !navigation.isFocused()) return;
      phase.current = 'saving';
      setFailure(undefined);
      try {
        const result = await write();
        phase.current = 'saved';
        if (navigation.isFocused()) then(result);
      } catch (error) {
        setFailure(describeFailure(error));
      } finally {
        phase.current = 'editing';
      }
    },
  };
}

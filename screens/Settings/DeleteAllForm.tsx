import { useState, type ReactElement } from 'react';
import { Button } from '@/components/Button';
import { Field } from '@/components/Field';
import { closeSheet } from '@/components/Sheet/sheets';
import { describeFailure } from '@/lib/storage/errors';
import { useStore } from '@/store/hooks';

const WORD = 'DELETE';

export function DeleteAllForm({ onDeleted }: { onDeleted: () => void }): ReactElement {
  const store = useStore();
  const [typed, setTyped] = useState('');
  const [failure, setFailure] = useState<string>();

  async function deleteAll(): Promise<void> {
    try {
      await store.deleteAllData();
      closeSheet();
      onDeleted();
    } catch (error) {
      setFailure(describeFailure(error, 'Not everything could be deleted. Please try again.'));
    }
  }

  return (
    <>
      <Field
        label={`Type ${WORD} to confirm`}
        autoFocus
        autoCapitalize="characters"
        autoCorrect={false}
        value={typed}
        onChangeText={setTyped}
        error={failure}
      />
      <Button look="danger" title="Delete all data" disabled={typed.trim() !== WORD} onPress={deleteAll} />
      <Button look="secondary" title="Cancel" onPress={closeSheet} />
    </>
  );
}

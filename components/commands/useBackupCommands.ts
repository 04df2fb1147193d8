import { useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';
import { Dimensions } from 'react-native';
import { afterNextFrame } from '@/lib/platform/nextFrame';
import type { ExportFile } from '@/store/backups';
import type { Store } from '@/store/createStore';
import { useStore } from '@/store/hooks';
import { attempt, hideNotice, notify } from '../Notice/notices';
import { showSheet } from '../Sheet/sheets';

const EXPORT_FAILED = 'The backup could not be exported. Please try again.';

async function share(store: Store, file: ExportFile): Promise<void> {
  const { width } = Dimensions.get('window');
  const outcome = await store.shareExport(file, { x: width / 2, y: 80, width: 1, height: 1 });
  // A dismissed share sheet looks like a finished one, so this never says that a copy was saved.
  notify(
    outcome === 'offered'
      ? { message: `Backup file: ${file.name}` }
      : {
          message: 'Sharing is not available on this device. The file stays in the app’s cache.',
          failed: true,
        },
  );
}

function offerSmallerExports(store: Store, file: ExportFile, ofAll: boolean): void {
  const { summaries } = store.state.get();
  const menu = summaries.map(({ id, name }) => ({ title: name, run: () => exportBackup(store, id) }));
  showSheet({
    title: 'This backup is over 5 MB',
    message: 'The app cannot import a file that large.',
    buttons: [
      ofAll &&
        summaries.length > 1 && {
          title: 'Export one budget at a time',
          look: 'primary',
          run: () => showSheet({ title: 'Export which budget?', menu }),
        },
      {
        title: 'Export anyway',
        look: 'secondary',
        run: () => attempt(() => share(store, file), EXPORT_FAILED),
      },
    ],
  });
}

function exportBackup(store: Store, budgetId?: string): Promise<void> {
  return attempt(async () => {
    notify({ message: 'Preparing the backup…' });
    await afterNextFrame();
    const file = await store.prepareExport(budgetId);
    if (!file.tooLargeToImport) return share(store, file);
    hideNotice();
    offerSmallerExports(store, file, budgetId === undefined);
  }, EXPORT_FAILED);
}

export type BackupCommands = Readonly<{
  /** One budget or, with no id, all. */
  exportBackup: (budgetId?: string) => Promise<void>;
  importBackup: () => Promise<void>;
}>;

export function useBackupCommands(): BackupCommands {
  const store = useStore();
  const navigation = useNavigation();
  return useMemo(
    () => ({
      exportBackup: (budgetId) => exportBackup(store, budgetId),
      importBackup: () =>
        attempt(async () => {
          if (await store.pickBackup()) navigation.navigate('Import');
        }, 'The file could not be read. Please choose it again.'),
    }),
    [store, navigation],
  );
}

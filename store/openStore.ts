import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';
import { deviceFiles } from '@/lib/files/deviceFiles';
import { askToKeepStorage } from '@/lib/platform/host';
import { openRepository } from '@/lib/storage/openRepository';
import { createStore, type Store } from './createStore';

/** The store on this device's real database and files. */
export async function openStore(): Promise<Store> {
  const repository = await openRepository();
  askToKeepStorage();
  // Earlier exports are copies of the user's figures. Failing to sweep them must not stop the app.
  deviceFiles.clearCache().catch(() => undefined);
  return createStore({ repository, keyValues: AsyncStorage, files: deviceFiles, newId: () => randomUUID() });
}

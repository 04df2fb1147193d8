import Toast from 'react-native-toast-message';
import { announce } from '@/lib/platform/host';
import { describeFailure } from '@/lib/storage/errors';

export type Notice = Readonly<{ message: string; failed?: boolean; undo?: () => unknown }>;

const BRIEF_MS = 3500;
const LONG_MS = 8000;

export function notify(notice: Notice): void {
  announce(notice.message);
  Toast.show({
    type: 'notice',
    props: notice,
    visibilityTime: notice.failed || notice.undo ? LONG_MS : BRIEF_MS,
  });
}

export function hideNotice(): void {
  Toast.hide();
}

/** Runs an action that has no form to show a failure in. */
export async function attempt(action: () => Promise<unknown>, otherwise?: string): Promise<void> {
  try {
    await action();
  } catch (error) {
    notify({ message: describeFailure(error, otherwise), failed: true });
  }
}

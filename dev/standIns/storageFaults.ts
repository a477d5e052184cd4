import type { PreviewStore } from '../previewState';
import { waitForTimeout } from '../waitForTimeout';

const SLOW_OPERATION_MS = 250;

export function assertWritable(store: PreviewStore): void {
  if (store.getState().storageFault === 'failingWrites') throw new Error('Simulated fault: failingWrites');
}

export function assertIndexReadable(store: PreviewStore): void {
  if (store.getState().storageFault === 'unreadableIndex') throw new Error('Simulated fault: unreadableIndex');
}

export async function waitForDisk(store: PreviewStore): Promise<void> {
  if (store.getState().storageFault === 'slowFiles') await waitForTimeout(SLOW_OPERATION_MS);
  while (store.getState().storageFault === 'stalledFiles') await waitForTimeout(SLOW_OPERATION_MS);
}

import type { BackgroundListening, BackgroundStatus, NotificationAction } from '../../src/ports/backgroundListening';
import { assertContract, type FakeHardware } from './fakeHardware';

export function createFakeBackgroundListening(hardware: FakeHardware) {
  const listeners = new Set<(action: NotificationAction) => void>();
  let status: BackgroundStatus = 'off';

  const port: BackgroundListening = {
    async setStatus(nextStatus) {
      const isStarting = status === 'off' && nextStatus !== 'off';
      const isInForeground = hardware.appVisibility.getState() === 'foreground';
      assertContract(
        hardware,
        !isStarting || isInForeground,
        `setStatus('${nextStatus}') was called in the background`,
      );
      status = nextStatus;
    },
    subscribeToActions(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };

  return {
    port,
    getStatus: () => status,
    /** A process kill ends the foreground service. */
    stopService() {
      status = 'off';
    },
    emitAction: (action: NotificationAction) => listeners.forEach((listener) => listener(action)),
  };
}

export type FakeBackgroundListening = ReturnType<typeof createFakeBackgroundListening>;

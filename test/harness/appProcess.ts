import type { Adapters } from '../../src/ports/adapters';
import type { Clock } from '../../src/ports/clock';
import type { Observable, Unsubscribe } from '../../src/ports/observable';
import type { Platform } from '../fakes/fakeHardware';

/** Runs before each call of the file store or key-value store. It may throw, delay the call or kill the process. */
export type StorageInterceptor = (methodName: string, firstArgument: unknown) => void | Promise<void>;

type Methods = Record<string, (...parameters: unknown[]) => unknown>;

/** Replaces each method of `port`. The original is looked up at call time, so that a test can spy on it later. */
function wrapMethods<Port extends object>(
  port: Port,
  callMethod: (callOriginal: () => unknown, methodName: string, firstArgument: unknown) => unknown,
): Port {
  const methods = port as Methods;
  const wrapper: Methods = {};
  for (const name of Object.keys(methods).filter((key) => typeof methods[key] === 'function')) {
    wrapper[name] = (...parameters) => callMethod(() => methods[name]!(...parameters), name, parameters[0]);
  }
  return wrapper as Port;
}

/**
 * One process's view of `device`. After `killProcess` it gets no event or timer, and its calls do nothing and never
 * settle.
 */
export function createAppProcess(device: Adapters, platform: Platform, interceptStorage: StorageInterceptor) {
  const subscriptions = new Set<Unsubscribe>();
  const overdueTimers = new Set<() => void>();
  let isAlive = true;

  function callIfAlive(callOriginal: () => unknown) {
    return isAlive ? callOriginal() : new Promise(() => {});
  }

  function guardStorage<Port extends object>(port: Port) {
    return wrapMethods(port, async (callOriginal, methodName, firstArgument) => {
      if (isAlive) await interceptStorage(methodName, firstArgument);
      return callIfAlive(callOriginal);
    });
  }

  function guardSubscription<Listener>(subscribe: (listener: Listener) => Unsubscribe) {
    return (listener: Listener) => {
      const unsubscribe = isAlive ? subscribe(listener) : () => {};
      subscriptions.add(unsubscribe);
      return () => {
        subscriptions.delete(unsubscribe);
        unsubscribe();
      };
    };
  }

  function guardObservable<T>(observable: Observable<T>): Observable<T> {
    return { ...observable, subscribe: guardSubscription(observable.subscribe) };
  }

  const appVisibility = guardObservable(device.appVisibility);
  const subscribeToBuffers = guardSubscription(device.microphone.subscribeToBuffers);

  /** Android stops timers in the background. The clock adapter fires the due ones from each microphone buffer. */
  function fireOverdueTimers() {
    overdueTimers.forEach((fireTimer) => fireTimer());
  }
  appVisibility.subscribe(() => device.clock.startTimer(0, fireOverdueTimers));
  subscribeToBuffers(fireOverdueTimers);

  const startTimer: Clock['startTimer'] = (delayMs, callback) => {
    const cancelTimer = device.clock.startTimer(delayMs, () => {
      if (platform === 'android' && appVisibility.getState() === 'background') overdueTimers.add(fireTimer);
      else fireTimer();
    });

    function fireTimer() {
      overdueTimers.delete(fireTimer);
      if (isAlive) callback();
    }
    return () => {
      overdueTimers.delete(fireTimer);
      cancelTimer();
    };
  };

  const files = guardStorage(device.files);
  const adapters: Adapters = {
    ...device,
    clock: { ...device.clock, startTimer },
    logError: (context, error) => void callIfAlive(() => device.logError(context, error)),
    camera: wrapMethods(device.camera, callIfAlive),
    microphone: {
      ...wrapMethods(device.microphone, callIfAlive),
      subscribeToBuffers,
      subscribeToInterruptions: guardSubscription(device.microphone.subscribeToInterruptions),
    },
    backgroundListening: {
      ...wrapMethods(device.backgroundListening, callIfAlive),
      subscribeToActions: guardSubscription(device.backgroundListening.subscribeToActions),
    },
    beeper: wrapMethods(device.beeper, callIfAlive),
    display: wrapMethods(device.display, callIfAlive),
    files: {
      ...files,
      getUri: device.files.getUri,
      openWriter: async (path) => guardStorage(await files.openWriter(path)),
    },
    keyValueStore: guardStorage(device.keyValueStore),
    thumbnailer: guardStorage(device.thumbnailer),
    motionSensor: { subscribeToGravity: guardSubscription(device.motionSensor.subscribeToGravity) },
    appVisibility,
    isOnline: guardObservable(device.isOnline),
    regionalSettings: guardObservable(device.regionalSettings),
  };

  return {
    adapters,
    killProcess() {
      isAlive = false;
      subscriptions.forEach((unsubscribe) => unsubscribe());
    },
  };
}

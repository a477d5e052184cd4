import { act, fireEvent, render, screen, within } from '@testing-library/react-native';
import { Dimensions, Modal } from 'react-native';
import { App } from '../../src/app/App';
import { recordingTable } from '../../src/core/library/recording';
import { createSettingsService } from '../../src/core/settings/settingsService';
import { createFakeViews } from '../fakes/fakeViews';
import { findUnmeasuredViews, layOutViews } from './layOutViews';
import { createTestPhone, SETTLE_MS, type TestPhoneOptions } from './testPhone';

export const PORTRAIT_WINDOW = { width: 390, height: 844, scale: 3, fontScale: 1 };
/** How far each step advances the timers of the interface libraries, which do not use the app's clock. */
const FRAME_STEP_MS = 50;

type Element = ReturnType<typeof screen.getByRole>;
type Name = string | RegExp;

/** A test phone with the fake views, whose user has seen the intro and chosen Fixed level. Call `renderApp` last. */
export function createAppPhone(options: TestPhoneOptions & { isFreshInstall?: boolean } = {}) {
  const views = createFakeViews();
  const settings = options.isFreshInstall
    ? undefined
    : { introSeen: true, triggerMode: 'level' as const, ...options.settings };
  const phone = createTestPhone({ ...options, settings, views: views.components });
  return Object.assign(phone, { views });
}

export type AppPhone = ReturnType<typeof createAppPhone>;

function getTopScreen() {
  return screen.UNSAFE_root.findAll((view) => String(view.type) === 'RNSScreen').at(-1)!;
}

/** The title in the native header of the top screen. It defaults to the route's name, also for a hidden header. */
export function getHeaderTitle(): string {
  return getTopScreen().find((view) => String(view.type) === 'RNSScreenStackHeaderConfig').props.title;
}

/** The one button, checkbox or radio button with this label. An open sheet covers those behind it. */
export function getControl(label: Name) {
  const [sheet] = screen.UNSAFE_queryAllByType(Modal);
  const control = (sheet ? within(sheet) : screen).getByLabelText(label);
  expect(['button', 'checkbox', 'radio']).toContain(control.props.role);
  return control;
}

/** Launches `App` on `phone` and returns the user's actions. Only the launch and `advanceBy` advance the clock. */
export async function renderApp(phone = createAppPhone()) {
  /** Runs `action`, such as a change of the phone, and renders its consequences. */
  async function performAction(action: () => unknown) {
    await act(async () => void (await action()));
    do {
      await act(async () => {
        layOutViews(findUnmeasuredViews());
        jest.advanceTimersByTime(FRAME_STEP_MS);
        await phone.advanceBy(0);
      });
    } while (findUnmeasuredViews().length > 0);
    expect(phone.contractViolations).toEqual([]);
  }

  async function pressElement(element: Element) {
    expect(element).toBeEnabled();
    await performAction(() => fireEvent.press(element));
  }

  const app = {
    phone,
    performAction,
    pressElement,
    press: (label: Name) => pressElement(getControl(label)),
    enterText: (label: Name, text: string) =>
      performAction(() => fireEvent.changeText(screen.getByLabelText(label), text)),
    toggleSwitch(name: Name) {
      const element = screen.getByRole('switch', { name });
      return performAction(() => fireEvent(element, 'valueChange', !element.props.value));
    },
    /** A screen reader's swipe up or down on a slider. */
    adjustSlider: (name: Name, actionName: 'increment' | 'decrement') =>
      performAction(() =>
        fireEvent(screen.getByRole('adjustable', { name }), 'accessibilityAction', { nativeEvent: { actionName } }),
      ),
    /** The native header's back button. */
    goBack() {
      const { preventNativeDismiss, onNativeDismissCancelled, onDismissed } = getTopScreen().props;
      const handleDismiss = preventNativeDismiss ? onNativeDismissCancelled : onDismissed;
      return performAction(() => handleDismiss({ nativeEvent: { dismissCount: 1 } }));
    },
    advanceBy: (durationMs: number) => performAction(() => phone.advanceBy(durationMs)),
    makeSound: (level?: number, durationMs?: number) => performAction(() => phone.makeSound(level, durationMs)),
    /** Kills the process and launches the app again. */
    async restartApp() {
      phone.killProcess();
      screen.unmount();
      await launchApp();
    },
    loadStoredRecordings: async () => (await recordingTable.loadRows(phone.adapters)).rows,
    async loadStoredSettings() {
      const settings = createSettingsService(phone.adapters);
      await settings.loadSettings();
      return settings.store.getState();
    },
  };

  async function launchApp() {
    render(<App adapters={phone.adapters} />);
    await app.advanceBy(0);
    await app.advanceBy(SETTLE_MS);
  }

  Dimensions.set({ window: PORTRAIT_WINDOW });
  await launchApp();
  return app;
}

export type RenderedApp = Awaited<ReturnType<typeof renderApp>>;

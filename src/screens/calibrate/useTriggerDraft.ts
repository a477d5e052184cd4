import { usePreventRemove } from '@react-navigation/native';
import PenOff from 'lucide-react-native/icons/pen-off';
import { useState } from 'react';
import { useStore } from 'zustand';
import { shallow } from 'zustand/vanilla/shallow';
import { getTriggerConfig, type Settings, type TriggerSettings } from '../../core/settings/settings';
import { useFeedback, type DialogOptions } from '../../hooks/useFeedback';
import { useServices } from '../../hooks/useServices';
import { useAppNavigation } from '../../navigation/routes';

const DISCARD_DIALOG: DialogOptions = {
  icon: PenOff,
  title: 'Discard your change?',
  message: 'The trigger that you tried here has not been saved.',
  confirmLabel: 'Discard',
  cancelLabel: 'Keep editing',
  isDestructive: true,
};

/** An unsaved copy of the trigger settings, and its editor. Leaving the screen asks first while the two differ. */
export function useTriggerDraft(): [TriggerSettings, (changes: Partial<TriggerSettings>) => void] {
  const { settings } = useServices();
  const navigation = useAppNavigation();
  const feedback = useFeedback();
  const { triggerMode, threshold, sensitivity } = settings.store.getState();
  const [draft, setDraft] = useState<TriggerSettings>({ triggerMode, threshold, sensitivity });

  function differsFromDraft(storedSettings: Settings): boolean {
    return !shallow(getTriggerConfig(storedSettings), getTriggerConfig(draft));
  }

  usePreventRemove(useStore(settings.store, differsFromDraft), ({ data }) => {
    // Save leaves the screen before the next render has lifted the guard.
    if (!differsFromDraft(settings.store.getState())) return navigation.dispatch(data.action);
    void feedback.showDialog(DISCARD_DIALOG).then((isConfirmed) => isConfirmed && navigation.dispatch(data.action));
  });

  return [draft, (changes) => setDraft({ ...draft, ...changes })];
}

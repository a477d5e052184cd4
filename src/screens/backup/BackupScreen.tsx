import { usePreventRemove } from '@react-navigation/native';
import CirclePause from 'lucide-react-native/icons/circle-pause';
import { useEffect, type ReactElement } from 'react';
import { useStore } from 'zustand';
import { useFeedback } from '../../hooks/useFeedback';
import { useServices } from '../../hooks/useServices';
import { useAppNavigation } from '../../navigation/routes';
import { TransferChoices } from './TransferChoices';
import { TransferFailureView } from './TransferFailureView';
import { TransferProgressView } from './TransferProgressView';
import { TransferSummaryView } from './TransferSummaryView';
import { RESUME_HINTS } from './transferTexts';

/** A transfer never outlives this screen, so it cannot overlap an armed session or an edit of the library. */
export function BackupScreen(): ReactElement {
  const { backup } = useServices();
  const navigation = useAppNavigation();
  const feedback = useFeedback();
  const state = useStore(backup.store);

  usePreventRemove(state.status === 'running', ({ data }) => {
    if (state.status !== 'running') return;
    const confirmation = feedback.showDialog({
      icon: CirclePause,
      title: `Stop the ${state.direction}?`,
      message: RESUME_HINTS[state.direction],
      confirmLabel: 'Stop and leave',
      cancelLabel: 'Keep going',
    });
    void confirmation.then((isConfirmed) => isConfirmed && navigation.dispatch(data.action));
  });

  useEffect(() => backup.abandonTransfer, [backup]);

  switch (state.status) {
    case 'idle':
    case 'picking':
      return <TransferChoices />;
    case 'running':
    case 'cancelling':
      return <TransferProgressView {...state} />;
    case 'finished':
      return state.outcome.type === 'completed' ? (
        <TransferSummaryView summary={state.outcome} direction={state.direction} />
      ) : (
        <TransferFailureView failure={state.outcome} direction={state.direction} />
      );
  }
}

import type { IncidentKey } from '../core/sessions/incidentService';
import { useAppNavigation } from '../navigation/routes';
import { useFeedback } from './useFeedback';

/** Returns a function that opens the incident that `addition` resolves with, or tells the user that it failed. */
export function useOpenAddedIncident(): (addition: Promise<IncidentKey>) => void {
  const navigation = useAppNavigation();
  const feedback = useFeedback();
  return (addition) =>
    feedback.reportFailure(
      addition.then((key) => navigation.navigate('Incident', key)),
      'The incident could not be added. Try again.',
    );
}

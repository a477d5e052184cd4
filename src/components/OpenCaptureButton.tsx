import type { ReactElement } from 'react';
import { useCaptureSettings } from '../hooks/useCaptureSettings';
import { useAppNavigation } from '../navigation/routes';
import { Button } from './Button';

/** Navigates from an empty state to Capture. */
export function OpenCaptureButton(): ReactElement {
  const navigation = useAppNavigation();
  const label = useCaptureSettings().mode === 'audio' ? 'Open recorder' : 'Open camera';
  return <Button variant="secondary" label={label} onPress={() => navigation.popTo('Capture')} />;
}

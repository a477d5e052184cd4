import CameraOff from 'lucide-react-native/icons/camera-off';
import type { ReactElement } from 'react';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { CONDITION_TEXTS } from '../../components/captureCondition';
import { MessageView } from '../../components/MessageView';
import { usePermission } from '../../hooks/usePermission';
import { useScaledWindowSize } from '../../hooks/useScaledWindowSize';
import { useServices } from '../../hooks/useServices';
import { useSettings } from '../../hooks/useSettings';

/** In a lower window, the buttons of a full-size message would be out of view. */
const MIN_FULL_SIZE_HEIGHT_PT = 700;

const DENIED_TEXT = {
  icon: CameraOff,
  title: 'Camera access is off',
  description: 'Allow the camera to record videos and photos. Sound mode works without it.',
};

/** Shown in Idle instead of the camera's image. */
export function CameraProblem(): ReactElement {
  const { capture } = useServices();
  const [, updateSettings] = useSettings();
  const { isGranted, grantAction } = usePermission('camera');
  const isCompact = useScaledWindowSize().height < MIN_FULL_SIZE_HEIGHT_PT;
  const text = isGranted ? CONDITION_TEXTS.cameraFailed : DENIED_TEXT;
  const cameraAction = isGranted ? { label: 'Try again', onPress: capture.retryCamera } : grantAction;
  const soundAction = { label: 'Use Sound mode', onPress: () => updateSettings({ mode: 'audio' }) };

  if (isCompact) return <Banner {...text} actions={[cameraAction, soundAction]} />;
  return (
    <MessageView {...text}>
      <Button {...cameraAction} />
      <Button variant="plain" {...soundAction} />
    </MessageView>
  );
}

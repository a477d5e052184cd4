import CameraOff from 'lucide-react-native/icons/camera-off';
import type { ReactElement } from 'react';
import { Button } from '../../components/Button';
import { MessageView } from '../../components/MessageView';
import { usePermission } from '../../hooks/usePermission';
import { useServices } from '../../hooks/useServices';

/** Shown instead of the picture. */
export function CameraProblem(): ReactElement {
  const { capture } = useServices();
  const { isGranted, grantAction } = usePermission('camera');
  return isGranted ? (
    <MessageView icon={CameraOff} title="The camera is not responding" description="Another app may be using it.">
      <Button label="Try again" onPress={capture.retryCamera} />
    </MessageView>
  ) : (
    <MessageView
      icon={CameraOff}
      title="Camera access is off"
      description="Allow the camera to record videos and photos. They stay on this phone."
    >
      <Button {...grantAction} />
    </MessageView>
  );
}

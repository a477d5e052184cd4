import CameraOff from 'lucide-react-native/icons/camera-off';
import type { ReactElement } from 'react';
import { Button } from '../../components/Button';
import { MessageView } from '../../components/MessageView';
import { usePermission } from '../../hooks/usePermission';
import { useServices } from '../../hooks/useServices';

/** Shown instead of the picture. */
export function CameraProblem({ hasIcon }: { hasIcon: boolean }): ReactElement {
  const { cameraController } = useServices();
  const { isGranted, grantAction } = usePermission('camera');
  const icon = hasIcon ? CameraOff : undefined;
  return isGranted ? (
    <MessageView icon={icon} title="The camera is not responding" description="Another app may be using it.">
      <Button label="Try again" onPress={() => cameraController.retryCamera()} />
    </MessageView>
  ) : (
    <MessageView
      icon={icon}
      title="Camera access is off"
      description="Allow the camera to record videos and photos. They stay on this phone."
    >
      <Button {...grantAction} />
    </MessageView>
  );
}

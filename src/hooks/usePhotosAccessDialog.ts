import Images from 'lucide-react-native/icons/images';
import { useFeedback } from './useFeedback';
import { useServices } from './useServices';

/** Returns a function that tells the user of a denied `photos` permission and offers the system's settings. */
export function usePhotosAccessDialog(): () => Promise<void> {
  const { permissions } = useServices().adapters;
  const feedback = useFeedback();
  return async () => {
    const isConfirmed = await feedback.showDialog({
      icon: Images,
      title: 'Photos access is off',
      message: 'Allow Sound Trigger to add to your photo library, then save again.',
      confirmLabel: 'Open Settings',
    });
    if (isConfirmed) await permissions.openSystemSettings();
  };
}

import { impactAsync, ImpactFeedbackStyle, selectionAsync } from 'expo-haptics';
import type { Haptics } from '../ports/device';
import { logError } from './logError';

export const haptics: Haptics = {
  playFeedback(kind) {
    const feedback = kind === 'selection' ? selectionAsync() : impactAsync(ImpactFeedbackStyle.Medium);
    feedback.catch((error: unknown) => logError('Playing haptic feedback failed', error));
  },
};

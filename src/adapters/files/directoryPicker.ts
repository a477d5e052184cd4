import { Directory, Paths } from 'expo-file-system';
import { Platform } from 'react-native';
import { z } from 'zod';
import type { DirectoryPicker } from '../../ports/files';
import { createDocumentTree } from './documentTree';
import { createLocalFileTree } from './localFileTree';

/** expo-file-system rejects when the user cancels, with one code on iOS and another on Android. */
const cancellationSchema = z.object({ code: z.enum(['ERR_FILE_PICKING_CANCELLED', 'ERR_PICKER_CANCELLED']) });

export const directoryPicker: DirectoryPicker = {
  async pickDirectory() {
    try {
      // On iOS the picker starts security-scoped access, which then lasts until the process ends.
      const root = await Directory.pickDirectoryAsync();
      return Platform.OS === 'ios' ? createLocalFileTree((path) => Paths.join(root, path)) : createDocumentTree(root);
    } catch (error) {
      if (cancellationSchema.safeParse(error).success) return null;
      throw error;
    }
  },
};

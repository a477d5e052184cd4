import { Asset } from 'expo-media-library';
import type { PhotoLibrary } from '../ports/media';
import { getStoreUri } from './files/fileStore';

export const photoLibrary: PhotoLibrary = {
  async saveFile(path) {
    await Asset.create(getStoreUri(path));
  },
};

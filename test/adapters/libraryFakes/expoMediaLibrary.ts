// Models expo-media-library 57 on iOS and Android 10, which both need a permission to add an asset.
import { fakeFileSystem } from './expoFileSystem';
import { fakePermissions } from './expoPermission';

export { getPermissionsAsync, requestPermissionsAsync } from './expoPermission';

export const fakePhotoLibrary = {
  assetTexts: [] as string[],
  reset() {
    this.assetTexts = [];
  },
};

export const Asset = {
  async create(uri: string) {
    if (!fakePermissions.grantedNames.has('addPhotos')) throw new Error('Missing the permission to add photos');
    fakePhotoLibrary.assetTexts.push(fakeFileSystem.readText(uri));
  },
};

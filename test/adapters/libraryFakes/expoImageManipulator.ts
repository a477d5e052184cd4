// Models expo-image-manipulator 57. A source file holds its size and luma as JSON. A saved one is a JPEG.
import { encode as encodeJpeg } from 'jpeg-js';
import { fakeFileSystem } from './expoFileSystem';
import { CACHE_DIRECTORY_URI } from './systemDirectories';

export const SaveFormat = { JPEG: 'jpeg' };

/** Native objects that have not been released. */
export const liveSharedObjects = new Set<SharedObject>();

export class SharedObject {
  constructor() {
    liveSharedObjects.add(this);
  }

  release() {
    liveSharedObjects.delete(this);
  }

  assertLive() {
    if (!liveSharedObjects.has(this)) throw new Error('Cannot use shared object that was already released');
  }
}

export class ImageRef extends SharedObject {
  constructor(
    readonly width: number,
    readonly height: number,
    readonly luma = 128,
  ) {
    super();
  }

  static load(uri: string) {
    const { width, height, luma } = JSON.parse(fakeFileSystem.readText(uri));
    return new ImageRef(width, height, luma);
  }

  async saveAsync() {
    this.assertLive();
    const uri = `${CACHE_DIRECTORY_URI}/ImageManipulator/image.jpg`;
    const { width, height, luma } = this;
    fakeFileSystem.addEntry(uri, encodeJpeg({ width, height, data: Buffer.alloc(width * height * 4, luma) }).data);
    return { uri };
  }
}

class Context extends SharedObject {
  private size: { width?: number; height?: number } = {};

  constructor(private readonly source: string | ImageRef) {
    super();
  }

  resize(size: { width?: number; height?: number }) {
    this.size = size;
    return this;
  }

  async renderAsync() {
    this.assertLive();
    if (typeof this.source === 'string') return ImageRef.load(this.source);
    this.source.assertLive();
    const { width, height, luma } = this.source;
    const scale = this.size.width ? this.size.width / width : (this.size.height ?? height) / height;
    return new ImageRef(Math.round(width * scale), this.size.height ?? Math.round(height * scale), luma);
  }
}

export const ImageManipulator = { manipulate: (source: string | ImageRef) => new Context(source) };

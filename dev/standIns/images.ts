import type { Orientation } from '../../src/ports/device';
import dogs from '../scenes/dogs-window.jpg';
import stream from '../scenes/forest-stream.jpg';
import garden from '../scenes/garden-dandelions.jpg';
import livingRoom from '../scenes/living-room.jpg';

const LONG_SIDE_PX = 1280;
const SHORT_SIDE_PX = 720;

/** The focus is the subject's position, as a fraction of the width and height. A crop keeps it in view. */
export interface SourceImage {
  source: CanvasImageSource;
  width: number;
  height: number;
  focusX: number;
  focusY: number;
}

const SCENES = {
  dogs: { ...dogs, focusX: 0.48, focusY: 0.41 },
  stream: { ...stream, focusX: 0.52, focusY: 0.55 },
  garden: { ...garden, focusX: 0.3, focusY: 0.4 },
  livingRoom: { ...livingRoom, focusX: 0.47, focusY: 0.46 },
};

export type SceneName = keyof typeof SCENES;

export async function loadScene(name: SceneName): Promise<SourceImage> {
  const source = new Image();
  source.src = SCENES[name].uri;
  await source.decode();
  return { ...SCENES[name], source };
}

export function setFrameSize(canvas: HTMLCanvasElement, orientation: Orientation): void {
  canvas.width = orientation === 'portrait' ? SHORT_SIDE_PX : LONG_SIDE_PX;
  canvas.height = orientation === 'portrait' ? LONG_SIDE_PX : SHORT_SIDE_PX;
}

/** Returns the offset that centres `focus` in the view as far as the content still covers the view. */
function computeCropOffset(viewSize: number, contentSize: number, focus: number): number {
  return Math.min(0, Math.max(viewSize - contentSize, viewSize / 2 - contentSize * focus));
}

/** Covers `canvas` with `image`. A `zoom` above 1 crops it further. */
export function drawCoverImage(canvas: HTMLCanvasElement, image: SourceImage, zoom = 1): void {
  const scale = Math.max(canvas.width / image.width, canvas.height / image.height) * zoom;
  const width = image.width * scale;
  const height = image.height * scale;
  const left = computeCropOffset(canvas.width, width, image.focusX);
  const top = computeCropOffset(canvas.height, height, image.focusY);
  canvas.getContext('2d')!.drawImage(image.source, left, top, width, height);
}

/** Encodes `image`, scaled so that its longer side is `sizePx`. */
export function encodeJpeg(
  image: HTMLCanvasElement | OffscreenCanvas | ImageBitmap,
  sizePx = LONG_SIDE_PX,
): Promise<Blob> {
  const scale = sizePx / Math.max(image.width, image.height);
  const canvas = new OffscreenCanvas(Math.round(image.width * scale), Math.round(image.height * scale));
  const context = canvas.getContext('2d')!;
  context.imageSmoothingQuality = 'high';
  context.drawImage(image, 0, 0, canvas.width, canvas.height);
  return canvas.convertToBlob({ type: 'image/jpeg', quality: 0.85 });
}

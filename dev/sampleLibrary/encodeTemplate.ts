import { AudioBufferSource, BufferTarget, Output, WavOutputFormat } from 'mediabunny';
import { THUMBNAIL_SIZE_PX } from '../../src/ports/media';
import { addAudioTrack, addVideoTrack, createAudioBuffer, createMp4Output, finalizeMp4 } from '../standIns/mp4Encoder';
import { drawCoverImage, encodeJpeg, loadScene, setFrameSize } from '../standIns/images';
import type { CameraView, ClipTemplate } from './clipTemplates';
import { renderSoundtrack } from './renderSoundtrack';

export interface TemplateMedia {
  file: Blob;
  /** The sound of a photo. */
  audio: Blob | null;
  thumbnail: Blob | null;
}

async function encodeWav(samples: Float32Array): Promise<Blob> {
  const output = new Output({ format: new WavOutputFormat(), target: new BufferTarget() });
  const source = new AudioBufferSource({ codec: 'pcm-s16' });
  output.addAudioTrack(source);
  await output.start();
  await source.add(createAudioBuffer(samples));
  await output.finalize();
  return new Blob([output.target.buffer!]);
}

async function drawFrame({ scene, orientation, isDark }: CameraView): Promise<HTMLCanvasElement> {
  const canvas = document.createElement('canvas');
  setFrameSize(canvas, orientation);
  if (isDark) canvas.getContext('2d')!.filter = 'brightness(0.04)';
  drawCoverImage(canvas, await loadScene(scene));
  return canvas;
}

async function encodeStillVideo(frame: HTMLCanvasElement, samples: Float32Array, durationSec: number): Promise<Blob> {
  const output = createMp4Output();
  const videoTrack = addVideoTrack(output, frame);
  const audioTrack = addAudioTrack(output);
  await output.start();
  await videoTrack.add(0, durationSec);
  await audioTrack.add(createAudioBuffer(samples));
  return finalizeMp4(output);
}

export async function encodeTemplate({ soundtrack, cameraView }: ClipTemplate): Promise<TemplateMedia> {
  const { samples } = renderSoundtrack(soundtrack);
  if (!cameraView) return { file: await encodeWav(samples), audio: null, thumbnail: null };
  const frame = await drawFrame(cameraView);
  const thumbnail = await encodeJpeg(frame, THUMBNAIL_SIZE_PX);
  return cameraView.kind === 'video'
    ? { file: await encodeStillVideo(frame, samples, soundtrack.durationSec), audio: null, thumbnail }
    : { file: await encodeJpeg(frame), audio: await encodeWav(samples), thumbnail };
}

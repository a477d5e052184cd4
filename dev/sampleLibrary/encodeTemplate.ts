import { THUMBNAIL_SIZE_PX } from '../../src/ports/media';
import { BUFFER_DURATION_MS } from '../../src/ports/microphone';
import { generateNoise } from '../standIns/generatedSound';
import { addAudioTrack, addVideoTrack, createAudioBuffer, createMp4Output, finalizeMp4 } from '../standIns/mp4Encoder';
import { drawPicture, encodeJpeg, loadScene, setFrameSize } from '../standIns/pictures';
import type { ClipTemplate } from './clipTemplates';

export interface TemplateMedia {
  file: Blob;
  /** The sound of a photo. */
  audio: Blob | null;
  thumbnail: Blob;
}

/** A video is one still frame, with noise that follows the template's levels. */
export async function encodeTemplate({ kind, scene, orientation, levels }: ClipTemplate): Promise<TemplateMedia> {
  const canvas = document.createElement('canvas');
  setFrameSize(canvas, orientation);
  drawPicture(canvas, await loadScene(scene));

  const output = createMp4Output();
  const videoTrack = kind === 'video' ? addVideoTrack(output, canvas) : null;
  const audioTrack = addAudioTrack(output);
  await output.start();
  await videoTrack?.add(0, (levels.length * BUFFER_DURATION_MS) / 1000);
  for (const level of levels) await audioTrack.add(createAudioBuffer(generateNoise(level)));
  const mp4 = await finalizeMp4(output);

  const thumbnail = await encodeJpeg(canvas, THUMBNAIL_SIZE_PX);
  return kind === 'video'
    ? { file: mp4, audio: null, thumbnail }
    : { file: await encodeJpeg(canvas), audio: mp4, thumbnail };
}

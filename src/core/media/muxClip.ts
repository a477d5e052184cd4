import { cutAudioTrack } from './cutAudioTrack';
import { cutVideoTrack } from './cutVideoTrack';
import type { MediaDependencies } from './mediaDependencies';
import { readTrack } from './mp4/readTrack';
import { getEndSec } from './mp4/track';
import { writeMp4 } from './mp4/writeMp4';

/** Times are on the audio file's timeline. */
export interface MuxRequest {
  videoPath: string;
  /** `null` gives a clip without sound. The video file's own audio is never used. */
  audioPath: string | null;
  /** When the video file starts. Negative if that is before the audio file starts. */
  videoStartSec: number;
  clipStartSec: number;
  outputPath: string;
}

/**
 * Copies the packets of a video and an audio file into one MP4 that ends where the video ends, and resolves with the
 * clip's actual start. A clip that starts before the video holds its first frame, and starts no earlier than the
 * audio. A clip that starts inside the video starts at the key frame at or before `clipStartSec`.
 *
 * Rejects with `UnreadableMediaError` if the video is not playable or the audio has no packet inside the clip. An I/O
 * error passes through unchanged. No failure leaves a partial output.
 */
export async function muxClip(dependencies: MediaDependencies, request: MuxRequest): Promise<{ clipStartSec: number }> {
  validateRequest(request);
  const { videoPath, audioPath, videoStartSec, outputPath } = request;

  const video = await readTrack(dependencies, videoPath, 'video');
  const earliestStartSec = audioPath === null ? videoStartSec : Math.min(videoStartSec, 0);
  const videoCut = cutVideoTrack(video, Math.max(request.clipStartSec, earliestStartSec) - videoStartSec);
  const clipStartSec = videoStartSec + videoCut.startSec;

  const tracks = [videoCut.track];
  if (audioPath !== null) {
    const audio = await readTrack(dependencies, audioPath, 'audio');
    tracks.push(cutAudioTrack(audio, clipStartSec, videoStartSec + getEndSec(video)));
  }
  await writeMp4(dependencies, tracks, outputPath);
  return { clipStartSec };
}

function validateRequest({ videoPath, audioPath, videoStartSec, clipStartSec, outputPath }: MuxRequest): void {
  if (!Number.isFinite(videoStartSec) || !Number.isFinite(clipStartSec)) {
    throw new RangeError(
      `videoStartSec and clipStartSec must be finite, received ${videoStartSec} and ${clipStartSec}`,
    );
  }
  if (outputPath === videoPath || outputPath === audioPath) {
    throw new RangeError(`outputPath must differ from videoPath and audioPath, received ${outputPath}`);
  }
}

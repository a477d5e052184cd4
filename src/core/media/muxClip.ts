import { createVideoSegment } from './createVideoSegment';
import { deleteFileOnFailure } from './deleteFileOnFailure';
import { readAudioSegment } from './readAudioSegment';
import { readMediaFile } from './readMediaFile';
import { UnreadableMediaError } from './UnreadableMediaError';
import { writeMp4, type MuxDependencies } from './writeMp4';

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

export interface MuxResult {
  clipStartSec: number;
  clipEndSec: number;
}

/**
 * Copies the packets of a video and an audio file into one MP4 that ends where the video ends, and resolves with the
 * clip's actual range. A clip that starts before the video holds its first frame, and starts no earlier than the
 * audio. A clip that starts inside the video starts at the key frame at or before `clipStartSec`.
 *
 * Rejects with `UnreadableMediaError` if the video is not playable or the audio has no packet inside the clip. An I/O
 * error passes through unchanged. No failure leaves a partial output.
 */
export async function muxClip(dependencies: MuxDependencies, request: MuxRequest): Promise<MuxResult> {
  validateRequest(request);
  return deleteFileOnFailure(dependencies.files, request.outputPath, () => writeClip(dependencies, request));
}

function writeClip(dependencies: MuxDependencies, request: MuxRequest): Promise<MuxResult> {
  const { videoPath, audioPath, videoStartSec, outputPath } = request;

  return readMediaFile(dependencies.files, videoPath, async ({ video }) => {
    if (!video) throw new UnreadableMediaError(videoPath, 'the file has no playable video track');
    await dependencies.clock.yieldToEventLoop();

    const earliestStartSec = audioPath === null ? videoStartSec : Math.min(videoStartSec, 0);
    const clampedStartSec = Math.max(request.clipStartSec, earliestStartSec);
    const keyPacket = (await video.packetSink.getKeyPacket(clampedStartSec - videoStartSec)) ?? video.firstKeyPacket;
    const keyFrameSec = videoStartSec + keyPacket.timestamp;
    const clipStartSec = Math.min(clampedStartSec, keyFrameSec);
    const clipEndSec = videoStartSec + video.endSec;
    const videoSegment = createVideoSegment(videoPath, video, keyPacket, keyFrameSec - clipStartSec);

    if (audioPath === null) {
      await writeMp4(dependencies, [videoSegment], outputPath);
    } else {
      const audioRange = { audioPath, startSec: clipStartSec, endSec: clipEndSec };
      await readAudioSegment(dependencies.files, audioRange, (audioSegment) =>
        writeMp4(dependencies, [videoSegment, audioSegment], outputPath),
      );
    }
    return { clipStartSec, clipEndSec };
  });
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

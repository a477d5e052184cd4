import { EncodedVideoPacketSource, type EncodedPacket } from 'mediabunny';

import type { VideoTrack } from './readTracks';
import type { TrackSegment } from './writeMp4';

/**
 * Frame times are rounded to this grid, which is also an iPhone's. It removes most of an Android camera's jitter, which
 * would give each frame its own entry in the index.
 */
const TICKS_PER_SEC = 600;

/** The video from `keyPacket` to its end. That frame starts at 0 and is shown `holdSec` longer than it was recorded. */
export function createVideoSegment(
  inputPath: string,
  video: VideoTrack,
  keyPacket: EncodedPacket,
  holdSec: number,
): TrackSegment {
  const source = new EncodedVideoPacketSource(video.codec);
  const offsetSec = holdSec - keyPacket.timestamp;

  return {
    inputPath,
    firstPacket: keyPacket,
    async readNextPacket(packet) {
      let nextPacket = await video.packetSink.getNextPacket(packet);
      // In an open GOP, the frames presented before the key frame refer to frames that were cut.
      while (nextPacket && nextPacket.timestamp < keyPacket.timestamp) {
        nextPacket = await video.packetSink.getNextPacket(nextPacket);
      }
      return nextPacket;
    },
    offsetSec,
    addTrack: (output) =>
      output.addVideoTrack(source, { rotation: video.rotation, flip: video.isMirrored, frameRate: TICKS_PER_SEC }),
    writePacket(packet) {
      if (packet !== keyPacket) return source.add(packet.clone({ timestamp: packet.timestamp + offsetSec }));

      const heldPacket = packet.clone({ timestamp: 0, duration: holdSec + packet.duration });
      return source.add(heldPacket, { decoderConfig: video.decoderConfig });
    },
  };
}

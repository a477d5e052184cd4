import { BAND_COUNT } from '../audio/bands';
import { convertSecToBufferCount } from '../audio/bufferCount';
import { getThresholdDb } from '../audio/meterScale';
import type { TriggerReading } from '../audio/trigger';
import { computeFeatures } from './computeFeatures';
import { findNearest, MATCH_DISTANCE } from './distance';
import { decodeFingerprint, encodeFingerprint, type Fingerprint } from './fingerprint';
import { addReadingToSums, createSoundSums, mergeSums, type SoundSums } from './soundSums';

/** A segment ends after this many buffers of background. */
const SEGMENT_GAP_BUFFER_COUNT = convertSecToBufferCount(0.5);
const MAX_CLUSTER_COUNT = 8;

/** Describes one capture. Its memory does not grow with the capture's length. */
interface FingerprintBuilder {
  /** Takes the capture's next reading, from the pre-roll on. */
  addReading(reading: TriggerReading): void;
  /** The fingerprint of the readings so far, or `null` if none stood out from the background. */
  getFingerprint(): string | null;
}

/** The pooled segments of one kind of sound. */
interface SegmentCluster {
  sums: SoundSums;
  fingerprint: Fingerprint;
}

/** Also true below a fixed trigger level, so that a manual recording of a soft sound has a fingerprint. */
function containsSound(reading: TriggerReading): boolean {
  return reading.isTriggered || (reading.isReady && reading.aboveBackgroundDb >= getThresholdDb('medium'));
}

function createCluster(sums: SoundSums): SegmentCluster | null {
  const features = computeFeatures(sums);
  const fingerprint = features && decodeFingerprint(encodeFingerprint(features));
  return fingerprint && { sums, fingerprint };
}

/** Returns the clusters with `segment` in the nearest or in a new one, by descending energy. */
function addSegment(clusters: readonly SegmentCluster[], segment: SoundSums): readonly SegmentCluster[] {
  const newCluster = createCluster(segment);
  if (!newCluster) return clusters;
  const nearestCluster = findNearest(clusters, newCluster.fingerprint, MATCH_DISTANCE)?.item;
  const mergedCluster = nearestCluster && createCluster(mergeSums(nearestCluster.sums, segment));
  const nextClusters = mergedCluster
    ? clusters.map((cluster) => (cluster === nearestCluster ? mergedCluster : cluster))
    : [...clusters, newCluster];
  return nextClusters.sort((a, b) => b.sums.energy - a.sums.energy).slice(0, MAX_CLUSTER_COUNT);
}

/**
 * Splits a capture into segments at its pauses, pools the segments that sound alike, and describes the pool with the
 * most energy. A recording of many barks and one door is therefore a recording of the dog, and not a mixture.
 */
export function createFingerprintBuilder(): FingerprintBuilder {
  let clusters: readonly SegmentCluster[] = [];
  let openSegment: SoundSums | null = null;
  let gapBufferCount = 0;

  return {
    addReading(reading) {
      // A sample rate below 16 kHz lacks the upper bands.
      if (reading.backgroundBandPowers.length !== BAND_COUNT) return;
      if (containsSound(reading)) {
        openSegment ??= createSoundSums();
        gapBufferCount = 0;
      } else {
        gapBufferCount++;
      }
      if (!openSegment) return;
      addReadingToSums(openSegment, reading);
      if (gapBufferCount < SEGMENT_GAP_BUFFER_COUNT) return;
      clusters = addSegment(clusters, openSegment);
      openSegment = null;
    },
    getFingerprint() {
      const [dominantCluster] = openSegment ? addSegment(clusters, openSegment) : clusters;
      return dominantCluster?.fingerprint.text ?? null;
    },
  };
}

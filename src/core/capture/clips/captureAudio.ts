import type { AudioReading, TriggerStream } from '../triggerStream';
import { runOnStop, waitForStop, type Clip } from './clip';

/** Appends the clip's sound to its journal, from the pre-roll to the stop. Videos and photos use it too. */
export async function captureAudio(triggerStream: TriggerStream, clip: Clip): Promise<void> {
  const { request, writer, stopController } = clip;
  if (!request.hasSound) return waitForStop(clip);

  function appendReading(reading: AudioReading): void {
    writer.appendAudio(reading.samples, reading);
    if (writer.isJournalFull()) stopController.abort();
  }

  request.pastReadings.forEach(appendReading);
  const unsubscribe = triggerStream.subscribeToReadings(appendReading);
  await runOnStop(clip, unsubscribe);
}

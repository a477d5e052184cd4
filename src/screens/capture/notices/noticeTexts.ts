import { LITE_MAX_AUDIO_COUNT, LITE_MAX_VIDEO_COUNT } from '../../../core/edition';
import type { DateFormatter } from '../../../core/format/dateFormatter';
import { formatCount } from '../../../core/format/quantities';
import { STOP_REASON_TEXTS } from '../../../core/format/sessionText';
import type { Notice } from '../../../core/notices';
import { getLocalDayIndex, type ZonedTime } from '../../../core/time/zonedTime';

export interface NoticeText {
  title: string;
  description: string;
}

export const SAVE_FAILED_TEXT: NoticeText = {
  title: 'Recording could not be saved',
  description: 'Check your free space. The app tries again the next time it starts.',
};

/** `2:47 am`, or `2:47 am on Thu 7 Jan` unless `time` is on the day `todayIndex`. */
export function formatEventTime(time: ZonedTime, formatter: DateFormatter, todayIndex: number): string {
  const dayIndex = getLocalDayIndex(time);
  return (
    formatter.formatTime(time) + (dayIndex === todayIndex ? '' : ` on ${formatter.formatDate(dayIndex, todayIndex)}`)
  );
}

export function getNoticeText({ kind, count }: Notice): NoticeText {
  const recordingsText = formatCount(count, 'recording');
  switch (kind) {
    case 'saveFailed':
      return SAVE_FAILED_TEXT;
    case 'captureLost':
      return {
        title: `${recordingsText} could not be saved`,
        description: 'The camera was interrupted before it finished a playable file.',
      };
    case 'savedAsAudio':
      return {
        title: `${recordingsText} saved as sound only`,
        description: 'The camera was not available. The sound is in your Library.',
      };
    case 'recordingInterrupted':
      return {
        title: 'The recording was interrupted',
        description: 'The microphone was not available for a while, so the recording may be in several parts.',
      };
    case 'captureCutShort':
      return {
        title: `${recordingsText} ended early`,
        description: 'The phone stopped the camera. What it had filmed is in your Library.',
      };
    case 'soundLost':
      return {
        title: 'Some sound is missing',
        description: 'The microphone stopped during a recording. The picture was kept.',
      };
    case 'recordingRecovered':
      return {
        title: `${recordingsText} recovered`,
        description: 'Saving had been interrupted, so a video may have only its sound. Look in your Library.',
      };
    case 'fileMissing':
      return {
        title: `${recordingsText} left the Library`,
        description: count === 1 ? 'Its file is no longer on this phone.' : 'Their files are no longer on this phone.',
      };
    case 'rowDamaged':
      return {
        title: 'Some saved details were damaged',
        description: 'A note, tag, session or setting may be missing. No recording was deleted.',
      };
    case 'liteLimit':
      return {
        title: 'Storage limit reached',
        description: `Lite keeps up to ${LITE_MAX_VIDEO_COUNT} videos and ${LITE_MAX_AUDIO_COUNT} sound recordings.`,
      };
    default:
      return { title: 'Recording stopped', description: STOP_REASON_TEXTS[kind] };
  }
}

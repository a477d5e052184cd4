import { formatCount } from '../../core/format/quantities';
import { STOP_REASON_TEXTS } from '../../core/format/sessionText';
import type { Notice } from '../../core/notices';
import type { StopReason } from '../../core/sessions/session';

export interface NoticeText {
  title: string;
  description: string;
}

const SAVE_FAILED_TEXT: NoticeText = {
  title: 'Recording could not be saved',
  description: 'Check your free space. The app tries again the next time it starts.',
};

/** `stopTimeText` is such as `at 2:47 am`. */
export function getSessionStopText(reason: StopReason, stopTimeText: string): NoticeText {
  const stopText = `Stopped listening ${stopTimeText}`;
  if (reason === 'saveFailed')
    return { ...SAVE_FAILED_TEXT, description: `${stopText}. ${SAVE_FAILED_TEXT.description}` };
  if (reason === 'liteLimit')
    return { title: 'Storage limit reached', description: `${stopText}. ${STOP_REASON_TEXTS.liteLimit}` };
  return { title: stopText, description: STOP_REASON_TEXTS[reason] };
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
        description: 'Saving had been interrupted, and is now finished. Look in your Library.',
      };
    case 'fileMissing':
      return {
        title: `${recordingsText} left the Library`,
        description: 'The video or photo is no longer on this phone.',
      };
    case 'rowDamaged':
      return {
        title: 'Some saved details were damaged',
        description: 'A note, tag, session or setting may be missing. No video or photo was deleted.',
      };
    default:
      return { title: 'Recording stopped', description: STOP_REASON_TEXTS[kind] };
  }
}

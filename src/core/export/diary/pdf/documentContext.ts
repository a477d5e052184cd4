import type { PageLayout } from '../../../../ports/media';
import type { DateFormatter } from '../../../format/dateFormatter';
import { formatUtcOffset } from '../../../format/quantities';
import type { ChartBar } from '../diarySessionReport';
import { getLocalDayIndex, type ZonedTime } from '../../../time/zonedTime';

export interface DiaryPictures {
  /** JPEG data URIs. */
  urisByRecordingId: ReadonlyMap<string, string>;
  /** True if quieter entries went without a picture to keep the file small. */
  isLimited: boolean;
}

/** Everything besides the diary itself that its document is made from. */
export interface DocumentContext {
  layout: PageLayout;
  formatter: DateFormatter;
  createdAt: ZonedTime;
  includesCoordinates: boolean;
  pictures: DiaryPictures;
  /** Has no entry for a session whose history is unreadable. */
  chartBarsBySessionId: ReadonlyMap<string, readonly ChartBar[]>;
}

/** `Fri, 8 Jan 2027, 05:42 (UTC+00:00)`. */
export function formatZonedTime(time: ZonedTime, formatter: DateFormatter): string {
  const dateText = formatter.formatFullDate(getLocalDayIndex(time));
  return `${dateText}, ${formatter.formatTime(time)} (${formatUtcOffset(time.utcOffsetMinutes)})`;
}

// The app's texts are English, so its numbers are too.
const INTEGER_FORMAT = new Intl.NumberFormat('en', { maximumFractionDigits: 0 });
const ONE_DECIMAL_FORMAT = new Intl.NumberFormat('en', { minimumFractionDigits: 1, maximumFractionDigits: 1 });

function padToTwoDigits(value: number): string {
  return String(value).padStart(2, '0');
}

/** `10,000`. */
export function formatInteger(value: number): string {
  return INTEGER_FORMAT.format(value);
}

/** `1 recording`, `3 recordings`. */
export function formatCount(count: number, noun: string): string {
  return `${formatInteger(count)} ${noun}${count === 1 ? '' : 's'}`;
}

/** `0:32`, `1:12:08`. `minuteDigitCount` 2 gives `00:32`. */
export function formatTimer(durationSec: number, minuteDigitCount: 1 | 2 = 1): string {
  const totalSec = Math.max(0, Math.round(durationSec));
  const hours = Math.floor(totalSec / 3600);
  const minutes = Math.floor(totalSec / 60) % 60;
  const seconds = padToTwoDigits(totalSec % 60);
  if (hours > 0) return `${hours}:${padToTwoDigits(minutes)}:${seconds}`;
  return `${String(minutes).padStart(minuteDigitCount, '0')}:${seconds}`;
}

/** `4 s`, `1 min 30 s`, `21 min`, `8 h 2 min`. Seconds are dropped above ten minutes. */
export function formatDuration(durationSec: number): string {
  const totalSec = durationSec > 0 ? Math.max(1, Math.round(durationSec)) : 0;
  if (totalSec < 60) return `${totalSec} s`;
  if (totalSec < 600 && totalSec % 60 > 0) return `${Math.floor(totalSec / 60)} min ${totalSec % 60} s`;
  const totalMinutes = Math.round(totalSec / 60);
  if (totalMinutes < 60) return `${totalMinutes} min`;
  const hoursText = `${Math.floor(totalMinutes / 60)} h`;
  return totalMinutes % 60 > 0 ? `${hoursText} ${totalMinutes % 60} min` : hoursText;
}

/** `240 KB`, `16 MB`, `1.2 GB`. */
export function formatBytes(sizeBytes: number): string {
  const kilobytes = Math.ceil(sizeBytes / 1e3);
  if (kilobytes < 1000) return `${kilobytes} KB`;
  const megabytes = Math.round(sizeBytes / 1e6);
  return megabytes < 1000 ? `${megabytes} MB` : `${ONE_DECIMAL_FORMAT.format(sizeBytes / 1e9)} GB`;
}

/** `27 dB`. */
export function formatDb(valueDb: number): string {
  return `${Math.round(valueDb)} dB`;
}

/** `UTC+01:00`. */
export function formatUtcOffset(utcOffsetMinutes: number): string {
  const minutes = Math.abs(utcOffsetMinutes);
  return `UTC${utcOffsetMinutes < 0 ? '-' : '+'}${padToTwoDigits(Math.floor(minutes / 60))}:${padToTwoDigits(minutes % 60)}`;
}

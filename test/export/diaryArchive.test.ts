import { createHash } from 'node:crypto';
import { unzipSync } from 'fflate';
import type { ClipOptions } from '../../src/core/export/diary/archiveClips';
import type { Recording } from '../../src/core/library/recording';
import { MINUTE_MS } from '../../src/core/time/units';
import { createIncident } from '../fakes/factories';
import { parseMedia, readMediaFixture } from '../fixtures/media/mediaFixtures';
import { SETTLE_MS, type TestPhoneOptions } from '../harness/testPhone';
import { createArchiveFile, requestArchive } from './diaryHarness';
import { launchTestApp, type TestApp } from './testApp';

const START_MS = Date.parse('2027-01-04T23:00:00Z');
const VIDEO_BYTES = readMediaFixture('portrait.mov');
const DOCUMENT_NAMES = ['Noise-diary_2027-01-04.pdf', 'Noise-diary_2027-01-04.csv', 'SHA256SUMS'];

/** By the minute after 23:00. The incidents last five minutes from 23:00, 23:20 and 23:40, and the last is excluded. */
const RECORDINGS: [number, Partial<Recording>][] = [
  [0, { id: 'audio', kind: 'audio', peakAboveBackgroundDb: 10 }],
  [1, { id: 'video', peakAboveBackgroundDb: 20 }],
  [2, { id: 'silent', isSilent: true, peakAboveBackgroundDb: 30 }],
  [20, { id: 'photo', kind: 'photo', audioPath: 'recordings/photo.wav' }],
  [40, { id: 'excluded', kind: 'audio', note: 'Private talk' }],
  [55, { id: 'manual', kind: 'audio', trigger: 'manual' }],
];

function launchWithNight(options?: TestPhoneOptions) {
  return launchTestApp(async (phone) => {
    const incidents = [0, 20, 40].map((minute) => {
      const startMs = START_MS + minute * MINUTE_MS;
      return createIncident({ startMs, endMs: startMs + 5 * MINUTE_MS, isExcluded: minute === 40 });
    });
    await phone.storeSession({ id: 'night', startMs: START_MS, incidents });
    for (const [minute, overrides] of RECORDINGS) {
      const createdAt = new Date(START_MS + minute * MINUTE_MS).toISOString();
      await phone.storeRecording({ sessionId: 'night', createdAt, durationSec: 3, ...overrides });
    }
    phone.files.writeFile('recordings/video.mp4', VIDEO_BYTES);
  }, options);
}

async function createEntries(app: TestApp, clipOptions?: Partial<ClipOptions>) {
  return unzipSync(app.phone.files.readFile((await createArchiveFile(app, clipOptions)).path));
}

function listCachePaths({ phone }: TestApp) {
  return phone.files.listPaths().filter((path) => path.startsWith('cache/'));
}

test.each<[Partial<ClipOptions>, string[]]>([
  [{}, ['1b_2027-01-04_23-01-00_000.m4a', '2a_2027-01-04_23-20-00_000.wav']],
  [
    { isSoundOnly: false },
    ['1c_2027-01-04_23-02-00_000.mp4', '2a_2027-01-04_23-20-00_000.jpg', '2a_2027-01-04_23-20-00_000.wav'],
  ],
  [
    { selection: 'all' },
    [
      '1a_2027-01-04_23-00-00_000.wav',
      '1b_2027-01-04_23-01-00_000.m4a',
      '2a_2027-01-04_23-20-00_000.wav',
      'R1_2027-01-04_23-55-00_000.wav',
    ],
  ],
])('with the options %j it holds the documents and %j', async (clipOptions, expectedClipNames) => {
  const entries = await createEntries(await launchWithNight(), clipOptions);

  expect(Object.keys(entries).sort()).toEqual([...DOCUMENT_NAMES, ...expectedClipNames].sort());
});

test('a video’s sound has its audio packets and no video track', async () => {
  const entries = await createEntries(await launchWithNight());

  const [source, soundtrack] = await Promise.all(
    [VIDEO_BYTES, entries['1b_2027-01-04_23-01-00_000.m4a']!].map(parseMedia),
  );

  expect(soundtrack!.videoPackets).toEqual([]);
  expect(soundtrack!.audioPackets).toEqual(source!.audioPackets);
});

test('SHA256SUMS has the checksum of every other file', async () => {
  const { SHA256SUMS: checksumBytes, ...entries } = await createEntries(await launchWithNight());

  const expectedLines = Object.entries(entries).map(
    ([fileName, bytes]) => `${createHash('sha256').update(bytes).digest('hex')}  ${fileName}\n`,
  );
  expect(Buffer.from(checksumBytes!).toString()).toBe(expectedLines.join(''));
});

test('neither document mentions the recording of an excluded incident', async () => {
  const app = await launchWithNight();

  const entries = await createEntries(app, { selection: 'all' });

  const documentText =
    app.phone.pdfRenderer.documents[0]!.html + Buffer.from(entries['Noise-diary_2027-01-04.csv']!).toString();
  expect(documentText).not.toMatch(/Private talk|23-40-00/);
});

test('a damaged video is reported, and the PDF does not name it', async () => {
  const app = await launchWithNight();
  app.phone.files.writeFile('recordings/video.mp4', Uint8Array.of(1, 2, 3));

  const outcome = await requestArchive(app, { selection: 'all' });

  expect(outcome).toMatchObject({ type: 'created', unreadableClips: [{ label: '1b' }] });
  expect(app.phone.pdfRenderer.documents[0]!.html).not.toMatch(/\b1b/);
});

test('progress rises to 1', async () => {
  const fractions: number[] = [];

  await requestArchive(await launchWithNight(), {}, { onProgress: (fraction) => fractions.push(fraction) });

  expect(fractions).toEqual([...fractions].sort((a, b) => a - b));
  expect(fractions.at(-1)).toBe(1);
});

test('the screen stays on only while the archive is written', async () => {
  const app = await launchWithNight();
  const isKeptAwake = () => app.phone.device.outputs.getState().isKeptAwake;
  const states = new Set<boolean>();

  await requestArchive(app, {}, { onProgress: () => states.add(isKeptAwake()) });

  expect([...states, isKeptAwake()]).toEqual([true, false]);
});

describe('leaves no file', () => {
  test.each([0.1, 0.4, 0.6, 0.9])('after a cancellation at progress %d', async (abortFraction) => {
    const app = await launchWithNight();
    const expectedPaths = app.phone.files.listPaths();
    const controller = new AbortController();
    const onProgress = (fraction: number) => fraction >= abortFraction && controller.abort();

    const outcome = await requestArchive(app, {}, { signal: controller.signal, onProgress });

    expect(outcome).toEqual({ type: 'cancelled' });
    expect(app.phone.files.listPaths()).toEqual(expectedPaths);
  });

  test('after a failed write', async () => {
    const app = await launchWithNight();
    const fillDisk = () => (app.phone.files.disk.freeSpaceBytes = 0);

    await expect(requestArchive(app, {}, { onProgress: fillDisk })).rejects.toThrow('No space left');

    expect(listCachePaths(app)).toEqual([]);
  });

  test('after a process kill and a launch', async () => {
    const app = await launchWithNight();
    await new Promise<void>((resolve) => {
      app.phone.pdfRenderer.renderPdf = () => new Promise(() => resolve());
      void requestArchive(app);
    });
    app.phone.killProcess();
    expect(listCachePaths(app)).not.toEqual([]);

    await app.phone.launchApp();

    expect(listCachePaths(app)).toEqual([]);
  });
});

describe('is refused', () => {
  test('in Lite', async () => {
    expect(await requestArchive(await launchWithNight({ edition: 'lite' }))).toEqual({ type: 'fullEditionOnly' });
  });

  test('without enough space', async () => {
    const app = await launchWithNight();
    app.phone.files.disk.freeSpaceBytes = 1_000_000;

    expect(await requestArchive(app)).toMatchObject({ type: 'noSpace' });
  });

  test('while the app listens', async () => {
    const app = await launchWithNight({ settings: { mode: 'audio' } });
    void app.services.capture.requestStart('arm', async () => true);
    await app.phone.advanceBy(SETTLE_MS);

    expect(await requestArchive(app)).toEqual({ type: 'listening' });
  });
});

import { screen } from '@testing-library/react-native';
import { TAG_COLORS, tagTable } from '../../src/core/library/tag';
import { failStorage } from '../harness/captureDriver';
import type { RenderedApp } from '../harness/renderApp';
import { BARKING_TAG, GARDEN_TAG, getButton, openScreen, type Scenario } from './steps';

describe('tag manager', () => {
  function openTags(scenario: Scenario, label: string | RegExp) {
    return openScreen(scenario, 'Settings', /^Tags/, label);
  }

  async function saveTag(app: RenderedApp, name: string) {
    await app.enterText('Name', name);
    await app.press('Save tag');
  }

  async function loadStoredTags(app: RenderedApp) {
    return (await tagTable.loadRows(app.phone.adapters)).rows;
  }

  test('adds a tag with a trimmed name and one of 8 colours', async () => {
    const app = await openTags({}, 'New tag');
    expect(screen.getAllByRole('radio')).toHaveLength(8);

    await app.press('purple');
    await saveTag(app, '  Upstairs ');

    expect(await loadStoredTags(app)).toMatchObject([{ name: 'Upstairs', color: TAG_COLORS.purple }]);
    expect(getButton(/^Upstairs/)).toBeOnTheScreen();
  });

  test('renames a tag, also to another case of its own name', async () => {
    const app = await openTags({ tags: [GARDEN_TAG] }, /^Garden/);

    await saveTag(app, 'GARDEN');

    expect(await loadStoredTags(app)).toMatchObject([{ ...GARDEN_TAG, name: 'GARDEN' }]);
  });

  test('recolours a tag', async () => {
    const app = await openTags({ tags: [GARDEN_TAG] }, /^Garden/);

    await app.press('blue');
    await app.press('Save tag');

    expect(await loadStoredTags(app)).toMatchObject([{ ...GARDEN_TAG, color: TAG_COLORS.blue }]);
  });

  test.each([
    ['   ', 'Give the tag a name.'],
    ['a'.repeat(25), 'Use at most 24 characters.'],
    [' сАД ', 'You already have a tag with this name.'],
  ])('refuses the name "%s" inline', async (name, expectedError) => {
    const app = await openTags({ tags: [{ name: 'Сад' }] }, 'New tag');

    await saveTag(app, name);

    expect(screen.getByText(expectedError)).toBeOnTheScreen();
    expect(await loadStoredTags(app)).toHaveLength(1);
  });

  test('a failed save says so and keeps the typed name', async () => {
    const app = await openTags({}, 'New tag');
    failStorage(app.phone, 'writeBatch');

    await saveTag(app, 'Upstairs');

    expect(screen.getAllByText('The tag could not be saved. Try again.')).not.toHaveLength(0);
    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Upstairs');
  });

  test('deleting a tag removes it from every recording', async () => {
    const recordings = {
      '21:01': { id: 'a', tagIds: ['garden', 'barking'] },
      '21:02': { id: 'b', tagIds: ['garden'] },
    };
    const app = await openTags({ tags: [GARDEN_TAG, BARKING_TAG], recordings }, /^Garden/);

    await app.press('Delete tag');
    expect(screen.getByText(/removed from 2 recordings/)).toBeOnTheScreen();
    await app.press('Delete');

    expect(await loadStoredTags(app)).toMatchObject([BARKING_TAG]);
    expect(await app.loadStoredRecordings()).toMatchObject([{ tagIds: ['barking'] }, { tagIds: [] }]);
  });
});

describe('Contact', () => {
  const MESSAGE = 'It caught the fox.';

  async function writeMessage(scenario: Scenario = {}) {
    const app = await openScreen(
      { buildConfig: { appVersion: '2.3.4' }, ...scenario },
      'Settings',
      'Contact developer',
    );
    await app.enterText('Message', MESSAGE);
    return app;
  }

  test('sends the message, the reply address and the app version, and confirms it', async () => {
    const app = await writeMessage();

    await app.enterText(/^Your email/, 'ada@example.com');
    await app.press('Send');

    expect(app.phone.contactClient.requests).toEqual([
      { message: MESSAGE, replyTo: 'ada@example.com', appVersion: '2.3.4' },
    ]);
    expect(screen.getByText('Message sent')).toBeOnTheScreen();
  });

  test('shows that it is sending', async () => {
    const app = await writeMessage();
    app.phone.contactClient.sendMessage = () => new Promise(() => {});

    await app.press('Send');

    expect(getButton('Sending')).toBeBusy();
  });

  test.each([
    ['Write a message first.', /^Message$/, ' '],
    ['Use at most 5,000 characters. This has 5,001.', /^Message$/, 'a'.repeat(5001)],
    ['Check this address, or leave it empty.', /^Your email/, 'ada@'],
  ])('shows "%s" and sends nothing', async (expectedError, fieldLabel, text) => {
    const app = await writeMessage();

    await app.enterText(fieldLabel, text);
    await app.press('Send');

    expect(screen.getByText(expectedError)).toBeOnTheScreen();
    expect(app.phone.contactClient.requests).toEqual([]);
  });

  test.each([
    ['unreachable', /Check your connection/],
    ['rateLimited', /Wait a little/],
    ['rejected', /could not pass it on/],
  ] as const)('the result %s is explained and keeps the draft', async (result, expectedText) => {
    const app = await writeMessage();
    app.phone.contactClient.result = result;

    await app.press('Send');

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
    expect(screen.getByLabelText('Message')).toHaveDisplayValue(MESSAGE);
    expect(getButton('Use my mail app')).toBeEnabled();
  });

  test('a build without a server hands the draft to the mail app, with the version in its subject', async () => {
    const app = await writeMessage({ hasContactServer: false });

    await app.press('Use my mail app');

    expect(app.phone.mailComposer.drafts).toMatchObject([{ subject: expect.stringContaining('2.3.4'), body: MESSAGE }]);
  });

  test('a phone without a mail app is given the address', async () => {
    const app = await writeMessage({ hasContactServer: false });
    app.phone.mailComposer.isAvailable = false;

    await app.press('Use my mail app');

    expect(screen.getByText(/developer@example.com/)).toBeOnTheScreen();
  });

  test('the draft survives a restart', async () => {
    const app = await writeMessage();

    await app.restartApp();
    for (const label of ['Settings', 'Contact developer']) await app.press(label);

    expect(screen.getByLabelText('Message')).toHaveDisplayValue(MESSAGE);
  });

  test('the visit after a sent message starts with an empty form', async () => {
    const app = await writeMessage();

    for (const label of ['Send', 'Back to Settings', 'Contact developer']) await app.press(label);

    expect(screen.getByLabelText('Message')).toHaveDisplayValue('');
  });
});

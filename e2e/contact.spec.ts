import { version } from '../package.json';
import { pressButton } from './support/appActions';
import { openApp } from './support/openApp';
import { expect, test } from './support/test';
import { CONTACT_SERVER_URL } from './support/testServers';

test('delivers the contact form to the server', async ({ page, request }) => {
  await openApp(page, { state: { contactServerUrl: CONTACT_SERVER_URL } });
  await pressButton(page, 'Settings');
  await pressButton(page, 'Contact developer');

  await page.getByRole('textbox', { name: 'Message' }).fill('Can it hear an owl?');
  await page.getByRole('textbox', { name: 'Your email' }).fill('ada@example.com');
  await pressButton(page, 'Send');

  await expect(page.getByText('Message sent')).toBeVisible();
  const response = await request.get(`${CONTACT_SERVER_URL}/messages`);
  expect(await response.json()).toContainEqual({
    subject: expect.stringContaining(version),
    body: expect.stringContaining('Can it hear an owl?'),
    replyTo: 'ada@example.com',
  });
});

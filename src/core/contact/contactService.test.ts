import { createTestPhone } from '../../../test/harness/testPhone';
import { createContactService, type ContactDraft } from './contactService';

function createContactWithDraft(draft: Partial<ContactDraft>) {
  const phone = createTestPhone();
  const contact = createContactService(phone.adapters);
  void contact.editDraft(draft);
  return { phone, contact };
}

test('sends a trimmed message and leaves out a blank reply address', async () => {
  const { phone, contact } = createContactWithDraft({ message: ' Hello\n', replyTo: ' ' });

  await contact.sendDraft();

  expect(phone.contactClient.requests).toEqual([{ message: 'Hello', appVersion: '1.0.0' }]);
});

test('a second call during a request sends nothing', async () => {
  const { phone, contact } = createContactWithDraft({ message: 'Hello' });

  await Promise.all([contact.sendDraft(), contact.sendDraft()]);

  expect(phone.contactClient.requests).toHaveLength(1);
});

test('editing a field clears only its own error', async () => {
  const { contact } = createContactWithDraft({ replyTo: 'ada@' });
  await contact.sendDraft();

  void contact.editDraft({ message: 'Hello' });

  expect(contact.store.getState().invalidFields).toEqual(['replyTo']);
});

test('the draft stays until the server accepts it', async () => {
  const { phone, contact } = createContactWithDraft({ message: 'Hello' });

  phone.contactClient.result = 'unreachable';
  await contact.sendDraft();
  expect(contact.store.getState()).toMatchObject({ status: 'unreachable', message: 'Hello' });

  phone.contactClient.result = 'sent';
  await contact.sendDraft();
  expect(contact.store.getState()).toMatchObject({ status: 'sent', message: '' });
});

test('the draft survives a restart', async () => {
  const { phone, contact } = createContactWithDraft({ message: 'Hello' });
  await contact.editDraft({ replyTo: 'ada@' });
  const restartedContact = createContactService(phone.adapters);

  await restartedContact.loadDraft();

  expect(restartedContact.store.getState()).toMatchObject({ message: 'Hello', replyTo: 'ada@' });
});

test('a sent draft is not stored', async () => {
  const { phone, contact } = createContactWithDraft({ message: 'Hello' });

  await contact.sendDraft();

  expect([...phone.keyValueStore.values.keys()]).toEqual([]);
});

test('a retry after a restart repeats the idempotency key', async () => {
  const { phone, contact } = createContactWithDraft({ message: 'Hello' });
  const keys: string[] = [];
  phone.adapters.contactClient!.sendMessage = async (_request, key) => (keys.push(key), 'unconfirmed');
  await contact.sendDraft();
  const restartedContact = createContactService(phone.adapters);
  await restartedContact.loadDraft();

  await restartedContact.sendDraft();

  expect(keys).toEqual([expect.any(String), keys[0]]);
});

test('a request without a response counts as not sent if the phone was offline', async () => {
  const { phone, contact } = createContactWithDraft({ message: 'Hello' });
  phone.device.adapters.isOnline.setState(false);
  phone.contactClient.result = 'unconfirmed';

  await contact.sendDraft();

  expect(contact.store.getState().status).toBe('unreachable');
});

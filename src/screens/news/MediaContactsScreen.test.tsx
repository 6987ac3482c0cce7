import { buildMediaContact } from '../../../test/builders/content';
import { pressControl, renderApp } from '../../../test/renderApp';

async function openMediaContacts() {
  const environment = await renderApp();
  environment.server.setReply('GET /media-contacts', { body: { items: [buildMediaContact()] } });
  await pressControl('Media contacts');
  return environment;
}

it('dials a tapped number', async () => {
  const { device } = await openMediaContacts();

  await pressControl('Call Spokesperson, 0 5 1 0 0 0 2 0 1');

  expect(device.links.openedUrls).toEqual(['tel:051000201']);
});

it('opens the mail app for a tapped address', async () => {
  const { device } = await openMediaContacts();

  await pressControl(/^Email Spokesperson/);

  expect(device.links.openedUrls).toEqual(['mailto:press@police.example']);
});

it('offers to copy the address when there is no mail app', async () => {
  const { device } = await openMediaContacts();
  device.links.unsupportedUrls = /^mailto:/;

  await pressControl(/^Email Spokesperson/);
  await pressControl('Copy address');

  expect(device.clipboard.copiedTexts).toEqual(['press@police.example']);
});

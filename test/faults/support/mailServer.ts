import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { text } from 'node:stream/consumers';
import { SMTPServer } from 'smtp-server';
import { LOOPBACK_HOST } from '../../../dev/stack/httpServer';

/** Accepts every mail on loopback. `messages` holds the raw source of each. */
export async function startMailServer() {
  const messages: string[] = [];
  const listener = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    onData(stream, _session, acknowledge) {
      text(stream).then(message => {
        messages.push(message);
        acknowledge();
      }, acknowledge);
    },
  }).listen(0, LOOPBACK_HOST);
  await once(listener, 'listening');
  return {
    url: `smtp://${LOOPBACK_HOST}:${(listener.address() as AddressInfo).port}`,
    messages,
    stop: () => once(listener.close(), 'close'),
  };
}

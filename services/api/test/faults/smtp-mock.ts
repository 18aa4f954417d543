import { once } from 'node:events';
import { text } from 'node:stream/consumers';
import { SMTPServer } from 'smtp-server';
import { afterAll, beforeAll, expect } from 'vitest';
import { waitUntil } from '../support/wait-until.js';

/** An SMTP server that records messages, and answers 550 with the text that `refusals` holds for an address. */
export function useSmtpMock() {
  const messages: { to: string; source: string }[] = [];
  const mock = {
    url: '',
    refusals: new Map<string, string>(),
    listMessages: (address: string) => messages.filter(({ to }) => to === address),
    async waitForLoginToken(address: string) {
      await waitUntil(() => expect(mock.listMessages(address)).not.toEqual([]));
      return mock
        .listMessages(address)[0]
        .source.replaceAll('=\r\n', '')
        .match(/token=3D([\w-]+)/)[1];
    },
  };
  const smtpServer = new SMTPServer({
    authOptional: true,
    disabledCommands: ['STARTTLS'],
    disableReverseLookup: true,
    onRcptTo: ({ address }, _session, callback) =>
      callback(mock.refusals.has(address) ? new Error(`${mock.refusals.get(address)}: ${address}`) : undefined),
    async onData(stream, { envelope }, callback) {
      messages.push({ to: envelope.rcptTo[0].address, source: await text(stream) });
      callback();
    },
  }).on('error', () => {});

  beforeAll(async () => {
    await once(smtpServer.listen(0, '127.0.0.1'), 'listening');
    mock.url = `smtp://127.0.0.1:${smtpServer.server.address().port}`;
  });
  afterAll(() => void smtpServer.server.close());
  return mock;
}

// An SMTP server on loopback. Prints its port, then one JSON line per accepted message.
// Usage: node smtp_server.mjs <starttls|tls|plaintext> <PEM file with key and certificate>
import { readFileSync } from 'node:fs';
import { text } from 'node:stream/consumers';

import { SMTPServer } from 'smtp-server';

const [security, pemPath] = process.argv.slice(2);
const pem = readFileSync(pemPath);

const server = new SMTPServer({
  key: pem,
  cert: pem,
  secure: security === 'tls',
  disabledCommands: security === 'plaintext' ? ['STARTTLS'] : [],
  disableReverseLookup: true,
  onAuth({ username, password }, _session, callback) {
    callback(password === 'smtp-password' ? null : new Error('Wrong password'), { user: username });
  },
  onRcptTo({ address }, _session, callback) {
    callback(address.startsWith('unknown') ? new Error('No such mailbox') : null);
  },
  async onData(stream, { secure, envelope }, callback) {
    const recipients = envelope.rcptTo.map(({ address }) => address);
    console.log(JSON.stringify({ isEncrypted: secure, recipients, message: await text(stream) }));
    callback();
  },
});
server.on('error', (error) => console.error(error.message));
server.listen(0, '127.0.0.1', () => console.log(server.server.address().port));

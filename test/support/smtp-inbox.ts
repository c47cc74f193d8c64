import { once } from 'node:events';
import { createServer } from 'node:net';
import { createInterface } from 'node:readline';

/** As much of SMTP as it takes to accept a message. `lines` holds everything that clients have said. */
export async function startSmtpInbox() {
  const lines = [];
  const server = createServer((socket) => {
    let inMessage = false;
    socket.write('220 ready\r\n');
    createInterface({ input: socket, crlfDelay: Infinity }).on('line', (line) => {
      lines.push(line);
      if (inMessage && line !== '.') return;
      inMessage = line === 'DATA';
      socket.write(inMessage ? '354 go on\r\n' : '250 ok\r\n');
    });
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  return { url: `smtp://127.0.0.1:${server.address().port}`, lines, stop: () => void server.close() };
}

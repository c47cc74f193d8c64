import { fork } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';
import { callersOf } from '../callers';
import { testSettings } from '../server';

/** A server in a process of its own, which can be killed, and whose memory is its own. */
export async function startServerProcess(database, now, settings = {}) {
  const child = fork(path.join(import.meta.dirname, 'server-entry.ts'), [String(now)], {
    execArgv: ['--import', 'tsx'],
    env: { ...process.env, PUSH_RELAY_URL: '', ...testSettings(database.url, settings) },
  });
  const exited = once(child, 'exit');
  async function nextMessage() {
    const [message] = await Promise.race([once(child, 'message'), exited.then(() => [])]);
    if (!message) throw new Error('The server process ended');
    return message;
  }
  const { port } = await nextMessage();

  return {
    ...callersOf(`http://127.0.0.1:${port}`, undefined),
    setClock(time) {
      child.send(time);
      return nextMessage();
    },
    /** Sends SIGTERM, and gives the exit's status and signal. */
    terminate() {
      child.kill('SIGTERM');
      return exited;
    },
    async kill() {
      child.kill('SIGKILL');
      await exited;
    },
  };
}

import { fork } from 'node:child_process';
import { once } from 'node:events';

/** Starts the real API on PostgreSQL. `ask` runs one of the commands in api-process.ts, one at a time. */
export async function startApi() {
  const child = fork(require.resolve('./api-process.ts'), { execArgv: ['--import', 'tsx'] });
  const exit = once(child, 'exit');

  async function reply() {
    const [message] = await Promise.race([once(child, 'message'), exit]);
    if (!child.connected) throw new Error('The API’s process has ended.');
    return message.result;
  }

  return {
    url: await reply(),
    ask(...command) {
      child.send(command);
      return reply();
    },
    async stop() {
      child.disconnect();
      await exit;
    },
  };
}

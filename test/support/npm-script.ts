import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { fileURLToPath } from 'node:url';

const ROOT = fileURLToPath(new URL('../..', import.meta.url));
/** Enough to find the programs and reach PostgreSQL. The developer's own settings for the server stay out. */
const INHERITED = /^(PATH|HOME|TMPDIR|PG\w+)$/;

/** Runs one of the root's scripts as an operator would, in a process group of its own. */
export function runScript(args, env) {
  const inherited = Object.entries(process.env).filter(([name]) => INHERITED.test(name));
  const npm = spawn('npm', ['run', '--silent', '--no-update-notifier', ...args], {
    cwd: ROOT,
    env: { ...Object.fromEntries(inherited), ...env },
    detached: true,
    stdio: ['ignore', 'pipe', 'pipe'],
  });
  const output = { stdout: '', stderr: '' };
  for (const name of Object.keys(output)) {
    npm[name].setEncoding('utf8').on('data', (chunk) => (output[name] += chunk));
  }

  let hasEnded = false;
  /** Signals npm and all that it started, as a terminal does. */
  const signalGroup = (signal) => hasEnded || process.kill(-npm.pid, signal);
  const leaveNothing = () => signalGroup('SIGKILL');
  process.on('exit', leaveNothing);
  const ended = once(npm, 'close').then(([status]) => {
    hasEnded = true;
    process.off('exit', leaveNothing);
    return { status, ...output };
  });
  return { npm, output, ended, signalGroup };
}

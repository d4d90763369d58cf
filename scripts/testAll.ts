// The browser tests mostly wait for sound to play, so the other checks run beside them.
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { constants, setPriority } from 'node:os';

const failed: string[] = [];

/** Resolves to whether the command passed. With `holdOutput`, it prints in one piece at its end. */
async function run(command: string, { holdOutput = false } = {}): Promise<boolean> {
  const startedAt = Date.now();
  const child = spawn(command, { shell: true, stdio: holdOutput ? 'pipe' : 'inherit' });
  const output: Buffer[] = [];
  for (const stream of [child.stdout, child.stderr]) stream?.on('data', (data) => output.push(data));
  const [code] = await once(child, 'close');
  const seconds = Math.round((Date.now() - startedAt) / 1000);
  console.log(`${Buffer.concat(output)}\n${code === 0 ? 'Passed' : 'FAILED'} in ${seconds} s: ${command}\n`);
  if (code !== 0) failed.push(command);
  return code === 0;
}

async function main(): Promise<void> {
  const inBrowser = (await run('npm run export:web')) && run('playwright test');
  // What starts from here on yields to the browsers, whose sound drops out if they are starved.
  setPriority(constants.priority.PRIORITY_BELOW_NORMAL);
  for (const command of ['npm run check', 'npm run export:phones']) {
    await run(command, { holdOutput: true });
  }
  await inBrowser;

  console.log(failed.length > 0 ? `FAILED: ${failed.join(', ')}` : 'All checks passed.');
  process.exitCode = failed.length > 0 ? 1 : 0;
}

void main();

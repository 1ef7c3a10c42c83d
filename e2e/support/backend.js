import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

/** Starts the real server on a free loopback port, with `release` in a temporary directory. */
export async function startBackend(release) {
  const directory = mkdtempSync(path.join(tmpdir(), 'releases-'));
  writeFileSync(path.join(directory, 'release.json'), JSON.stringify(release));
  const child = spawn(process.execPath, ['server/main.js'], {
    env: { PORT: '0', RELEASES_DIRECTORY: directory },
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const [output] = await once(child.stdout, 'data');
  rmSync(directory, { recursive: true });
  return { url: /http:\S+/.exec(output)[0], close: () => child.kill() };
}

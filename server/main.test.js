import { spawnSync } from 'node:child_process';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { SMALL_BUNDLE } from '../dev/testing/testApp.js';

const VALID_RELEASE = JSON.stringify(SMALL_BUNDLE);

test.each([
  ['no release', {}, /No \.json release/],
  ['truncated JSON', { '1.json': VALID_RELEASE, '2.json': '{"meta":' }, /Invalid file .*2\.json/],
  [
    'a broken reference',
    { '1.json': JSON.stringify({ ...SMALL_BUNDLE, actors: [] }) },
    /unknown id/,
  ],
  ['a duplicate version', { '1.json': VALID_RELEASE, '2.json': VALID_RELEASE }, /Two releases/],
])('the server refuses to start with %s', (name, files, expectedError) => {
  const directory = mkdtempSync(path.join(tmpdir(), 'releases-'));
  for (const [fileName, text] of Object.entries(files))
    writeFileSync(path.join(directory, fileName), text);
  const { status, stderr } = spawnSync(process.execPath, ['server/main.js'], {
    env: { RELEASES_DIRECTORY: directory, PORT: '0' },
    encoding: 'utf8',
    timeout: 30_000,
  });
  rmSync(directory, { recursive: true });
  expect(stderr).toMatch(expectedError);
  expect(status).toBe(1);
});

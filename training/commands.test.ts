import { spawnSync } from 'node:child_process';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { beforeAll, expect, test } from 'vitest';
import { trayPhoto } from './trayPhoto';

const folder = mkdtempSync(join(tmpdir(), 'yaksem-'));
const run = (script: string, ...args: string[]) =>
  spawnSync('npm', ['--prefix', process.cwd(), 'run', '--silent', script, '--', ...args], {
    cwd: folder,
    encoding: 'utf8',
  });

beforeAll(async () => {
  const { jpeg, pills } = await trayPhoto({ seed: 1, capsule: 5, width: 640, height: 480 });
  writeFileSync(join(folder, 'tray.jpg'), jpeg);
  const images = [
    { file: 'tray.jpg', count: 5, items: pills },
    { file: 'tray.jpg', count: 6 },
  ];
  writeFileSync(join(folder, 'labels.json'), JSON.stringify({ images }));
  return () => rmSync(folder, { recursive: true });
});

test('count prints a line of JSON for each file, and carries on past bad ones', () => {
  const { stdout, status } = run(
    'count',
    '--mode',
    'capsule',
    '--json',
    'labels.json',
    'gone.jpg',
    'tray.jpg',
  );
  expect(
    stdout
      .trim()
      .split('\n')
      .map((line) => JSON.parse(line)),
  ).toMatchObject([
    { file: 'labels.json', error: 'not_jpeg' },
    { file: 'gone.jpg', error: 'unreadable' },
    { file: 'tray.jpg', detections: Array(5).fill({ kind: 'capsule' }), doubts: [], warnings: [] },
  ]);
  expect(status).toBe(1);
});

test('count names the modes when given another', () => {
  expect(run('count', '--mode', 'syrup', 'tray.jpg')).toMatchObject({
    status: 2,
    stdout: '',
    stderr: 'The mode must be one of tablet, half, capsule.\n',
  });
});

test('evaluate names each miscounted photo and prints the measures', () => {
  const { stdout } = run('evaluate', '.');
  expect(stdout).toContain('tray: counted 5 of 6');
  expect(stdout).toMatch(/Per-pill accuracy +90\.91% +10 of 11/);
  expect(stdout).toMatch(/Recall +100\.00%/);
});

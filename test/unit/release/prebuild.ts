import { execFileSync } from 'node:child_process';
import { cpSync, symlinkSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import appConfig from '../../../app.json';

export const ROOT = path.join(__dirname, '../../..');

// Resizing the pictures would take most of the time.
const withoutPictures = (_key, value) =>
  typeof value === 'string' && value.endsWith('.png') ? undefined : value;

/** Generates android/ and ios/ in an empty folder, from the template that ships inside Expo. */
export function prebuildInto(folder) {
  for (const name of ['package.json', 'plugins', 'platform']) {
    cpSync(path.join(ROOT, name), path.join(folder, name), { recursive: true });
  }
  writeFileSync(path.join(folder, 'app.json'), JSON.stringify(appConfig, withoutPictures));
  symlinkSync(path.join(ROOT, 'node_modules'), path.join(folder, 'node_modules'), 'junction');
  execFileSync(process.execPath, ['node_modules/expo/bin/cli', 'prebuild', '--no-install'], {
    cwd: folder,
    env: { ...process.env, CI: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    stdio: 'pipe',
  });
}

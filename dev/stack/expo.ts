import fs from 'node:fs/promises';
import os from 'node:os';
import path from 'node:path';

import {
  type Environment,
  type ManagedProcess,
  type ProcessOptions,
  startProcess,
} from './processes';

const EXPORT_CACHE_DIRECTORY = path.join(os.tmpdir(), `hoistwise-metro-${os.userInfo().uid}`);

/** The app hides its Terms and Privacy links unless these are set. */
export const SAMPLE_LEGAL_URLS = {
  EXPO_PUBLIC_TERMS_URL: 'https://example.com/terms',
  EXPO_PUBLIC_PRIVACY_URL: 'https://example.com/privacy',
};

export function startExpo(options: Omit<ProcessOptions, 'command'>): ManagedProcess {
  return startProcess({
    ...options,
    command: process.execPath,
    args: [require.resolve('expo/bin/cli'), ...options.args],
    // The project uses no Expo service, and the CLI fails when it cannot reach one.
    env: { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', ...options.env },
  });
}

/** Runs `expo export` for a test or a measurement, without reading .env files. */
export async function exportProject(
  projectDirectory: string,
  args: string[],
  env: Environment,
): Promise<void> {
  await fs.mkdir(EXPORT_CACHE_DIRECTORY, { recursive: true });
  await startExpo({
    name: 'expo export',
    args: ['export', ...args],
    cwd: projectDirectory,
    env: {
      EXPO_NO_DOTENV: '1',
      EXPO_UNSTABLE_HEADLESS: '1',
      // Metro's cache, in TMPDIR, holds inlined EXPO_PUBLIC_ values: release builds need their own.
      TMPDIR: EXPORT_CACHE_DIRECTORY,
      ...env,
    },
  }).waitForSuccess();
}

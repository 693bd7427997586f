import { createHash } from 'node:crypto';
import { existsSync } from 'node:fs';
import fs from 'node:fs/promises';
import os from 'node:os';
import path from 'node:path';

import { exportProject, SAMPLE_LEGAL_URLS } from './expo';
import { APP_DIRECTORY, DEV_DIRECTORY, ROOT_DIRECTORY } from './paths';

/**
 * The API address compiled into the bundle. Metro caches inlined EXPO_PUBLIC_ values, so the bundle
 * is built with this constant and the web server substitutes the address of each run's API.
 */
export const API_URL_PLACEHOLDER = 'http://api-url-placeholder.invalid';

const CACHE_DIRECTORY = path.join(os.tmpdir(), `hoistwise-web-bundles-${os.userInfo().uid}`);
const CACHE_RETENTION_MS = 60 * 60 * 1000;
const SOURCE_FILE_PATTERN = /(?<!\.test)\.(tsx?|js|json|png)$/;
const IGNORED_DIRECTORY_PATTERN =
  /(^|\/)(node_modules|\.expo|android|ios|screenshots|stack|testing)\//;

const BUNDLE_ENVIRONMENT = {
  EXPO_PUBLIC_API_URL: API_URL_PLACEHOLDER,
  EXPO_PUBLIC_SENTRY_DSN: '',
  ...SAMPLE_LEGAL_URLS,
};

async function hashSources(): Promise<string> {
  const hash = createHash('sha256').update(JSON.stringify(BUNDLE_ENVIRONMENT));
  hash.update(await fs.readFile(path.join(ROOT_DIRECTORY, 'package-lock.json')));
  for (const directory of [APP_DIRECTORY, DEV_DIRECTORY]) {
    const files = await fs.readdir(directory, { recursive: true });
    for (const file of files.sort()) {
      if (!SOURCE_FILE_PATTERN.test(file) || IGNORED_DIRECTORY_PATTERN.test(file)) continue;
      hash.update(file).update(await fs.readFile(path.join(directory, file)));
    }
  }
  return hash.digest('hex').slice(0, 16);
}

async function removeExpiredBundles(): Promise<void> {
  for (const name of await fs.readdir(CACHE_DIRECTORY)) {
    const entryPath = path.join(CACHE_DIRECTORY, name);
    if (Date.now() - (await fs.lstat(entryPath)).mtimeMs > CACHE_RETENTION_MS) {
      await fs.rm(entryPath, { recursive: true, force: true });
    }
  }
}

/**
 * Exports the dev entry point for the browser and returns the bundle's directory. The export is
 * reused while the sources are unchanged. WEB_BUNDLE_DIRECTORY selects an earlier export instead.
 */
export async function exportWebBundle(): Promise<string> {
  if (process.env.WEB_BUNDLE_DIRECTORY) return process.env.WEB_BUNDLE_DIRECTORY;

  await fs.mkdir(CACHE_DIRECTORY, { recursive: true });

  const bundleDirectory = path.join(CACHE_DIRECTORY, await hashSources());
  if (existsSync(bundleDirectory)) return bundleDirectory;

  await removeExpiredBundles();
  const exportDirectory = await fs.mkdtemp(path.join(CACHE_DIRECTORY, 'export-'));
  const args = ['--platform', 'web', '--no-minify', '--output-dir', exportDirectory];
  await exportProject(DEV_DIRECTORY, args, BUNDLE_ENVIRONMENT);

  // A concurrent run may have exported the same sources in the meantime.
  if (!existsSync(bundleDirectory)) await fs.rename(exportDirectory, bundleDirectory);
  return bundleDirectory;
}

import { once } from 'node:events';
import fs from 'node:fs/promises';
import http from 'node:http';
import type { AddressInfo } from 'node:net';
import os from 'node:os';
import path from 'node:path';
import sirv from 'sirv';

import { getLoopbackUrl, LOOPBACK_HOST } from './ports';
import { API_URL_PLACEHOLDER, exportWebBundle } from './webBundle';

export interface WebServer {
  url: string;
  stop(): Promise<void>;
}

async function copyBundle(bundleDirectory: string, apiUrl: string): Promise<string> {
  const siteDirectory = await fs.mkdtemp(path.join(os.tmpdir(), 'hoistwise-site-'));
  await fs.cp(bundleDirectory, siteDirectory, { recursive: true });
  for (const file of await fs.readdir(siteDirectory, { recursive: true })) {
    if (!file.endsWith('.js')) continue;
    const scriptPath = path.join(siteDirectory, file);
    const script = await fs.readFile(scriptPath, 'utf8');
    await fs.writeFile(scriptPath, script.replaceAll(API_URL_PLACEHOLDER, apiUrl));
  }
  return siteDirectory;
}

/** Serves the app's web bundle on a free loopback port, configured to call `apiUrl`. */
export async function startWebServer(apiUrl: string): Promise<WebServer> {
  const siteDirectory = await copyBundle(await exportWebBundle(), apiUrl);
  const server = http.createServer(sirv(siteDirectory, { single: true })).listen(0, LOOPBACK_HOST);
  await once(server, 'listening');

  return {
    url: getLoopbackUrl((server.address() as AddressInfo).port),
    async stop() {
      server.close().closeAllConnections();
      await fs.rm(siteDirectory, { recursive: true });
    },
  };
}

/** `npm run dev`. Arguments are passed to `expo start`. */
import { randomBytes } from 'node:crypto';
import { existsSync } from 'node:fs';
import fs from 'node:fs/promises';
import path from 'node:path';

import { createDatabaseIfMissing, getDevelopmentDatabaseUrl } from './stack/database';
import { runScript, SetupError } from './stack/errors';
import { SAMPLE_LEGAL_URLS, startExpo } from './stack/expo';
import { API_DIRECTORY, DEV_DIRECTORY, OUTPUT_DIRECTORY } from './stack/paths';
import { getLoopbackUrl, isPortInUse } from './stack/ports';
import { type Environment, stopAllProcesses } from './stack/processes';
import { checkPythonPackages } from './stack/python';
import * as servers from './stack/servers';

const FAKE_TOKENS_PER_SECOND = 60;
const JWT_SECRET_PATH = path.join(OUTPUT_DIRECTORY, 'dev-jwt-secret');

const expoArgs = process.argv.slice(2);
const usesFakeModel = !process.env.MODEL_BASE_URL;

async function readPort(variableName: string, defaultPort: number): Promise<number> {
  const port = Number(process.env[variableName] || defaultPort);
  if (!Number.isInteger(port) || port < 1 || port > 65_535) {
    throw new SetupError(`${variableName} must be a port number from 1 to 65535.`);
  }
  if (await isPortInUse(port)) {
    throw new SetupError(
      `Port ${port} is in use. Stop the program that uses it (perhaps another \`npm run dev\`), ` +
        `or choose another port:\n\n  ${variableName}=${port + 100} npm run dev`,
    );
  }
  return port;
}

/** Random, because the API listens on the network; stored, so that a restart signs nobody out. */
async function loadJwtSecret(): Promise<string> {
  if (!existsSync(JWT_SECRET_PATH)) {
    await fs.mkdir(OUTPUT_DIRECTORY, { recursive: true });
    await fs.writeFile(JWT_SECRET_PATH, randomBytes(32).toString('hex'), { mode: 0o600 });
  }
  return fs.readFile(JWT_SECRET_PATH, 'utf8');
}

function createModelSettings(ports: servers.ServerPorts): Environment {
  if (usesFakeModel) return servers.createFakeModelSettings(ports);
  const missingNames = ['MODEL_NAME', 'MODEL_API_KEY', 'TRANSCRIPTION_MODEL_NAME'].filter(
    (name) => !process.env[name],
  );
  if (missingNames.length > 0) {
    throw new SetupError(`MODEL_BASE_URL is set, so also set ${missingNames.join(', ')}.`);
  }
  return {};
}

function printInstructions(ports: servers.ServerPorts, metroPort: number): void {
  const model = usesFakeModel ? `fake, at ${getLoopbackUrl(ports.fakeModel)}` : 'MODEL_BASE_URL';
  console.log(`
Hoistwise is running. Press Ctrl-C to stop it.

  Browser  http://localhost:${metroPort} (the first load takes about a minute)
  Phone    scan the QR code with a development build, on the same network
  Sign in  pro@example.com has Pro and a sample logbook; any other address is a new account.
           No email is sent: the code is printed here, on a [mail] line.
  API      ${getLoopbackUrl(ports.api)}
  Model    ${model}
`);
}

async function runDevelopmentStack(): Promise<void> {
  checkPythonPackages();
  const metroPort = await readPort('METRO_PORT', 8081);
  const ports = {
    api: await readPort('API_PORT', 8000),
    fakeModel: await readPort('FAKE_MODEL_PORT', 8001),
    smtp: await readPort('SMTP_PORT', 1025),
    inbox: await readPort('INBOX_PORT', 8025),
  };
  const databaseUrl = getDevelopmentDatabaseUrl();
  const context: servers.ServerContext = {
    ports,
    env: {
      ...servers.createBaseSettings(ports, databaseUrl, await loadJwtSecret()),
      ...createModelSettings(ports),
    },
    onLine: (processName, line) => console.log(`[${processName}] ${line}`),
  };

  await createDatabaseIfMissing(databaseUrl);
  await servers.migrateDatabase(context);
  await servers.seedDatabase(context);

  const apiHost = expoArgs.includes('--localhost') ? '127.0.0.1' : '0.0.0.0';
  const reloadArgs = ['--reload', '--reload-dir', path.join(API_DIRECTORY, 'src')];
  const processes = await Promise.all([
    servers.startApi(context, ['--host', apiHost, ...reloadArgs]),
    servers.startSmtpSink(context),
    servers.startWorker(context),
    ...(usesFakeModel ? [servers.startFakeModel(context, FAKE_TOKENS_PER_SECOND)] : []),
  ]);

  const metro = startExpo({
    name: 'Metro',
    args: ['start', '--port', String(metroPort), ...expoArgs],
    cwd: DEV_DIRECTORY,
    env: { ...SAMPLE_LEGAL_URLS, EXPO_PUBLIC_API_URL: `http://localhost:${ports.api}` },
    isInteractive: true,
  });
  await metro.waitUntil(() => isPortInUse(metroPort));
  printInstructions(ports, metroPort);

  // Metro reads Ctrl-C as a key and exits with status 0, so no signal reaches this process.
  await Promise.race([metro, ...processes].map((child) => child.waitForSuccess()));
}

runScript(async () => {
  const interrupted = new Promise((resolve) => {
    for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) process.on(signal, resolve);
  });
  try {
    await Promise.race([interrupted, runDevelopmentStack()]);
  } finally {
    await stopAllProcesses();
  }
  process.exit(0);
});

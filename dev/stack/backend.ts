import { randomBytes } from 'node:crypto';

import { createDatabaseIfMissing, createTemporaryDatabaseUrl, dropDatabase } from './database';
import { findFreePort, getLoopbackUrl } from './ports';
import { type Environment, type LineHandler, type ManagedProcess } from './processes';
import { checkPythonPackages } from './python';
import * as servers from './servers';

const TEST_TOKENS_PER_SECOND = 400;

// Tests and benchmarks send every request from one IP address, and share the seeded account.
const RAISED_RATE_LIMITS = Object.fromEntries(
  [
    'CODES_PER_IP_PER_HOUR',
    'CODES_PER_EMAIL_PER_HOUR',
    'VERIFICATIONS_PER_EMAIL_PER_HOUR',
    'VERIFICATIONS_PER_IP_PER_HOUR',
    'FREE_REQUESTS_PER_IP_PER_HOUR',
    'FREE_REQUESTS_PER_DAY',
    'PRO_REQUESTS_PER_MINUTE',
    'TURNS_PER_IP_PER_MINUTE',
    'FEEDBACK_PER_IP_PER_HOUR',
  ].map((name) => [name, '1000000']),
);

export interface BackendOptions {
  workerCount?: number;
  /** Overrides server settings. */
  env?: Environment;
  onLine?: LineHandler;
}

/** A process that a fault test can kill, and start again on the same port. */
export interface RestartableServer {
  getPid(): number | undefined;
  kill(): Promise<void>;
  /** Does nothing if the server is running. */
  start(): Promise<void>;
}

export interface Backend {
  apiUrl: string;
  databaseUrl: string;
  fakeModelUrl: string;
  inboxUrl: string;
  api: RestartableServer;
  fakeModel: RestartableServer;
  smtpSink: RestartableServer;
  /** Ends the processes and drops the database. */
  stop(): Promise<void>;
}

function createRestartableServer(startServer: () => Promise<ManagedProcess>): RestartableServer {
  let server: ManagedProcess | undefined;
  return {
    getPid: () => server?.pid,
    async kill() {
      await server?.kill();
      server = undefined;
    },
    async start() {
      server ??= await startServer();
    },
  };
}

/** Like Promise.all, but rejects only once all have settled, so that cleanup misses no process. */
async function waitForAll(promises: Promise<void>[]): Promise<void> {
  await Promise.allSettled(promises);
  await Promise.all(promises);
}

/** Starts the API, the fake model and the SMTP sink on free ports, with a new seeded database. */
export async function startBackend(options: BackendOptions = {}): Promise<Backend> {
  checkPythonPackages();
  const ports = {
    api: await findFreePort(),
    fakeModel: await findFreePort(),
    smtp: await findFreePort(),
    inbox: await findFreePort(),
  };
  const databaseUrl = createTemporaryDatabaseUrl();
  const env = {
    ...servers.createBaseSettings(ports, databaseUrl, randomBytes(32).toString('hex')),
    ...servers.createFakeModelSettings(ports),
    ...RAISED_RATE_LIMITS,
    ...options.env,
  };
  const context = { ports, env, onLine: options.onLine };

  const workerArgs = ['--workers', String(options.workerCount ?? 1)];
  const api = createRestartableServer(() => servers.startApi(context, workerArgs));
  const smtpSink = createRestartableServer(() => servers.startSmtpSink(context));
  const fakeModel = createRestartableServer(() =>
    servers.startFakeModel(context, TEST_TOKENS_PER_SECOND),
  );

  async function stop(): Promise<void> {
    await Promise.all([api.kill(), fakeModel.kill(), smtpSink.kill()]);
    await dropDatabase(databaseUrl);
  }

  await createDatabaseIfMissing(databaseUrl);
  try {
    await waitForAll([servers.migrateDatabase(context), fakeModel.start(), smtpSink.start()]);
    await waitForAll([servers.seedDatabase(context), api.start()]);
  } catch (error) {
    await stop();
    throw error;
  }

  return {
    apiUrl: getLoopbackUrl(ports.api),
    databaseUrl,
    fakeModelUrl: getLoopbackUrl(ports.fakeModel),
    inboxUrl: getLoopbackUrl(ports.inbox),
    api,
    fakeModel,
    smtpSink,
    stop,
  };
}

/** The server-side processes that development, the end-to-end tests and the benchmarks share. */
import path from 'node:path';

import { API_DIRECTORY, OUTPUT_DIRECTORY } from './paths';
import { getLoopbackUrl, isPortInUse, LOOPBACK_HOST } from './ports';
import type { Environment, LineHandler, ManagedProcess } from './processes';
import { startPython } from './python';

export interface ServerPorts {
  api: number;
  fakeModel: number;
  smtp: number;
  /** The SMTP sink's HTTP interface. */
  inbox: number;
}

export interface ServerContext {
  ports: ServerPorts;
  /** The server's settings, as environment variables. */
  env: Environment;
  onLine?: LineHandler;
}

/** Every required setting except the model's. */
export function createBaseSettings(
  ports: ServerPorts,
  databaseUrl: string,
  jwtSecret: string,
): Environment {
  return {
    DATABASE_URL: databaseUrl,
    JWT_SECRET: jwtSecret,
    SMTP_URL: `smtp://${LOOPBACK_HOST}:${ports.smtp}`,
    EMAIL_FROM: 'Hoistwise <no-reply@example.com>',
    CELERY_BROKER_URL: databaseUrl.replace(/^postgres(ql)?:/, 'sqla+postgresql+psycopg:'),
  };
}

export function createFakeModelSettings(ports: ServerPorts): Environment {
  return {
    MODEL_BASE_URL: `${getLoopbackUrl(ports.fakeModel)}/v1`,
    MODEL_NAME: 'fake-model',
    MODEL_API_KEY: 'fake-key',
    TRANSCRIPTION_MODEL_NAME: 'fake-transcription-model',
  };
}

function startModule(
  { env, onLine }: ServerContext,
  name: string,
  args: (string | number)[],
): ManagedProcess {
  const moduleArgs = ['-m', ...args.map(String)];
  return startPython({ name, args: moduleArgs, cwd: API_DIRECTORY, env, onLine });
}

async function waitForServer(
  server: ManagedProcess,
  isReady: () => Promise<boolean>,
): Promise<ManagedProcess> {
  await server.waitUntil(isReady);
  return server;
}

export function migrateDatabase(context: ServerContext): Promise<void> {
  return startModule(context, 'migrate', ['alembic', 'upgrade', 'head']).waitForSuccess();
}

export function seedDatabase(context: ServerContext): Promise<void> {
  return startModule(context, 'seed', ['hoistwise_dev.seed']).waitForSuccess();
}

export function startFakeModel(
  context: ServerContext,
  tokensPerSecond: number,
): Promise<ManagedProcess> {
  const port = context.ports.fakeModel;
  const args = ['hoistwise_dev.fake_model', '--port', port, '--tokens-per-second', tokensPerSecond];
  return waitForServer(startModule(context, 'model', args), () => isPortInUse(port));
}

export function startSmtpSink(context: ServerContext): Promise<ManagedProcess> {
  const { smtp, inbox } = context.ports;
  const args = ['hoistwise_dev.smtp_sink', '--port', smtp, '--http-port', inbox];
  return waitForServer(startModule(context, 'mail', args), () => isPortInUse(inbox));
}

export function startApi(
  context: ServerContext,
  uvicornArgs: string[] = [],
): Promise<ManagedProcess> {
  const port = context.ports.api;
  const api = startModule(context, 'api', [
    ...['uvicorn', 'hoistwise_dev.asgi:app', '--port', port, '--no-access-log'],
    ...['--timeout-graceful-shutdown', 2, ...uvicornArgs],
  ]);
  // With --reload or --workers, uvicorn opens the port before the application has loaded.
  return waitForServer(api, () =>
    fetch(`${getLoopbackUrl(port)}/health`, { signal: AbortSignal.timeout(1000) }).then(
      (response) => response.ok,
      () => false,
    ),
  );
}

export function startWorker(context: ServerContext): ManagedProcess {
  return startModule(context, 'worker', [
    ...['celery', '--quiet', '--app', 'hoistwise_dev.worker', 'worker', '--pool', 'solo'],
    ...['--beat', '--schedule', path.join(OUTPUT_DIRECTORY, 'celerybeat-schedule')],
  ]);
}

import { spawn } from 'node:child_process';
import { createInterface } from 'node:readline';
import { setTimeout as sleep } from 'node:timers/promises';
import { promisify } from 'node:util';
import treeKill from 'tree-kill';

import { SetupError } from './errors';
import { ROOT_DIRECTORY } from './paths';

const START_TIMEOUT_MS = 120_000;
const STOP_TIMEOUT_MS = 8_000;
const POLL_INTERVAL_MS = 100;
const RECENT_LINE_COUNT = 60;

const killProcessTree = promisify<number, string>(treeKill);

export type LineHandler = (processName: string, line: string) => void;
export type Environment = Record<string, string | undefined>;

export interface ProcessOptions {
  name: string;
  command: string;
  args: string[];
  cwd?: string;
  /** Added to this process's environment. */
  env?: Environment;
  /** Shares the terminal with the process instead of capturing its output. */
  isInteractive?: boolean;
  onLine?: LineHandler;
}

export interface ManagedProcess {
  name: string;
  pid: number;
  /** Resolves with the exit status, or null if a signal ended the process. */
  exited: Promise<number | null>;
  /** Polls `isReady`, and rejects with the recent output if the process exits first. */
  waitUntil(isReady: () => Promise<boolean>): Promise<void>;
  /** Rejects with the recent output unless the process exits with status 0. */
  waitForSuccess(): Promise<void>;
  /** Sends SIGTERM, then SIGKILL after a timeout. */
  stop(): Promise<void>;
  /** Sends SIGKILL to the process and its children, like a crash. */
  kill(): Promise<void>;
}

const runningProcesses = new Set<ManagedProcess>();

// After an uncaught error nothing can be awaited, but the children must not outlive this process.
process.once('exit', () => {
  for (const { pid } of runningProcesses) process.kill(pid, 'SIGTERM');
});

export function startProcess(options: ProcessOptions): ManagedProcess {
  const { name, command, args, cwd = ROOT_DIRECTORY, env, isInteractive, onLine } = options;
  const child = spawn(command, args, {
    cwd,
    env: { ...process.env, ...env },
    stdio: isInteractive ? 'inherit' : ['ignore', 'pipe', 'pipe'],
  });
  const { pid } = child;
  if (pid === undefined) throw new SetupError(`Could not start ${name}: ${command} did not run.`);

  const recentLines: string[] = [];
  for (const input of [child.stdout, child.stderr]) {
    if (!input) continue;
    createInterface({ input }).on('line', (line) => {
      if (recentLines.push(line) > RECENT_LINE_COUNT) recentLines.shift();
      onLine?.(name, line);
    });
  }

  const exited = new Promise<number | null>((resolve) => child.once('close', resolve));
  const isRunning = (): boolean => child.exitCode === null && child.signalCode === null;
  const createError = (problem: string): SetupError =>
    new SetupError([`${name} ${problem}.`, ...recentLines].join('\n'));

  async function kill(): Promise<void> {
    if (isRunning() && pid !== undefined) await killProcessTree(pid, 'SIGKILL');
    await exited;
  }

  const managedProcess: ManagedProcess = {
    name,
    pid,
    exited,
    kill,
    async waitUntil(isReady) {
      const deadline = Date.now() + START_TIMEOUT_MS;
      while (!(await isReady())) {
        if (!isRunning()) throw createError(`exited with status ${await exited} during startup`);
        if (Date.now() > deadline) throw createError(`was not ready in ${START_TIMEOUT_MS} ms`);
        await sleep(POLL_INTERVAL_MS);
      }
    },
    async waitForSuccess() {
      const exitStatus = await exited;
      if (exitStatus !== 0) throw createError(`exited with status ${exitStatus}`);
    },
    async stop() {
      child.kill('SIGTERM');
      await Promise.race([exited, sleep(STOP_TIMEOUT_MS, null, { ref: false })]);
      await kill();
    },
  };
  runningProcesses.add(managedProcess);
  child.once('exit', () => runningProcesses.delete(managedProcess));
  return managedProcess;
}

export async function stopAllProcesses(): Promise<void> {
  await Promise.all([...runningProcesses].map((managedProcess) => managedProcess.stop()));
}

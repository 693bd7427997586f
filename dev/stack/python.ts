import { execFile, spawnSync } from 'node:child_process';
import path from 'node:path';
import { promisify } from 'node:util';

import { SetupError } from './errors';
import { API_DIRECTORY, DEV_DIRECTORY, ROOT_DIRECTORY } from './paths';
import { type ManagedProcess, type ProcessOptions, startProcess } from './processes';

const PYTHON_PATH = path.join(API_DIRECTORY, '.venv/bin/python');

// The server and the stand-ins are imported from source, not installed.
const PYTHON_ENVIRONMENT = {
  PYTHONPATH: [path.join(API_DIRECTORY, 'src'), DEV_DIRECTORY].join(path.delimiter),
  PYTHONUNBUFFERED: '1',
};

// Compares the environment with the lock file, so that a newly added package is noticed too.
const REQUIREMENTS_CHECK = `
import importlib.metadata, re
for name in re.findall(r"^([\\w.-]+)(?:\\[.*\\])?==[^;\\n]+$", open("requirements-dev.txt").read(), re.M):
    importlib.metadata.version(name)
`;

export function checkPythonPackages(): void {
  const { status } = spawnSync(PYTHON_PATH, ['-c', REQUIREMENTS_CHECK], { cwd: API_DIRECTORY });
  if (status === 0) return;
  throw new SetupError(
    'Python packages are missing from packages/api/.venv. With Python 3.11 or later, run:\n\n' +
      '  python3 -m venv packages/api/.venv && ' +
      'packages/api/.venv/bin/pip install -r packages/api/requirements-dev.txt',
  );
}

export function startPython(options: Omit<ProcessOptions, 'command'>): ManagedProcess {
  return startProcess({
    ...options,
    command: PYTHON_PATH,
    env: { ...PYTHON_ENVIRONMENT, ...options.env },
  });
}

/** Runs Python to completion and returns its standard output. */
export async function readPythonOutput(args: string[]): Promise<string> {
  const { stdout } = await promisify(execFile)(PYTHON_PATH, args, {
    cwd: ROOT_DIRECTORY,
    env: { ...process.env, ...PYTHON_ENVIRONMENT },
    maxBuffer: Infinity,
  });
  return stdout;
}

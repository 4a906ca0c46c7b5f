import { spawnSync } from 'node:child_process';
import { join } from 'node:path';

export const BACKEND_DIRECTORY = join(import.meta.dirname, '../backend');

const INSTALL_COMMAND =
  'python3 -m venv backend/.venv && backend/.venv/bin/pip install -r backend/requirements.txt -e backend';

/** Returns the interpreter in backend/.venv, or exits with the command that installs the packages. */
export function getPythonPath(): string {
  const pythonPath = join(BACKEND_DIRECTORY, '.venv/bin/python');
  if (spawnSync(pythonPath, ['-c', 'import kadran, uvicorn']).status !== 0) {
    console.error(`The server's packages are missing. Run: ${INSTALL_COMMAND}`);
    process.exit(1);
  }
  return pythonPath;
}

// Runs the backend's Python with the given arguments, in backend/.
import { spawn } from 'node:child_process';

import { BACKEND_DIRECTORY, getPythonPath } from './pythonEnvironment.mts';

const child = spawn(getPythonPath(), process.argv.slice(2), { cwd: BACKEND_DIRECTORY, stdio: 'inherit' });
for (const signal of ['SIGINT', 'SIGTERM'] as const) process.on(signal, () => child.kill(signal));
child.on('exit', (exitCode) => process.exit(exitCode ?? 1));

// Starts the API, Metro for the phone and the browser preview. Ctrl-C, or the exit of any one, stops all.
import { PassThrough } from 'node:stream';

import concurrently from 'concurrently';

import { getPythonPath } from './pythonEnvironment.mts';

const apiPort = process.env.PORT ?? '8000';
const metroPort = process.env.METRO_PORT ?? '8081';
const previewPort = process.env.PREVIEW_PORT ?? '8082';
const expoEnvironment = { EXPO_PUBLIC_API_PORT: apiPort, EXPO_NO_TELEMETRY: '1', BROWSER: 'none' };

// Each process gets Ctrl-C twice, from the terminal and from concurrently, and reports that with a stack trace.
const outputStream = new PassThrough();
outputStream.pipe(process.stdout);
process.on('SIGINT', () => outputStream.unpipe().resume());

const { result } = concurrently(
  [
    { name: 'api', command: `"${getPythonPath()}" -m dev`, cwd: 'backend' },
    {
      name: 'phone',
      command: `expo start --dev-client --port ${metroPort}`,
      cwd: 'mobile',
      env: expoEnvironment,
    },
    {
      name: 'preview',
      command: `expo start --web --port ${previewPort}`,
      cwd: 'dev/preview',
      env: expoEnvironment,
    },
  ],
  { killOthersOn: ['failure', 'success'], prefixColors: 'auto', outputStream },
);

console.log(`
  Browser preview   http://localhost:${previewPort}   (demo week: http://localhost:${previewPort}/?data=demo)
  Metro for phones  http://localhost:${metroPort}   (a development build on this network lists it)
  API               http://localhost:${apiPort}   (reference: /docs)
`);

await result.catch(() => (process.exitCode = 1));

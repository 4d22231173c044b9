import { spawn } from 'node:child_process';

// Expo keeps the terminal, for its keys and QR code. Arguments go to it: `npm start -- --port 8090`.
const port = process.env.PORT ?? '8787';
const server = spawn(process.execPath, ['--import', 'tsx', 'server/main.ts'], {
  env: { ...process.env, PORT: port },
  stdio: ['ignore', 'inherit', 'inherit'],
});
const expo = spawn(process.execPath, [require.resolve('expo/bin/cli'), 'start', ...process.argv.slice(2)], {
  // Offline, Expo needs no account and starts with no network.
  env: {
    EXPO_OFFLINE: '1',
    EXPO_NO_TELEMETRY: '1',
    EXPO_PUBLIC_FEEDBACK_URL: `http://127.0.0.1:${port}`,
    ...process.env,
  },
  stdio: 'inherit',
});

for (const signal of ['SIGINT', 'SIGTERM'] as const) process.on(signal, () => expo.kill(signal));
expo.on('exit', (code) => {
  server.kill();
  process.exitCode = code ?? 0;
});

import { spawn } from 'node:child_process';

import { spawnServer } from './spawn-server';

const API_PORT = process.env.PORT ?? '3000';
const EXPO_PORT = process.env.EXPO_PORT ?? '8081';

async function startDevelopment(): Promise<void> {
  for (const signal of ['SIGINT', 'SIGTERM']) process.once(signal, () => process.exit());

  const server = await spawnServer({
    args: ['dev/main.ts'],
    environment: { PORT: API_PORT },
    onOutputLine: console.log,
  });
  console.log(`Preview: http://localhost:${EXPO_PORT} (one tab, in a phone-sized window)`);
  console.log('Phone: join this computer’s network and scan Expo’s QR code with Expo Go');

  const expo = spawn(
    process.execPath,
    [require.resolve('expo/bin/cli'), 'start', __dirname, '--port', EXPO_PORT],
    {
      // Dependency validation needs the internet.
      env: { EXPO_NO_DEPENDENCY_VALIDATION: '1', ...process.env, EXPO_PUBLIC_API_PORT: API_PORT },
      stdio: 'inherit',
    },
  );
  process.once('exit', () => expo.kill());
  for (const child of [server.child, expo]) child.once('exit', (code) => process.exit(code));
}

startDevelopment().catch((error: Error) => {
  console.error(error.message);
  process.exit(1);
});

import { spawn } from 'node:child_process';

const port = process.env.PORT ?? '8081';
const args = ['start', __dirname, '--dev-client', '--port', port];
const env: NodeJS.ProcessEnv = { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' };

// With no terminal there is no phone to serve, so skip the LAN, Bonjour and DevTools.
if (!process.stdout.isTTY) {
  args.push('--localhost');
  env.EXPO_UNSTABLE_HEADLESS = '1';
}

console.log(`
Loneyard, with stand-ins for the phone: open http://localhost:${port} in one browser tab,
or connect a development build. The first load takes about half a minute.
`);

const expo = spawn(process.execPath, [require.resolve('expo/bin/cli'), ...args], {
  env,
  stdio: 'inherit',
});
expo.on('exit', (code) => process.exit(code ?? 0));
for (const signal of ['SIGINT', 'SIGTERM'] as const) process.on(signal, () => expo.kill(signal));

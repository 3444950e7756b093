import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createServer } from 'node:net';
import { launchChromium } from '../../dev/chromium';

const SLOWEST_BUNDLE_MS = 300_000;

let server;
let browser;

async function freePort() {
  const probe = createServer().listen(0, '127.0.0.1');
  await once(probe, 'listening');
  const { port } = probe.address();
  await once(probe.close(), 'close');
  return port;
}

/** Starts what `npm run dev` starts, and resolves to its address. */
async function serveDevEntry() {
  const port = await freePort();
  server = spawn(process.execPath, ['--import', 'tsx', 'dev/serve.ts'], {
    env: {
      ...process.env,
      PORT: String(port),
      NODE_ENV: 'development',
      JEST_WORKER_ID: undefined,
      CI: 'true',
    },
  });
  let output = '';
  await new Promise((resolve, reject) => {
    server.stderr.on('data', (chunk) => (output += chunk));
    server.stdout.on('data', (chunk) => (output += chunk).includes('Waiting on') && resolve());
    server.on('exit', () => reject(new Error(`The dev server stopped:\n${output}`)));
  });
  return `http://localhost:${port}`;
}

afterAll(async () => {
  await browser?.close();
  if (server?.kill()) await once(server, 'exit');
});

test(
  'the dev entry runs a yard, survives a reload in the next, and reaches Race over',
  async () => {
    browser = await launchChromium();
    const page = await browser.newPage();
    page.setDefaultTimeout(SLOWEST_BUNDLE_MS);
    const errors = [];
    page.on('console', (message) => message.type() === 'error' && errors.push(message.text()));
    page.on('pageerror', (error) => errors.push(error.message));
    // Any quicker, and two taps in one place would be a double tap.
    const tap = (name) => page.getByRole('button', { name, exact: true }).click({ delay: 550 });
    const see = (text) => page.getByText(text, { exact: true }).waitFor();

    await page.goto(await serveDevEntry());
    for (const name of ['New race', 'Start', 'Continue', 'Start race', 'Start in 1 minute'])
      await tap(name);
    await tap('10×');
    await see('Next: yard 2');
    await tap('1×');
    await tap('Skip to bell');
    await page.getByLabel(/^Covered: 0\.0[2-9]/).waitFor();
    await tap('Stop');
    await page.getByLabel(/^Pace: –/).waitFor();

    await page.reload();
    await see('Yard 2');
    await tap('Skip to bell');
    await see('Race over');

    expect(await page.getByText('Missed the cutoff in yard 2').count()).toBe(1);
    expect(errors).toEqual([]);
  },
  2 * SLOWEST_BUNDLE_MS,
);

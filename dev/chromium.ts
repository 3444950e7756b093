import { chromium, type Browser } from 'playwright-core';
import which from 'which';

export async function launchChromium(): Promise<Browser> {
  const executablePath = process.env.CHROMIUM ?? which.sync('chromium', { nothrow: true });
  if (!executablePath) {
    throw new Error('Chromium was not found. Put it on PATH, or set CHROMIUM to its executable.');
  }
  return chromium.launch({
    executablePath,
    args: [
      '--disable-background-networking',
      '--disable-component-update',
      '--disable-sync',
      '--no-first-run',
    ],
  });
}

import type { LaunchOptions } from '@playwright/test';
import which from 'which';

const FULL_BROWSER_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

export const PHONE_VIEWPORT = { width: 390, height: 844 };

/** Prefers the headless shell, which is faster but has no notifications and cannot install an app. */
export function getChromiumLaunchOptions({ needsFullBrowser = false } = {}): LaunchOptions {
  const names = needsFullBrowser ? FULL_BROWSER_NAMES : ['chromium-headless-shell', ...FULL_BROWSER_NAMES];
  const executablePath =
    process.env.CHROMIUM_PATH ?? names.map((name) => which.sync(name, { nothrow: true })).find(Boolean);
  if (!executablePath) throw new Error('Chromium is not on PATH. Install it or set CHROMIUM_PATH.');
  return { executablePath, args: ['--disable-quic', '--disable-gpu'] };
}

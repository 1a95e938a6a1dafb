import { execSync } from 'node:child_process';
import { existsSync } from 'node:fs';
import { chromium } from '@playwright/test';
import which from 'which';

const onPath = (name: string) => which.sync(name, { nothrow: true }) ?? undefined;

/** The browser for tests: CHROMIUM_PATH, or a Chromium that is installed, or one installed now. */
export function chromiumPath() {
  const found = process.env.CHROMIUM_PATH ?? onPath('chromium') ?? onPath('google-chrome');
  if (found) return found;
  if (process.getuid?.() === 0 && onPath('apt-get')) {
    execSync('apt-get update -qq && apt-get install -y -qq chromium', { stdio: 'inherit' });
    return which.sync('chromium');
  }
  if (!existsSync(chromium.executablePath()))
    execSync('npx playwright install chromium', { stdio: 'inherit' });
  return chromium.executablePath();
}

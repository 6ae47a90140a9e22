import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';
import { chromium } from 'playwright-core';

const NAMES = [
  'chromium',
  'chromium-browser',
  'google-chrome',
  'google-chrome-stable',
  'chrome.exe'
];
const MAC_APPS = ['Chromium', 'Google Chrome'];

function findChromium(): string {
  const folders = (process.env.PATH ?? '').split(delimiter);
  const found = [
    ...NAMES.flatMap(name => folders.map(folder => join(folder, name))),
    ...MAC_APPS.map(name => `/Applications/${name}.app/Contents/MacOS/${name}`)
  ].find(existsSync);
  if (!found) throw new Error('Chromium is not on PATH. Install it, or set CHROMIUM to its path.');
  return found;
}

export const launchChromium = (args: string[] = []) =>
  chromium.launch({
    executablePath: process.env.CHROMIUM || findChromium(),
    args: ['--disable-gpu', '--disable-quic', ...args]
  });

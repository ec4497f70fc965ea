import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';

// The headless shell needs about half the CPU time of the whole browser.
const PROGRAM_NAMES = ['chromium-headless-shell', 'chromium', 'chromium-browser', 'google-chrome'];

export function findChromium(): string {
  const { CHROMIUM_PATH, PATH = '' } = process.env as Record<string, string | undefined>;
  const candidates = PATH.split(delimiter).flatMap((directory) =>
    PROGRAM_NAMES.map((name) => join(directory, name)),
  );
  const path = CHROMIUM_PATH ?? candidates.find(existsSync);
  if (!path)
    throw new Error('Chromium is not on PATH. Install it, or set CHROMIUM_PATH to its executable.');
  return path;
}

import { existsSync } from 'node:fs';
import path from 'node:path';

const EXECUTABLE_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

/** Returns CHROMIUM_PATH, or else the first Chromium executable on PATH. */
export function findChromium(): string {
  if (process.env.CHROMIUM_PATH) return process.env.CHROMIUM_PATH;

  for (const directory of (process.env.PATH ?? '').split(path.delimiter)) {
    for (const name of EXECUTABLE_NAMES) {
      const executablePath = path.join(directory, name);
      if (existsSync(executablePath)) return executablePath;
    }
  }
  throw new Error(`None of ${EXECUTABLE_NAMES.join(', ')} is on PATH. Set CHROMIUM_PATH.`);
}

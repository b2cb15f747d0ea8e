import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';

const COMMANDS = ['chromium', 'chromium-browser', 'google-chrome', 'google-chrome-stable'];
const USUAL_PLACES = [
  '/Applications/Google Chrome.app/Contents/MacOS/Google Chrome',
  '/Applications/Chromium.app/Contents/MacOS/Chromium',
  'C:\\Program Files\\Google\\Chrome\\Application\\chrome.exe',
];

/** The path of the first of these commands that is on the PATH, or else in one of `places`. */
export function findProgram(commands: string[], places: string[] = []): string | undefined {
  const folders = String(process.env.PATH).split(delimiter);
  const onPath = commands.flatMap((command) => folders.map((folder) => join(folder, command)));
  return [...onPath, ...places].find((path) => existsSync(path));
}

/** An installed Chrome or Chromium. Without one, Playwright uses its own download. */
export function findBrowser(): string | undefined {
  return process.env.CHROME_PATH ?? findProgram(COMMANDS, USUAL_PLACES);
}

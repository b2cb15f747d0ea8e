import { spawn } from 'node:child_process';
import { join } from 'node:path';
import { Builder } from 'selenium-webdriver';
import { waitForServer } from 'selenium-webdriver/http/util';
import { findFreePort } from 'selenium-webdriver/net/portprober';
import { ENGINES, type Engine } from './engines';
import { Tab } from './tab';

/** Starts a real browser with an empty profile, on the app served at `origin`. Call `quit` after. */
export async function launch(engine: Engine, origin: string, size = { width: 1024, height: 1000 }) {
  const { command, capabilities } = ENGINES[engine];
  const port = await findFreePort('127.0.0.1');
  // A process group of its own, so that the display and the browser stop with the driver.
  const server = spawn(command[0], [...command.slice(1), `--port=${port}`], {
    detached: true,
    env: { ...process.env, XENVIRONMENT: join(__dirname, 'Xresources') },
    stdio: 'ignore',
  });
  const stop = () => server.exitCode === null && process.kill(-server.pid);
  process.once('exit', stop);

  const address = `http://127.0.0.1:${port}`;
  await waitForServer(address, 30_000);
  const driver = await new Builder().usingServer(address).withCapabilities(capabilities).build();
  const tab = new Tab(driver, origin);
  await tab.resize(size);
  const quit = async () => {
    process.off('exit', stop);
    await driver.quit().finally(stop);
  };
  return { tab, quit };
}

import { findProgram } from '../../../scripts/findBrowser';

const firefox = findProgram(
  ['firefox-esr', 'firefox'],
  ['/Applications/Firefox.app/Contents/MacOS/firefox'],
);

/** What geckodriver's own profile leaves on, and would reach for the network. */
const QUIET_FIREFOX = {
  'app.normandy.enabled': false,
  'browser.region.network.url': '',
  'browser.safebrowsing.downloads.remote.enabled': false,
  'dom.push.connection.enabled': false,
  'extensions.systemAddon.update.enabled': false,
  'media.gmp-manager.updateEnabled': false,
  'network.captive-portal-service.enabled': false,
  'network.connectivity-service.enabled': false,
  'network.dns.disabled': true,
};

/** The browsers besides Chromium: the programs that each needs, and how its WebDriver starts. */
export const ENGINES = {
  WebKit: {
    programs: {
      WebKitWebDriver: findProgram(['WebKitWebDriver']),
      'xvfb-run': findProgram(['xvfb-run']),
    },
    command: ['xvfb-run', '-a', '-s', '-screen 0 1600x1600x24', 'WebKitWebDriver'],
    capabilities: { browserName: 'MiniBrowser' },
  },
  Firefox: {
    programs: { firefox, geckodriver: findProgram(['geckodriver']) },
    command: ['geckodriver', '--websocket-port=0'],
    capabilities: {
      browserName: 'firefox',
      'moz:firefoxOptions': { binary: firefox, args: ['-headless'], prefs: QUIET_FIREFOX },
    },
  },
};

export type Engine = keyof typeof ENGINES;

export const missingFor = (engine: Engine): string[] =>
  Object.entries(ENGINES[engine].programs).flatMap(([name, path]) => (path ? [] : [name]));

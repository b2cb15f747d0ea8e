import { spawnSync } from 'node:child_process';

const FORBIDDEN = [
  "import { fetch as get } from 'expo/fetch';",
  "import { uploadAsync } from 'expo-file-system/legacy';",
  "import { UploadTask } from 'expo-file-system';",
  "import 'serve-handler';",
  'fetch(address);',
  'globalThis.fetch(address);',
  "window['fetch'](address);",
  'const { fetch: send } = window;',
  'new XMLHttpRequest();',
  'new WebSocket(address);',
  'new EventSource(address);',
  'new RTCPeerConnection();',
  'navigator.sendBeacon(address, draft);',
  'File.downloadFileAsync(address, folder);',
  'file.upload(address);',
  'Linking.openURL(address);',
  'window.open(address);',
  "image.uri = 'https://example.invalid/pixel.png';",
  'image.uri = `https://${host}/pixel.png`;',
  'console.log(draft);',
  'console.error(draft);',
  'globalThis.console.warn(draft);',
];
const ALLOWED = [
  "import { File } from 'expo-file-system';",
  "svg.namespace = 'http://www.w3.org/2000/svg';",
  'file.open();',
];

function refusedAmong(lines: string[], rules: RegExp, file = 'src/leak.js') {
  const { stdout } = spawnSync(
    process.execPath,
    ['node_modules/eslint/bin/eslint.js', '--format=json', '--stdin', `--stdin-filename=${file}`],
    { input: lines.join('\n'), encoding: 'utf8' },
  );
  const refused = JSON.parse(stdout)[0]
    .messages.filter(({ ruleId }) => rules.test(ruleId))
    .map(({ line }) => lines[line - 1]);
  return [...new Set(refused)];
}

test('lint refuses each way to reach the network or a log, and nothing else', () => {
  const rules = /^no-restricted|no-console|no-extraneous/;
  expect(refusedAmong([...FORBIDDEN, ...ALLOWED], rules)).toEqual(FORBIDDEN);
});

test('lint lets the app into storage only through its index', () => {
  const inside = "import '../storage/errors';";
  expect(
    refusedAmong([inside, "import '../storage';"], /no-restricted-paths/, 'src/store/library.ts'),
  ).toEqual([inside]);
});

// Stand-ins for the share sheet and the pickers, written from the libraries' Swift and Kotlin.
// A test that uses them mocks expo-sharing and expo-document-picker with bare functions.
import { randomUUID } from 'node:crypto';
import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { NativeModules, Platform } from 'react-native';

type Answer = 'accept' | 'cancel' | 'refuse' | 'hang';

const isAndroid = Platform.OS === 'android';
const coded = (code: string, message: string) => Object.assign(new Error(message), { code });

function fileWith(bytes: Uint8Array, ...path: [Directory, ...string[]]) {
  const file = new File(...path);
  file.create({ intermediates: true });
  file.write(bytes);
  return file;
}

export function nativeDialogs() {
  const folder = new Directory(Paths.cache, randomUUID());
  folder.create();
  // Expo's mock leaves spaces in the new file's URI, which a device encodes.
  folder.createFile = (name) => fileWith(new Uint8Array(), folder, name);

  const system = {
    answer: 'accept' as Answer,
    /** Answers the dialog that was left hanging. */
    answerLate: (_: Answer) => {},
    shown: [] as string[],
    /** Where files are saved. */
    folder,
    /** What the writer picks, and the file in which it was last handed over. */
    toPick: new Uint8Array(),
    picked: null as File | null,
    shared: [] as { name: string; bytes: Uint8Array }[],
  };

  /** Given `busyCode`, the module refuses a second call while one is unanswered. */
  function dialog(name: string, busyCode: string | null, answers) {
    let isPending = false;
    return async (...given) => {
      if (isPending && busyCode) throw coded(busyCode, 'Another request is being processed');
      system.shown.push(name);
      let { answer } = system;
      isPending = true;
      if (answer === 'hang') answer = await new Promise((resolve) => (system.answerLate = resolve));
      isPending = false;
      return answers[answer](...given);
    };
  }
  const rejecting = (code: string, message: string) => () => Promise.reject(coded(code, message));
  const refuse = isAndroid
    ? rejecting('ERR_MISSING_ACTIVITY', 'The current activity is no longer available')
    : rejecting('ERR_MISSING_VIEW_CONTROLLER', 'Could not find current view controller');

  jest.mocked(shareAsync).mockImplementation(
    dialog('share', isAndroid ? 'ERR_SHARING_IN_PROGRESS' : null, {
      accept(uri) {
        const file = new File(uri);
        system.shared.push({ name: file.name, bytes: file.bytesSync() });
      },
      // Neither system tells a canceled sheet from a used one.
      cancel() {},
      refuse,
    }),
  );

  jest.mocked(getDocumentAsync).mockImplementation(
    dialog('open', 'ERR_PICKING_IN_PROGRESS', {
      accept() {
        const place = isAndroid ? 'provider' : 'tmp/app-Inbox';
        system.picked = fileWith(system.toPick, Paths.cache, place, randomUUID());
        return { canceled: false, assets: [{ uri: system.picked.uri }] };
      },
      cancel: () => ({ canceled: true, assets: null }),
      refuse,
    }),
  );

  jest.spyOn(Directory, 'pickDirectoryAsync').mockImplementation(
    dialog('folder', isAndroid ? null : 'ERR_PICKING_IN_PROGRESS', {
      accept: () => folder,
      cancel: isAndroid
        ? rejecting('ERR_PICKER_CANCELLED', 'The file picker was cancelled by the user')
        : rejecting('ERR_FILE_PICKING_CANCELLED', 'File picking was cancelled by the user'),
      refuse,
    }),
  );

  // The library's own JavaScript runs on top of these two.
  let source: string;
  Object.assign(NativeModules.RNDocumentPicker, {
    saveDocument: dialog('saveAs', 'ASYNC_OP_IN_PROGRESS', {
      accept({ sourceUris, fileName }) {
        [source] = sourceUris;
        const name = new File(folder, fileName).exists ? fileName.replace('.', ' (1).') : fileName;
        return { uri: folder.createFile(name, null).uri };
      },
      cancel: rejecting('OPERATION_CANCELED', 'user canceled the document picker'),
      refuse: rejecting('UNABLE_TO_OPEN_FILE_TYPE', 'No Activity found to handle Intent'),
    }),
    async writeDocuments({ uri }) {
      const target = new File(uri);
      target.write(new File(source).bytesSync());
      return [{ uri, name: target.name, error: null }];
    },
  });
  return system;
}

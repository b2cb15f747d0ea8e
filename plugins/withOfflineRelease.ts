import { withXcodeProject, type ConfigPlugin } from 'expo/config-plugins';
import { withAndroidXml } from './nativeEdits';

/** Asked for by Expo's template and by expo-file-system. */
const PERMISSIONS = [
  'INTERNET',
  'READ_EXTERNAL_STORAGE',
  'WRITE_EXTERNAL_STORAGE',
  'SYSTEM_ALERT_WINDOW',
];
const removal = (name: string) =>
  `  <uses-permission android:name="android.permission.${name}" tools:node="remove" />`;
const RELEASE_MANIFEST = `<manifest xmlns:android="http://schemas.android.com/apk/res/android" xmlns:tools="http://schemas.android.com/tools">
${PERMISSIONS.map(removal).join('\n')}
</manifest>`;

const PHASE = 'Remove local networking from release builds';
const BUILT_PLIST = '${TARGET_BUILD_DIR}/${INFOPLIST_PATH}';
// expo-dev-launcher's own phase may have removed the last two keys already.
const SCRIPT = `if [ "$CONFIGURATION" != Debug ]; then
  for key in NSAppTransportSecurity NSBonjourServices NSLocalNetworkUsageDescription; do
    /usr/libexec/PlistBuddy -c "Delete :$key" "${BUILT_PLIST}" 2>/dev/null || true
  done
fi
`.replaceAll('\n', '\\n');

/** Takes from release builds the access that debug builds need to reach Metro. */
const withOfflineRelease: ConfigPlugin = (config) => {
  config = withAndroidXml(config, { 'release/AndroidManifest.xml': RELEASE_MANIFEST });
  return withXcodeProject(config, (mod) => {
    const project = mod.modResults;
    if (project.buildPhase(PHASE, project.getFirstTarget().uuid)) return mod;
    project.addBuildPhase([], 'PBXShellScriptBuildPhase', PHASE, project.getFirstTarget().uuid, {
      shellPath: '/bin/sh',
      shellScript: SCRIPT,
      // As an input, the list is built before the script runs.
      inputPaths: [`"${BUILT_PLIST}"`],
    });
    return mod;
  });
};

export default withOfflineRelease;

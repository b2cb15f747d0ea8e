import { AndroidConfig, withAndroidManifest, type ConfigPlugin } from 'expo/config-plugins';
import { withAndroidXml, withSwiftAtLaunch } from './nativeEdits';

// Documents is marked too: a mark is lost with its folder, and `library` may be made anew.
const SWIFT = `    for var folder in [URL.documentsDirectory, URL.documentsDirectory.appendingPathComponent("library")] {
      var values = URLResourceValues()
      values.isExcludedFromBackup = true
      try? FileManager.default.createDirectory(at: folder, withIntermediateDirectories: true)
      try? folder.setResourceValues(values)
    }`;

const APP_DOMAINS = ['root', 'file', 'database', 'sharedpref'];
const ALL_DOMAINS = [...APP_DOMAINS, ...APP_DOMAINS.map((name) => `device_${name}`), 'external'];

const EXCLUDE_ALL = ALL_DOMAINS.map((name) => `<exclude domain="${name}" path="." />`).join('\n');
const TRANSFER_ONLY = APP_DOMAINS.map(
  (name) => `<include domain="${name}" path="." requireFlags="deviceToDeviceTransfer" />`,
).join('\n');

const RULES = {
  // Android 7 and 8 ignore `requireFlags` and cannot tell a transfer from a cloud backup.
  'main/res/xml/backup_rules.xml': `<full-backup-content>\n${EXCLUDE_ALL}\n</full-backup-content>`,
  // Android 9 to 11.
  'main/res/xml-v28/backup_rules.xml': `<full-backup-content>\n${TRANSFER_ONLY}\n</full-backup-content>`,
  // Android 12 and later. With no <device-transfer> section, a transfer takes everything.
  'main/res/xml/extraction_rules.xml': `<data-extraction-rules>\n<cloud-backup>\n${EXCLUDE_ALL}\n</cloud-backup>\n</data-extraction-rules>`,
};

/** Keeps writing out of iCloud and Google backups. Android may still copy it to a new device. */
const withoutCloudBackup: ConfigPlugin = (config) => {
  config = withSwiftAtLaunch(config, 'no-cloud-backup', SWIFT);
  config = withAndroidXml(config, RULES);
  return withAndroidManifest(config, (mod) => {
    // `allowBackup` stays on, since turning it off would stop transfers as well.
    Object.assign(AndroidConfig.Manifest.getMainApplicationOrThrow(mod.modResults).$, {
      'android:fullBackupContent': '@xml/backup_rules',
      'android:dataExtractionRules': '@xml/extraction_rules',
    });
    return mod;
  });
};

export default withoutCloudBackup;

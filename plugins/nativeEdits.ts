import { mkdirSync, writeFileSync } from 'node:fs';
import { dirname, join } from 'node:path';
import type { ExpoConfig } from 'expo/config';
import {
  CodeGenerator,
  withAppBuildGradle,
  withAppDelegate,
  withDangerousMod,
} from 'expo/config-plugins';

/** Puts lines above the one that matches `anchor`, once. Throws if the template has no such line. */
export function insertAbove(source: string, anchor: RegExp, tag: string, lines: string): string {
  const edit = { src: source, newSrc: lines, anchor, tag, offset: 0, comment: '//' };
  return CodeGenerator.mergeContents(edit).contents;
}

/** Runs Swift at launch, before React Native is created. */
export function withSwiftAtLaunch(config: ExpoConfig, tag: string, swift: string): ExpoConfig {
  return withAppDelegate(config, (mod) => {
    const file = mod.modResults;
    file.contents = insertAbove(file.contents, /let delegate = ReactNativeDelegate/, tag, swift);
    return mod;
  });
}

/** Adds Groovy to android/app/build.gradle, after the template's `android` block. */
export function withAppGradle(config: ExpoConfig, tag: string, groovy: string): ExpoConfig {
  return withAppBuildGradle(config, (mod) => {
    const file = mod.modResults;
    file.contents = insertAbove(file.contents, /^dependencies \{/, tag, groovy);
    return mod;
  });
}

/** Writes XML files, keyed by their path under android/app/src. */
export function withAndroidXml(config: ExpoConfig, files: Record<string, string>): ExpoConfig {
  return withDangerousMod(config, [
    'android',
    (mod) => {
      for (const [name, xml] of Object.entries(files)) {
        const path = join(mod.modRequest.platformProjectRoot, 'app/src', name);
        mkdirSync(dirname(path), { recursive: true });
        writeFileSync(path, `<?xml version="1.0" encoding="utf-8"?>\n${xml}\n`);
      }
      return mod;
    },
  ]);
}

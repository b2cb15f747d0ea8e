import { withMainApplication, type ConfigPlugin } from 'expo/config-plugins';
import { insertAbove, withSwiftAtLaunch } from './nativeEdits';

const TAG = 'pointer-events';

/** Declared in RCTConstants.h, which `import React` brings in. */
const SWIFT = '    RCTSetDispatchW3CPointerEvents(true)';
const KOTLIN = '    com.facebook.react.config.ReactFeatureFlags.dispatchPointerEvents = true';

/**
 * Turns on React Native's pointer events, the one source that tells a pen from a palm. Each
 * platform reads its flag only while it creates the root view, so the flag is set before that.
 */
const withPointerEvents: ConfigPlugin = (config) =>
  withMainApplication(withSwiftAtLaunch(config, TAG, SWIFT), (mod) => {
    const file = mod.modResults;
    file.contents = insertAbove(file.contents, /loadReactNative\(this\)/, TAG, KOTLIN);
    return mod;
  });

export default withPointerEvents;

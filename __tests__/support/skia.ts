import { readFileSync } from 'node:fs';

const PAGE_FONT = 'src/theme/pageFont.generated.ttf';

/** Skia's API on CanvasKit, which draws real pixels. It needs `skiaEnvironment.js`. */
export function skiaWithPageFont() {
  const Skia = require('@shopify/react-native-skia/lib/commonjs/skia/web').JsiSkApi(
    global.CanvasKit,
  );
  return {
    ...require('@shopify/react-native-skia/lib/commonjs/skia/types'),
    Skia,
    loadData: async (_asset, read) =>
      read(Skia.Data.fromBytes(new Uint8Array(readFileSync(PAGE_FONT)))),
    // Its components need a native view, so they render as plain host elements.
    ...Object.fromEntries(
      ['Canvas', 'Fill', 'Group', 'Picture'].map((name) => [name, `Skia${name}`]),
    ),
  };
}

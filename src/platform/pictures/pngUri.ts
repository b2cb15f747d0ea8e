import type { PngUri } from './pngUriContract';

export const pngUri: PngUri = (png) => ({ uri: `data:image/png;base64,${png}`, release() {} });

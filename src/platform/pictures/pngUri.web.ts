import type { PngUri } from './pngUriContract';

function bytesOf(base64: string) {
  const binary = atob(base64);
  return new Uint8Array(binary.length).map((_, at) => binary.charCodeAt(at));
}

// An Image would keep three copies of a data URI, which is 0.6 MB for a dense sheet's card.
export const pngUri: PngUri = (png) => {
  const uri = URL.createObjectURL(new Blob([bytesOf(png)], { type: 'image/png' }));
  return { uri, release: () => URL.revokeObjectURL(uri) };
};

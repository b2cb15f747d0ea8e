/** An image URI for a PNG in base64. It holds until it is released. */
export type PngUri = (png: string) => { uri: string; release(): void };

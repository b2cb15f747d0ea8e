/**
 * Stands in for `bitmaps`, since Skia has no system fonts under Jest. It paints each run as a solid
 * bar, one em high, standing on the run's baseline.
 */
export const bitmaps = {
  loadFont: async () => {},
  create({ origin, density, width, height }) {
    const rgba = new Uint8Array(4 * width * height);
    const drawRun = (run, start, fontSize) => {
      for (let pixel = 0; pixel < width * height; pixel++) {
        const x = origin.x + (pixel % width) / density - start.x;
        const y = origin.y + Math.floor(pixel / width) / density - start.y;
        if (x >= 0 && x < run.width && y >= -fontSize && y < 0) rgba[pixel * 4 + 3] = 255;
      }
    };
    return {
      paint: (_, draw) => draw({ drawRun }),
      toRgba: () => rgba,
      dispose() {},
    };
  },
};

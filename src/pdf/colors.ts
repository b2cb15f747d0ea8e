/** The red, green and blue of `#rrggbb`, from 0 to 255. */
export const channelsOf = (color: string) =>
  [1, 3, 5].map((at) => parseInt(color.slice(at, at + 2), 16));

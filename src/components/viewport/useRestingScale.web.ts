/** A browser redraws an SVG at the size it is shown, so nothing need be laid out again. */
export const useRestingScale = () => null;

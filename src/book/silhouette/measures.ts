/** Figures and silhouettes are drawn this many units wide. */
export const DRAWING_WIDTH = 360;

export const LABEL_SIZE = 13;
export const NUMBER_RADIUS = 9;
/** Reaches the arrow that circles the number of a paragraph that repeats. */
export const REPEAT_RADIUS = 14;

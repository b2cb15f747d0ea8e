/** Figures and silhouettes are drawn this many units wide. */
export const DRAWING_WIDTH = 360;
/** Under this many points, a silhouette's lettering is too small to read. */
export const NARROWEST_DRAWING = 270;
export const WIDEST_DRAWING = 520;

export const LABEL_SIZE = 13;
export const NUMBER_RADIUS = 9;
/** Reaches the arrow that circles the number of a paragraph that repeats. */
export const REPEAT_RADIUS = 14;
export const REPEAT_ARROW = 'M12 3.2A12.4 12.4 0 1 1 10.7 -6.2M11.9 -10.6L11 -5.8L6.6 -7.4';

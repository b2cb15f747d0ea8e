export const SPACING = 16;
export const RADIUS = 12;
export const TOUCH_TARGET = 44;
/** From this window width, sheets become centred cards and layouts gain columns. */
export const WIDE_WINDOW = 600;

export const FAINT_SHADOW = '0 1px 3px rgba(0, 0, 0, 0.06)';
export const RAISED_SHADOW = '0 2px 10px rgba(0, 0, 0, 0.22)';

export const typeScale = {
  display: { fontSize: 30, lineHeight: 36, fontWeight: '700' },
  title: { fontSize: 20, lineHeight: 26, fontWeight: '600' },
  strong: { fontSize: 16, lineHeight: 22, fontWeight: '600' },
  body: { fontSize: 16, lineHeight: 22 },
  small: { fontSize: 14, lineHeight: 20 },
  section: {
    fontSize: 12,
    lineHeight: 16,
    fontWeight: '600',
    letterSpacing: 0.5,
    textTransform: 'uppercase',
  },
} as const;

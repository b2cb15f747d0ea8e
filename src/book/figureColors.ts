/** The book's one visual language. Every solid colour keeps 4.5:1 on `paper` and on each tint. */
const light = {
  ink: '#111827',
  muted: '#4b5563',
  faint: '#cbd5e1',
  paper: '#ffffff',
  claim: '#1d4ed8',
  'claim-tint': '#dbeafe',
  context: '#475569',
  'context-tint': '#e8edf3',
  support: '#046c4e',
  'support-tint': '#d5f5e5',
  turn: '#9a4508',
  'turn-tint': '#ffedd0',
  close: '#6d28d9',
  'close-tint': '#ede9fe',
  fault: '#b91c1c',
  'fault-tint': '#fee6e6',
};

export type FigureColor = keyof typeof light;
export type FigureColors = Record<FigureColor, string>;

const dark: FigureColors = {
  ink: '#f3f4f6',
  muted: '#b6bfcc',
  faint: '#4b5563',
  paper: '#1f2937',
  claim: '#93c5fd',
  'claim-tint': '#1e3a5f',
  context: '#c3cddb',
  'context-tint': '#334155',
  support: '#6ee7b7',
  'support-tint': '#14453a',
  turn: '#fdba74',
  'turn-tint': '#52341a',
  close: '#c4b5fd',
  'close-tint': '#3b3068',
  fault: '#fca5a5',
  'fault-tint': '#55252b',
};

export const figureColors = { light, dark };

/** A word that a search found. It is the same in both schemes, so it shows on every ground. */
export const MARK_COLORS = { color: light.ink, backgroundColor: '#fde68a' };

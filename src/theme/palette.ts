const light = {
  ground: '#f9fafb',
  card: '#ffffff',
  well: '#f1f3f6',
  desk: '#dde1e7',
  line: '#e5e7eb',
  strongLine: '#8a93a1',
  text: '#111827',
  quietText: '#565f6e',
  accent: '#2563eb',
  accentText: '#1d56d8',
  accentTint: '#eff6ff',
  onAccent: '#ffffff',
  danger: '#c62828',
  cautionTint: '#fef3c7',
  cautionText: '#854010',
  scrim: 'rgba(17, 24, 39, 0.45)',
};

export type Palette = typeof light;

const dark: Palette = {
  ground: '#111827',
  card: '#1f2937',
  well: '#2b3646',
  desk: '#2b3646',
  line: '#374151',
  strongLine: '#7b8594',
  text: '#f9fafb',
  quietText: '#a8b0bd',
  accent: '#3b82f6',
  accentText: '#7db4fb',
  accentTint: '#1e3a5f',
  onAccent: '#050b18',
  danger: '#fb8a8a',
  cautionTint: '#422006',
  cautionText: '#fbbf24',
  scrim: 'rgba(0, 0, 0, 0.6)',
};

export const palettes = { light, dark };

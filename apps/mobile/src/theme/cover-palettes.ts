export interface CoverPalette {
  background: string;
  motif: string;
}

export const COVER_PALETTES = [
  { background: '#1F4E5F', motif: '#F2C14E' },
  { background: '#8C2F39', motif: '#F6D8AE' },
  { background: '#2D3A6B', motif: '#F08A5D' },
  { background: '#2F5D46', motif: '#E9D985' },
  { background: '#A8481F', motif: '#FBE3C0' },
  { background: '#4B2E6B', motif: '#E8A0BF' },
  { background: '#23323F', motif: '#7FD1C7' },
  { background: '#6B4F2A', motif: '#F4E3B2' },
  { background: '#17607D', motif: '#CDE9F2' },
  { background: '#7A2E55', motif: '#FFC4A3' },
] as const satisfies CoverPalette[];

export const COVER_COLORS = {
  title: '#FFFFFF',
  spineShadow: 'rgba(0, 0, 0, 0.22)',
  spineHighlight: 'rgba(255, 255, 255, 0.14)',
  spineBand: 'rgba(255, 255, 255, 0.32)',
};

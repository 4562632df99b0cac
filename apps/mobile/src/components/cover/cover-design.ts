import { COVER_PALETTES, type CoverPalette } from '@/theme';

/** SVG paths in a 40 × 60 view box: sun, mountains, arch, stripes, diamond and wave. */
const MOTIF_PATHS = [
  'M13 45a12 12 0 1 0 24 0a12 12 0 1 0-24 0z',
  'M0 60l14-24l9 14l6-9l11 19z',
  'M8 60v-12a13 13 0 0 1 26 0v12h-7.5v-12a5.5 5.5 0 0 0-11 0v12z',
  'M0 38h40v3h-40zM0 45h40v3h-40zM0 52h40v3h-40z',
  'M21 34l11 11.5l-11 11.5l-11-11.5z',
  'M0 44c7-7 13-5 20 0s13 6 20 0v16h-40z',
] as const;

export interface CoverDesign {
  palette: CoverPalette;
  motifPath: string;
}

/** Returns the same design for `code` on every phone. */
export function getCoverDesign(code: string): CoverDesign {
  const hash = hashText(code);
  const motifIndex = Math.floor(hash / COVER_PALETTES.length) % MOTIF_PATHS.length;
  return {
    palette: COVER_PALETTES[hash % COVER_PALETTES.length] ?? COVER_PALETTES[0],
    motifPath: MOTIF_PATHS[motifIndex] ?? MOTIF_PATHS[0],
  };
}

function hashText(text: string): number {
  let hash = 0;
  for (const character of text) hash = (hash * 131 + character.charCodeAt(0)) % 1_000_003;
  return hash;
}

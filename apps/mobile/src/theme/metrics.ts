export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, gutter: 20, xl: 24 } as const;

export const radii = {
  thumbnail: 6,
  tile: 9,
  field: 12,
  button: 16,
  group: 16,
  card: 22,
  sheet: 28,
  round: 999,
} as const;

export const sizes = {
  border: 1,
  chip: 36,
  touchTarget: 44,
  control: 52,
  row: 54,
  tabBar: 62,
} as const;

export const durationsMs = { sheetEnter: 260, sheetExit: 220, toast: 180 } as const;

export const palette = {
  page: '#FFFFFF',
  surface: '#F6F8FC',
  track: '#E4E9F1',
  hairline: '#E3E8EF',
  outline: '#C9D1DC',
  ink: '#171A21',
  muted: '#586173',
  onSolid: '#FFFFFF',
  onSolidTrack: '#5792F0',
  scrim: 'rgba(16, 22, 34, 0.5)',
  clear: 'transparent',
} as const;

/** `ink` keeps 4.5:1 on the page and on its tint; `solid` is for marks, and keeps 4.5:1 under white except in amber. */
export const tones = {
  action: { solid: '#1F6FEB', ink: '#1659C2', tint: '#ECF3FE', soft: '#A8C7F8' },
  right: { solid: '#17854C', ink: '#13703F', tint: '#E7F6EE', soft: '#9BD6B6' },
  wrong: { solid: '#D42F35', ink: '#B8242A', tint: '#FDEDED', soft: '#F3B4B6' },
  time: { solid: '#C98200', ink: '#855600', tint: '#FDF5E4', soft: '#EDCF8A' },
  exam: { solid: '#7A3BE8', ink: '#6628CF', tint: '#F3EDFE', soft: '#CBB2F6' },
  plain: { solid: '#586173', ink: '#586173', tint: '#F0F3F8', soft: '#C9D1DC' },
} as const;

export type Tone = keyof typeof tones;

export const space = { none: 0, xs: 4, s: 8, m: 16, l: 24, xl: 32 } as const;

export const corner = { s: 10, m: 14, l: 20, round: 999 } as const;

export const measure = {
  touch: 44,
  bar: 52,
  column: 720,
  wideColumn: 1100,
  phoneLimit: 700,
  line: 1,
  outline: 1.5,
} as const;

export const lift = { boxShadow: '0 1px 3px rgba(16, 24, 40, 0.06)' } as const;

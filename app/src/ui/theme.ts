/** LOOK.md says what each colour is for. */
export const LIGHT = {
  page: '#faf7f2',
  sheet: '#fffefb',
  cover: '#eee9df',
  ink: '#24262b',
  pencil: '#5f6168',
  rule: '#d3dbe2',
  margin: '#e6b3a8',
  edge: '#85888f',
  accent: '#23488a',
  accentWash: '#e5ebf5',
  onAccent: '#fffefb',
  red: '#b5341f',
  redWash: '#fae8e2',
  amber: '#755200',
  amberWash: '#fbf0cf',
  marker: '#ffe680',
  pressed: 'rgba(35, 72, 138, 0.09)',
  scrim: 'rgba(28, 26, 22, 0.5)',
};
export type Colours = typeof LIGHT;

export const DARK: Colours = {
  page: '#161513',
  sheet: '#22211e',
  cover: '#0b0b0a',
  ink: '#eeeae2',
  pencil: '#aba79e',
  rule: '#33373c',
  margin: '#5e352c',
  edge: '#7d7b76',
  accent: '#a3c0f2',
  accentWash: '#212c3f',
  onAccent: '#111a2b',
  red: '#f59682',
  redWash: '#3a211b',
  amber: '#e8c672',
  amberWash: '#332a12',
  marker: '#5c4c0c',
  pressed: 'rgba(163, 192, 242, 0.12)',
  scrim: 'rgba(0, 0, 0, 0.7)',
};

/** The colours that text and icons may have. */
export type Tone = 'ink' | 'pencil' | 'accent' | 'onAccent' | 'red' | 'amber';

/** For children and tags. They colour an edge, never text, so each works on both grounds. */
export const SLIP_COLOURS = {
  coral: '#e0705a',
  sky: '#4a94d1',
  leaf: '#5a9e5d',
  mustard: '#d1a02e',
  wisteria: '#8f79c9',
  peach: '#dd7fa6',
  teal: '#35a09b',
  walnut: '#97785d',
} as const;

export const SPACE = { xs: 4, s: 8, m: 12, l: 16, xl: 24, xxl: 40 } as const;
export const CORNER = { slip: 3, control: 8, sheet: 16 } as const;
/** The least height and width of whatever can be pressed. */
export const TARGET = 48;
/** The widest that a column of text gets. */
export const COLUMN = 680;

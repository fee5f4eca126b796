/** Every colour of the app. Tailwind (`bg-brand`), Paper, the navigators and the map all read this table. */
export const colors = {
  brand: '#F7CA21',
  'brand-deep': '#E3B40F',
  'brand-soft': '#FFF2BF',
  'brand-wash': '#FFFBEA',
  ink: '#000000',
  body: '#4E4E4E',
  label: '#495D86',
  hint: '#6B6B6B',
  white: '#FFFFFF',
  night: '#323232',
  'night-deep': '#0E0E0E',
  'night-field': '#474747',
  'night-field-deep': '#242424',
  'night-text': '#CFCFCF',
  'night-danger': '#FF9C9C',
  field: '#F3F3F3',
  mist: '#F6F9FF',
  line: '#A4AAB7',
  hairline: '#EBEBEB',
  disabled: '#DCDCDC',
  secondary: '#DFE5F2',
  danger: '#D90000',
  'danger-deep': '#C00000',
  'danger-soft': '#FDEAEA',
  success: '#136B33',
  'success-soft': '#E2F5E7',
  online: '#34D27B',
  plate: '#1F44A3',
  peach: '#FFE1C7',
  mint: '#D9F0E3',
  rose: '#FFE0E3',
  sky: '#DCEBFA',
  land: '#ECEEF1',
  park: '#DDEBDC',
  sea: '#C9E2F5',
  'sea-label': '#4A7396',
  'map-label': '#737B89',
} as const;

export type Color = keyof typeof colors;

/** For whatever floats over a map or a list. */
export const floating = { boxShadow: '0 2px 10px rgba(0, 0, 0, 0.14)' } as const;

/** The most that text grows where it can neither scroll away nor wrap: in bars, tabs, badges and plates. */
export const PINNED_TEXT_SCALE = 1.4;

/** The same where even that would not fit: inside a ring, under a step, or a phone number on its one line. */
export const TIGHT_TEXT_SCALE = 1.2;

export type Tone = 'neutral' | 'primary' | 'success' | 'warning' | 'error';

/** `text` is legible on `fill`, the page and cards. `onSolid` is legible on `solid`. */
export interface ToneColors {
  text: string;
  fill: string;
  solid: string;
  onSolid: string;
}

export type AccentColors = Pick<ToneColors, 'text' | 'fill'>;

export const HERO_GRADIENT = ['#003B7A', '#004A9A', '#1E54B8'] as const;

const heroColors = {
  hero: '#004A9A',
  onHero: '#FFFFFF',
  onHeroSecondary: '#D3E3FA',
  heroDivider: 'rgba(255, 255, 255, 0.24)',
};

const lightColors = {
  ...heroColors,
  page: '#F3F5FB',
  surface: '#FFFFFF',
  card: '#FFFFFF',
  text: '#0F172A',
  textSecondary: '#475569',
  placeholder: '#5B6B82',
  border: '#E5E7EB',
  controlBorder: '#7C8AA0',
  inputFill: '#F8F9FE',
  primary: '#005AB4',
  onPrimary: '#FFFFFF',
  tint: '#DBEAFE',
  pressed: 'rgba(0, 90, 180, 0.12)',
  scrim: 'rgba(15, 23, 42, 0.5)',
  inverseSurface: '#0F172A',
  inverseOnSurface: '#F8FAFC',
  inversePrimary: '#93C5FD',
};

export interface Palette {
  colors: typeof lightColors;
  tones: Record<Tone, ToneColors>;
  /** Colours that tell people and classes apart and carry no meaning. */
  accents: readonly [AccentColors, ...AccentColors[]];
  shadows: { card: string; raised: string };
}

export const lightPalette: Palette = {
  colors: lightColors,
  tones: {
    neutral: { text: '#475569', fill: '#E8ECF4', solid: '#475569', onSolid: '#FFFFFF' },
    primary: { text: '#005AB4', fill: '#DBEAFE', solid: '#005AB4', onSolid: '#FFFFFF' },
    success: { text: '#155724', fill: '#D4EDDA', solid: '#047857', onSolid: '#FFFFFF' },
    warning: { text: '#856404', fill: '#FFF3CD', solid: '#B45309', onSolid: '#FFFFFF' },
    error: { text: '#721C24', fill: '#F8D7DA', solid: '#B91C1C', onSolid: '#FFFFFF' },
  },
  accents: [
    { text: '#1E40AF', fill: '#DBEAFE' },
    { text: '#115E59', fill: '#CCF3EC' },
    { text: '#5B21B6', fill: '#EDE9FE' },
    { text: '#9A3412', fill: '#FFEDD5' },
    { text: '#9D174D', fill: '#FCE7F3' },
    { text: '#3F6212', fill: '#E6F5C8' },
    { text: '#155E75', fill: '#CFF3FA' },
    { text: '#854D0E', fill: '#FEF3C7' },
  ],
  shadows: {
    card: '0 2px 10px rgba(1, 23, 75, 0.05)',
    raised: '0 10px 28px rgba(1, 23, 75, 0.16)',
  },
};

export const darkPalette: Palette = {
  colors: {
    ...heroColors,
    page: '#020617',
    surface: '#0F172A',
    card: '#1E293B',
    text: '#F8FAFC',
    textSecondary: '#A8B5C8',
    placeholder: '#94A3B8',
    border: '#334155',
    controlBorder: '#71819A',
    inputFill: '#152033',
    primary: '#60A5FA',
    onPrimary: '#0F172A',
    tint: '#172F6B',
    pressed: 'rgba(96, 165, 250, 0.16)',
    scrim: 'rgba(0, 0, 0, 0.66)',
    inverseSurface: '#E2E8F0',
    inverseOnSurface: '#0F172A',
    inversePrimary: '#004A9A',
  },
  tones: {
    neutral: { text: '#CBD5E1', fill: '#2B394F', solid: '#94A3B8', onSolid: '#0F172A' },
    primary: { text: '#93C5FD', fill: '#172F6B', solid: '#60A5FA', onSolid: '#0F172A' },
    success: { text: '#90EE90', fill: '#1E3A1E', solid: '#4ADE80', onSolid: '#0F172A' },
    warning: { text: '#FFB84D', fill: '#3A2E1E', solid: '#FFB84D', onSolid: '#0F172A' },
    error: { text: '#FF6B6B', fill: '#3A1E1E', solid: '#FF6B6B', onSolid: '#0F172A' },
  },
  accents: [
    { text: '#BFDBFE', fill: '#1E3A8A' },
    { text: '#99F6E4', fill: '#134E4A' },
    { text: '#DDD6FE', fill: '#4C1D95' },
    { text: '#FED7AA', fill: '#6B2A12' },
    { text: '#FBCFE8', fill: '#73173D' },
    { text: '#D9F99D', fill: '#314B14' },
    { text: '#A5F3FC', fill: '#164E63' },
    { text: '#FDE68A', fill: '#5F3B10' },
  ],
  shadows: {
    card: '0 2px 10px rgba(0, 0, 0, 0.3)',
    raised: '0 10px 28px rgba(0, 0, 0, 0.5)',
  },
};

/** Returns the same accent for the same `key` on every device. */
export function getAccent({ accents }: Pick<Palette, 'accents'>, key: string): AccentColors {
  const hash = [...key].reduce((sum, character) => (sum * 31 + character.charCodeAt(0)) % 9973, 0);
  return accents[hash % accents.length] ?? accents[0];
}

import type { Band } from '@catkin/core/air/bands';

/** A band's colour for bars, for the ground behind its text, and for that text. */
interface BandColors {
  mark: string;
  fill: string;
  ink: string;
}

export interface Palette {
  page: string;
  card: string;
  tint: string;
  text: string;
  secondary: string;
  hairline: string;
  edge: string;
  accent: string;
  onAccent: string;
  danger: string;
  scrim: string;
  bands: Record<Band, BandColors>;
}

export const PALETTES: Record<'light' | 'dark', Palette> = {
  light: {
    page: '#FBF9F5',
    card: '#FFFFFF',
    tint: '#E8F1EA',
    text: '#26322D',
    secondary: '#566760',
    hairline: '#E4E7E1',
    edge: '#7F8F88',
    accent: '#3B7360',
    onAccent: '#FFFFFF',
    danger: '#96231B',
    scrim: 'rgba(16, 23, 20, 0.5)',
    bands: {
      0: { mark: '#6F8F9B', fill: '#E8F0F2', ink: '#38545E' },
      1: { mark: '#3E9B6B', fill: '#E2F3E9', ink: '#1D5E3C' },
      2: { mark: '#B08A0A', fill: '#FAF1CC', ink: '#6B5200' },
      3: { mark: '#D9701E', fill: '#FDE8D5', ink: '#8A3F06' },
      4: { mark: '#D1453B', fill: '#FCE2DF', ink: '#96231B' },
      5: { mark: '#8E3F9E', fill: '#F2E2F5', ink: '#682477' },
    },
  },
  dark: {
    page: '#101714',
    card: '#18201C',
    tint: '#1C2F28',
    text: '#F1F5F2',
    secondary: '#A9B7B0',
    hairline: '#2D3A34',
    edge: '#6B7D75',
    accent: '#84BBA4',
    onAccent: '#101714',
    danger: '#F8B0AA',
    scrim: 'rgba(0, 0, 0, 0.65)',
    bands: {
      0: { mark: '#8FB0BC', fill: '#1E2B30', ink: '#BCD5DD' },
      1: { mark: '#5CC08C', fill: '#17301F', ink: '#9BDDB8' },
      2: { mark: '#E0BC3F', fill: '#332B0E', ink: '#F0D880' },
      3: { mark: '#F2964F', fill: '#3A2411', ink: '#F8C196' },
      4: { mark: '#F0776D', fill: '#3C1C1A', ink: '#F8B0AA' },
      5: { mark: '#C583D3', fill: '#321C38', ink: '#E0B8E9' },
    },
  },
};

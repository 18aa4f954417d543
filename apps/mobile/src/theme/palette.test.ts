import { hex as getContrastRatio } from 'wcag-contrast';
import { DARK_PALETTE, LIGHT_PALETTE } from './palette';

const BACKGROUNDS_BY_TEXT_COLOR = {
  text: ['background', 'surface', 'surfaceMuted', 'primarySoft', 'jobCard', 'jobCardRaised', 'successSoft'],
  textSecondary: ['background', 'surface', 'surfaceMuted', 'primarySoft', 'jobCard', 'jobCardRaised', 'successSoft'],
  primary: ['background', 'surface', 'primarySoft'],
  onPrimary: ['primary', 'success'],
  onAction: ['action'],
  onHero: ['heroStart', 'heroEnd', 'heroRaised'],
  onHeroSecondary: ['heroStart', 'heroEnd'],
  brandMint: ['heroStart', 'heroEnd'],
  success: ['background', 'surface', 'jobCard', 'successSoft'],
  accent: ['heroStart', 'heroEnd'],
  onAccent: ['onHero', 'accent', 'brandMint'],
  accentText: ['surface', 'primarySoft', 'accentSoft'],
  danger: ['background', 'dangerSoft', 'surface'],
  violet: ['violetSoft'],
  codeText: ['codeBackground'],
  codeKeyword: ['codeBackground'],
  codeLiteral: ['codeBackground'],
  codeComment: ['codeBackground'],
};

const TEXT_PAIRS = Object.entries(BACKGROUNDS_BY_TEXT_COLOR).flatMap(([text, backgrounds]) =>
  backgrounds.map((background) => [text, background]),
);

describe.each([
  ['light', LIGHT_PALETTE],
  ['dark', DARK_PALETTE],
])('%s palette', (_name, palette) => {
  it.each(TEXT_PAIRS)('%s on %s meets WCAG AA for text', (text, background) => {
    expect(getContrastRatio(palette[text], palette[background])).toBeGreaterThanOrEqual(4.5);
  });

  it.each(['surface', 'background'])('outline on %s meets WCAG AA for control edges', (background) => {
    expect(getContrastRatio(palette.outline, palette[background])).toBeGreaterThanOrEqual(3);
  });
});

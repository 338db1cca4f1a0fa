import { type ColorRole, darkTheme, lightTheme } from './colors';

const MIN_TEXT_CONTRAST = 4.5;

const TEXT_ROLES_BY_BACKGROUND: [background: ColorRole, textRoles: ColorRole[]][] = [
  ['page', ['text', 'body', 'secondary', 'link', 'error']],
  ['card', ['text', 'body', 'secondary', 'link', 'error']],
  ['muted', ['text', 'body']],
  ['primary', ['onPrimary']],
  ['primaryDark', ['onPrimary']],
  ['danger', ['onPrimary']],
  ['onPrimary', ['primaryDark']],
  ['text', ['page']],
  ['signatureBackground', ['signatureCaption', 'signatureStroke']],
];
const ROLE_PAIRS = TEXT_ROLES_BY_BACKGROUND.flatMap(([background, textRoles]) =>
  textRoles.map((text) => ({ text, background })),
);

/** The relative luminance of a `#RRGGBB` colour, as WCAG 2 defines it. */
function getLuminance(color: string): number {
  function getLinearChannel(offset: number): number {
    const channel = parseInt(color.slice(offset, offset + 2), 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  }
  return 0.2126 * getLinearChannel(1) + 0.7152 * getLinearChannel(3) + 0.0722 * getLinearChannel(5);
}

function getContrast(first: string, second: string): number {
  const luminances = [first, second].map(getLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

describe.each([
  ['light', lightTheme],
  ['dark', darkTheme],
])('the %s theme', (_, { colors, tones }) => {
  it.each(ROLE_PAIRS)('has a contrast of 4.5 for $text on $background', ({ text, background }) => {
    expect(getContrast(colors[text], colors[background])).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
  });

  describe.each(Object.entries(tones))('%s text', (_toneName, tone) => {
    it.each([
      ['its fill', tone.fill],
      ['a card', colors.card],
      ['the page', colors.page],
    ])('has a contrast of 4.5 on %s', (_backgroundName, background) => {
      expect(getContrast(tone.text, background)).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
    });
  });
});

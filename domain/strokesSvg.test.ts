import * as fc from 'fast-check';
import { buildStrokesSvg, hasVisibleStroke, isValidStrokesSvg } from './strokesSvg';
import { buildSignatureSvg } from '@/tests/support/domainBuilders';
import { PROPERTY_PARAMETERS } from '@/tests/support/propertyParameters';

const ROOT_ATTRIBUTES = 'xmlns="http://www.w3.org/2000/svg" viewBox="0 0 320 160"';
const PATH = '<path d="M1 1 L9 9"/>';

function wrapInSvg(content: string, rootAttributes = ROOT_ATTRIBUTES): string {
  return `<svg ${rootAttributes}>${content}</svg>`;
}

describe('hasVisibleStroke', () => {
  it.each([
    ['a cleared pad', false, []],
    ['taps without movement', false, ['M10 10', 'M20 20']],
    ['a tap and a line', true, ['M10 10', 'M20 20 L30 30']],
  ])('for %s is %s', (_, expected, paths) => {
    expect(hasVisibleStroke(paths)).toBe(expected);
  });
});

describe('buildStrokesSvg', () => {
  it('builds a standalone document and rounds its size up', () => {
    const svg = buildStrokesSvg({
      paths: ['M1 1 L9 9'],
      width: 319.2,
      height: 160,
      strokeColor: '#111',
      strokeWidth: 2.5,
    });

    expect(svg).toBe(
      wrapInSvg(
        '<path d="M1 1 L9 9" fill="none" stroke="#111" stroke-width="2.5" ' +
          'stroke-linecap="round" stroke-linejoin="round"/>',
      ),
    );
  });

  it('builds a valid document from any strokes', () => {
    const coordinateArbitrary = fc.double({ min: -2000, max: 2000, noNaN: true });
    const pathArbitrary = fc
      .array(fc.tuple(coordinateArbitrary, coordinateArbitrary), { minLength: 2 })
      .map((points) => `M${points.map((point) => point.join(' ')).join(' L')}`);

    const property = fc.property(fc.array(pathArbitrary, { minLength: 1 }), (paths) => {
      expect(isValidStrokesSvg(buildSignatureSvg(paths))).toBe(true);
    });

    fc.assert(property, PROPERTY_PARAMETERS);
  });
});

describe('isValidStrokesSvg', () => {
  it('accepts whitespace between elements', () => {
    expect(isValidStrokesSvg(`${wrapInSvg(`\n  ${PATH}\n  ${PATH}\n`)}\n`)).toBe(true);
  });

  it('allows at most 200,000 characters', () => {
    expect(isValidStrokesSvg(wrapInSvg(PATH).padEnd(200_000))).toBe(true);
    expect(isValidStrokesSvg(wrapInSvg(PATH).padEnd(200_001))).toBe(false);
  });

  it.each([
    ['an empty string', ''],
    ['a document without paths', wrapInSvg('')],
    ['a tap without a stroke', wrapInSvg('<path d="M1 1"/>')],
    ['a path without data', wrapInSvg(`${PATH}<path fill="none"/>`)],
    ['text content', wrapInSvg(`${PATH}text`)],
    ['a nested document', wrapInSvg(wrapInSvg(PATH))],
    ['two documents', wrapInSvg(PATH).repeat(2)],
    ['a missing namespace', wrapInSvg(PATH, 'viewBox="0 0 1 1"')],
    ['another namespace', wrapInSvg(PATH, 'xmlns="urn:other" viewBox="0 0 1 1"')],
    ['a repeated attribute', wrapInSvg('<path d="M1 1 L9 9" d="M2 2 L8 8"/>')],
    ['a paint reference', wrapInSvg('<path d="M1 1 L9 9" fill="url(#pattern)"/>')],
  ])('rejects %s', (_, svg) => {
    expect(isValidStrokesSvg(svg)).toBe(false);
  });

  it('rejects other markup at any index of a valid document', () => {
    const svg = buildSignatureSvg();
    const markupArbitrary = fc.constantFrom(
      '<script>run()</script>',
      '<image href="logo.png"/>',
      '<!DOCTYPE svg>',
      ' onload="run()" ',
      '&entity;',
    );

    const property = fc.property(fc.nat(svg.length), markupArbitrary, (index, markup) => {
      expect(isValidStrokesSvg(svg.slice(0, index) + markup + svg.slice(index))).toBe(false);
    });

    fc.assert(property, PROPERTY_PARAMETERS);
  });
});

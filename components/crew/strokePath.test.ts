import { EMPTY_DRAWING, endStroke, extendStroke, startStroke } from './strokePath';
import { hasVisibleStroke, isValidStrokesSvg } from '@/domain/strokesSvg';
import { buildSignatureSvg } from '@/tests/support/domainBuilders';

/** Draws one stroke from (10, 10) through `points`. */
function drawStroke(points: [x: number, y: number][], previousDrawing = EMPTY_DRAWING) {
  let drawing = startStroke(previousDrawing, { x: 10, y: 10 });
  for (const [x, y] of points) drawing = extendStroke(drawing, { x, y });
  return endStroke(drawing);
}

describe('a stroke', () => {
  it('curves through the midpoints and ends at the last point', () => {
    expect(
      drawStroke([
        [20, 10],
        [20, 30],
      ]).path,
    ).toBe('M10 10Q10 10 15 10Q20 10 20 20L20 30');
  });

  it('rounds coordinates to one decimal', () => {
    expect(drawStroke([[20.26, 1e-7]]).path).toBe('M10 10Q10 10 15.1 5L20.3 0');
  });

  it('accumulates movements that are each shorter than the jitter limit', () => {
    expect(
      drawStroke([
        [11, 10],
        [12, 10],
      ]).path,
    ).toBe('M10 10Q10 10 11 10L12 10');
  });
});

describe('a tap', () => {
  it('does not count as a signature, even with jitter', () => {
    expect(hasVisibleStroke([drawStroke([[11, 11]]).path])).toBe(false);
  });

  it('adds a dot to the earlier strokes', () => {
    const drawing = drawStroke([[20, 10]]);

    expect(drawStroke([], drawing).path).toBe(`${drawing.path}M10 10Z`);
  });
});

describe('a drawing', () => {
  it('is valid strokesSvg with a dot and a stroke that leaves the pad', () => {
    const { path } = drawStroke([[-25.5, 400]], drawStroke([]));

    expect(isValidStrokesSvg(buildSignatureSvg([path]))).toBe(true);
  });
});

import { MAX_STROKES_SVG_LENGTH } from './limits';

const SVG_NAMESPACE = 'http://www.w3.org/2000/svg';
const SVG_PATTERN = /^<svg\s([^<>]*)>(.*)<\/svg>$/s;
const PATH_PATTERN = /<path\s([^<>]*)\/>/g;
const ATTRIBUTE_PATTERN = /([\w-]{1,20})="([^"]*)"/g;
const COLOR_PATTERN = /^(#[\da-f]{3,8}|[a-z]+)$/i;
const DRAWING_COMMAND_PATTERN = /[LHVCSQTA]/i;

const SVG_ATTRIBUTE_PATTERNS = new Map([
  ['xmlns', /^http:\/\/www\.w3\.org\/2000\/svg$/],
  ['viewBox', /^[\d\s.,-]+$/],
]);
const PATH_ATTRIBUTE_PATTERNS = new Map([
  ['d', /^[MLHVCSQTAZE\d\s.,+-]+$/i],
  ['fill', COLOR_PATTERN],
  ['stroke', COLOR_PATTERN],
  ['stroke-width', /^[\d.]+$/],
  ['stroke-linecap', /^(butt|round|square)$/],
  ['stroke-linejoin', /^(miter|round|bevel)$/],
]);

interface Drawing {
  /** SVG path data. Each string can hold several strokes. */
  paths: string[];
  width: number;
  height: number;
  strokeColor: string;
  strokeWidth: number;
}

/** A tap has only move and close commands, and its dot does not count as a stroke. */
export function hasVisibleStroke(paths: string[]): boolean {
  return paths.some((path) => DRAWING_COMMAND_PATTERN.test(path));
}

export function buildStrokesSvg(drawing: Drawing): string {
  const style =
    `fill="none" stroke="${drawing.strokeColor}" stroke-width="${drawing.strokeWidth}" ` +
    'stroke-linecap="round" stroke-linejoin="round"';
  const elements = drawing.paths.map((path) => `<path d="${path}" ${style}/>`).join('');
  const viewBox = `0 0 ${Math.ceil(drawing.width)} ${Math.ceil(drawing.height)}`;
  return `<svg xmlns="${SVG_NAMESPACE}" viewBox="${viewBox}">${elements}</svg>`;
}

/** Returns null when `source` holds anything but distinct attributes matching `allowedPatterns`. */
function parseAttributes(
  source: string,
  allowedPatterns: Map<string, RegExp>,
): Map<string, string> | null {
  if (source.replace(ATTRIBUTE_PATTERN, '').trim() !== '') return null;
  const attributes = new Map<string, string>();
  for (const [, name = '', value = ''] of source.matchAll(ATTRIBUTE_PATTERN)) {
    if (attributes.has(name) || !allowedPatterns.get(name)?.test(value)) return null;
    attributes.set(name, value);
  }
  return attributes;
}

/** An allowlist, because dispatch tools embed the markup in invoices and web pages. */
export function isValidStrokesSvg(svg: string): boolean {
  if (svg.length > MAX_STROKES_SVG_LENGTH) return false;
  const [, rootSource = '', content = ''] = SVG_PATTERN.exec(svg.trim()) ?? [];
  const rootAttributes = parseAttributes(rootSource, SVG_ATTRIBUTE_PATTERNS);
  if (rootAttributes?.size !== SVG_ATTRIBUTE_PATTERNS.size) return false;
  if (content.replace(PATH_PATTERN, '').trim() !== '') return false;

  const paths: string[] = [];
  for (const [, pathSource = ''] of content.matchAll(PATH_PATTERN)) {
    const path = parseAttributes(pathSource, PATH_ATTRIBUTE_PATTERNS)?.get('d');
    if (path === undefined) return false;
    paths.push(path);
  }
  return hasVisibleStroke(paths);
}

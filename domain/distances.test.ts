import { getDistanceKm } from './distances';

const HAMBURG = { lat: 53.5511, lng: 9.9937 };

describe('getDistanceKm', () => {
  it.each([
    ['between equal positions', HAMBURG, HAMBURG, 0],
    ['from Hamburg to Berlin', HAMBURG, { lat: 52.52, lng: 13.405 }, 255],
    ['across the antimeridian', { lat: 0, lng: 179.5 }, { lat: 0, lng: -179.5 }, 111],
    ['between antipodes', HAMBURG, { lat: -53.5511, lng: -170.0063 }, 20_015],
  ])('measures the distance %s', (_, from, to, expectedKm) => {
    expect(getDistanceKm(from, to)).toBeCloseTo(expectedKm, 0);
  });
});

import { fireEvent, render, screen } from '@testing-library/react-native';
import Constants from 'expo-constants';
import type { PropsWithChildren } from 'react';
import { Platform } from 'react-native';
import MapView, { Marker } from 'react-native-maps';
import { canShowNativeMap, NativeSiteMap } from './NativeSiteMap';
import type { SiteMapProps } from '@/services/device/types';

const mockAnimateToRegion = jest.fn();
const mockFitToCoordinates = jest.fn();

jest.mock('expo-constants', () => ({ expoConfig: null }));
jest.mock('react-native-maps', () => {
  const { Component } = jest.requireActual<typeof import('react')>('react');
  class MockMapView extends Component<PropsWithChildren> {
    animateToRegion = mockAnimateToRegion;
    fitToCoordinates = mockFitToCoordinates;
    override render() {
      return this.props.children;
    }
  }
  return { __esModule: true, default: MockMapView, Marker: () => null };
});

const SITE = { latitude: 53.54, longitude: 9.98 };
const USER_POSITION = { lat: 53.6, lng: 10.1 };
const PROPS: SiteMapProps = {
  site: { lat: SITE.latitude, lng: SITE.longitude },
  siteLabel: 'Stage build',
  userPosition: null,
  userLabel: 'Your position',
  recenterCount: 0,
};

function renderReadyMap(overrides: Partial<SiteMapProps> = {}): void {
  render(<NativeSiteMap {...PROPS} {...overrides} />);
  const map = screen.UNSAFE_getByType(MapView);
  fireEvent(map, 'layout', { nativeEvent: { layout: { width: 390, height: 500 } } });
  fireEvent(map, 'mapReady');
}

beforeEach(() => jest.clearAllMocks());

describe('canShowNativeMap', () => {
  it.each([
    [true, true],
    [false, Platform.OS === 'ios'],
  ])('with hasGoogleMapsKey %s is %s', (hasGoogleMapsKey, expected) => {
    jest.replaceProperty(Constants, 'expoConfig', {
      name: 'App',
      slug: 'app',
      extra: { hasGoogleMapsKey },
    });

    expect(canShowNativeMap()).toBe(expected);
  });
});

describe('NativeSiteMap', () => {
  it('shows only the site pin without a position', () => {
    renderReadyMap();

    expect(screen.UNSAFE_getByType(Marker).props).toMatchObject({
      coordinate: SITE,
      title: 'Stage build',
    });
    expect(screen.UNSAFE_getByType(MapView).props).toMatchObject({
      initialRegion: SITE,
      showsUserLocation: false,
    });
  });

  it('does not move the camera before the map is ready', () => {
    render(<NativeSiteMap {...PROPS} userPosition={USER_POSITION} />);

    expect(mockFitToCoordinates).not.toHaveBeenCalled();
  });

  it('fits the site and the first position into view', () => {
    renderReadyMap();

    screen.rerender(<NativeSiteMap {...PROPS} userPosition={USER_POSITION} />);

    expect(mockFitToCoordinates).toHaveBeenCalledWith(
      [SITE, { latitude: 53.6, longitude: 10.1 }],
      expect.anything(),
    );
  });

  it('does not move the camera for a later position', () => {
    renderReadyMap({ userPosition: USER_POSITION });

    screen.rerender(<NativeSiteMap {...PROPS} userPosition={{ lat: 53.58, lng: 10 }} />);

    expect(mockFitToCoordinates).toHaveBeenCalledTimes(1);
  });

  it('fits the latest position when recenterCount changes', () => {
    renderReadyMap({ userPosition: USER_POSITION });

    screen.rerender(
      <NativeSiteMap {...PROPS} userPosition={{ lat: 53.58, lng: 10 }} recenterCount={1} />,
    );

    expect(mockFitToCoordinates).toHaveBeenLastCalledWith(
      [SITE, { latitude: 53.58, longitude: 10 }],
      expect.anything(),
    );
  });

  it('follows a changed site', () => {
    renderReadyMap();

    screen.rerender(<NativeSiteMap {...PROPS} site={{ lat: 52.52, lng: 13.4 }} />);

    expect(mockAnimateToRegion).toHaveBeenLastCalledWith(
      expect.objectContaining({ latitude: 52.52, longitude: 13.4 }),
      expect.any(Number),
    );
  });
});

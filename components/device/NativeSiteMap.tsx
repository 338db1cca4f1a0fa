import Constants from 'expo-constants';
import { type ReactElement, useEffect, useEffectEvent, useRef, useState } from 'react';
import { Platform, StyleSheet } from 'react-native';
import MapView, { type LatLng, Marker } from 'react-native-maps';
import type { Coordinates, SiteMapProps } from '@/services/device/types';
import { useTheme } from '@/theme/useTheme';

const SITE_ZOOM = { latitudeDelta: 0.01, longitudeDelta: 0.01 };
const EDGE_PADDING = { top: 80, right: 80, bottom: 80, left: 80 };

function toLatLng({ lat, lng }: Coordinates): LatLng {
  return { latitude: lat, longitude: lng };
}

/** Google Maps crashes on Android without an API key. Apple Maps needs none. */
export function canShowNativeMap(): boolean {
  return Platform.OS === 'ios' || Constants.expoConfig?.extra?.hasGoogleMapsKey === true;
}

export function NativeSiteMap({
  site,
  siteLabel,
  userPosition,
  userLabel,
  recenterCount,
}: SiteMapProps): ReactElement {
  const { colors, isDark } = useTheme();
  const mapRef = useRef<MapView>(null);
  const [isLoaded, setLoaded] = useState(false);
  const [hasLayout, setHasLayout] = useState(false);
  // Google Maps throws when its camera is fitted before the view has a size.
  const isReady = isLoaded && hasLayout;
  const siteRegion = { ...toLatLng(site), ...SITE_ZOOM };
  const hasUserPosition = userPosition !== null;

  const fitCamera = useEffectEvent(() => {
    if (!userPosition) {
      mapRef.current?.animateToRegion(siteRegion, 1);
      return;
    }
    const coordinates = [site, userPosition].map(toLatLng);
    mapRef.current?.fitToCoordinates(coordinates, { edgePadding: EDGE_PADDING, animated: false });
  });

  // Later position updates must not move a map that the user has panned.
  useEffect(() => {
    if (isReady) fitCamera();
  }, [isReady, hasUserPosition, recenterCount, site.lat, site.lng]);

  return (
    <MapView
      ref={mapRef}
      style={StyleSheet.absoluteFill}
      initialRegion={siteRegion}
      onMapReady={() => setLoaded(true)}
      onLayout={() => setHasLayout(true)}
      userInterfaceStyle={isDark ? 'dark' : 'light'}
      showsUserLocation={hasUserPosition}
      userLocationAnnotationTitle={userLabel}
      showsMyLocationButton={false}
      toolbarEnabled={false}
    >
      <Marker coordinate={toLatLng(site)} title={siteLabel} pinColor={colors.danger} />
    </MapView>
  );
}

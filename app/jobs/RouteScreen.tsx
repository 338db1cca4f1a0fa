import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { BookingLoader } from './BookingLoader';
import type { StackScreenProps } from '@/app/navigation/routes';
import { Banner } from '@/components/common/Banner';
import { Button } from '@/components/common/Button';
import { EmptyState } from '@/components/common/EmptyState';
import { IconButton } from '@/components/common/IconButton';
import { IconLabel } from '@/components/common/IconLabel';
import {
  ClockIcon,
  LocateFixedIcon,
  MapPinIcon,
  MapPinOffIcon,
  NavigationIcon,
  RulerIcon,
} from '@/components/common/icons';
import { IconTile } from '@/components/common/IconTile';
import { Row } from '@/components/common/Row';
import { useFormatter } from '@/contexts/LocaleContext';
import { useServices } from '@/contexts/ServicesContext';
import { splitAddress } from '@/domain/addresses';
import type { Booking } from '@/domain/bookings';
import { getDistanceKm } from '@/domain/distances';
import type { Job } from '@/domain/documents';
import { useLinks } from '@/hooks/useLinks';
import { useUserPosition } from '@/hooks/useUserPosition';
import type { Coordinates } from '@/services/device/types';
import { shadows, spacing } from '@/theme/metrics';
import { createStylesHook } from '@/theme/useTheme';

function MapArea({ job, position }: { job: Job; position: Coordinates | null }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { SiteMap } = useServices();
  const [recenterCount, setRecenterCount] = useState(0);

  if (!SiteMap)
    return (
      <EmptyState
        icon={NavigationIcon}
        title={t('route.noMapTitle')}
        message={t('route.noMapMessage')}
      />
    );
  return (
    <View style={styles.map}>
      <SiteMap
        site={{ lat: job.lat, lng: job.lng }}
        siteLabel={job.title}
        userPosition={position}
        userLabel={t('route.yourPosition')}
        recenterCount={recenterCount}
      />
      <IconButton
        icon={LocateFixedIcon}
        color="link"
        label={t('route.recenter')}
        onPress={() => setRecenterCount(recenterCount + 1)}
        style={styles.recenter}
      />
    </View>
  );
}

function Route({ booking: { job, timeZone } }: { booking: Booking }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const formatter = useFormatter();
  const insets = useSafeAreaInsets();
  const { openNavigation, openSettings } = useLinks();
  const { position, isLocationOff } = useUserPosition();
  const { street, locality } = splitAddress(job);

  return (
    <View style={styles.screen}>
      <MapArea job={job} position={position} />
      <View style={[styles.panel, { paddingBottom: insets.bottom + spacing.md }]}>
        <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.details}>
          <View>
            <Row
              leading={<IconTile icon={MapPinIcon} tone="red" />}
              title={street}
              subtitle={locality}
            />
            <View style={styles.facts}>
              {position && (
                <IconLabel
                  icon={RulerIcon}
                  label={t('route.distance', { kilometers: getDistanceKm(position, job) })}
                />
              )}
              <IconLabel icon={ClockIcon} label={formatter.formatZonedTimeRange(job, timeZone)} />
            </View>
          </View>
          {isLocationOff && (
            <Banner
              tone="grey"
              icon={MapPinOffIcon}
              title={t('route.locationOff')}
              message={t('route.locationOffMessage')}
              onPress={openSettings}
            />
          )}
        </ScrollView>
        <Button
          icon={NavigationIcon}
          label={t('route.startNavigation')}
          onPress={() => openNavigation({ lat: job.lat, lng: job.lng })}
        />
      </View>
    </View>
  );
}

export function RouteScreen({ route }: StackScreenProps<'Route'>): ReactElement {
  return (
    <BookingLoader reference={route.params}>
      {(booking) => <Route booking={booking} />}
    </BookingLoader>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  screen: { flex: 1 },
  map: { flex: 1 },
  recenter: {
    position: 'absolute',
    top: spacing.lg,
    right: spacing.gutter,
    backgroundColor: colors.card,
    boxShadow: shadows.floating,
  },
  // The panel does not overlap the map, whose legal notice must stay visible.
  panel: {
    maxHeight: '65%',
    paddingTop: spacing.xs,
    paddingHorizontal: spacing.gutter,
    backgroundColor: colors.card,
    boxShadow: shadows.floating,
  },
  details: { gap: spacing.md, paddingBottom: spacing.lg },
  facts: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.lg, rowGap: spacing.xs },
}));

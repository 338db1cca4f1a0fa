import { MapPinIcon } from '@/components/common/icons';
import type { SiteMapProps } from '@/services/device/types';
import { radii } from '@/theme/metrics';
import { createStylesHook, useTheme } from '@/theme/useTheme';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path, Rect } from 'react-native-svg';

const STREETS_PATH =
  'M0 230L400 200M0 350L400 310M0 100L205 85M125 0L175 600M200 0L220 330M40 0L75 420M365 0L375 200';
const RIVER_PATH = 'M0 440C110 400 200 500 400 410V490C220 570 110 480 0 520Z';

/** A schematic map with markers at fixed positions. */
export function FakeSiteMap({ siteLabel, userPosition, userLabel }: SiteMapProps): ReactElement {
  const styles = useStyles();
  const { colors, tones } = useTheme();
  return (
    <View style={[StyleSheet.absoluteFill, styles.map]}>
      <Svg width="100%" height="100%" viewBox="0 0 400 600" preserveAspectRatio="xMidYMid slice">
        <Rect x={225} y={70} width={120} height={110} rx={14} fill={tones.green.fill} />
        <Path d={RIVER_PATH} fill={tones.blue.accent} opacity={0.3} />
        <Path d={STREETS_PATH} stroke={colors.card} strokeWidth={9} fill="none" />
      </Svg>
      <View accessible role="img" aria-label={siteLabel} style={styles.site}>
        <MapPinIcon size={56} color={colors.onPrimary} fill={colors.danger} strokeWidth={1.5} />
      </View>
      {userPosition && <View accessible role="img" aria-label={userLabel} style={styles.user} />}
    </View>
  );
}

const useStyles = createStylesHook(({ colors, tones }) => ({
  map: { backgroundColor: colors.border },
  site: { position: 'absolute', top: '22%', left: '62%' },
  user: {
    position: 'absolute',
    top: '58%',
    left: '24%',
    width: 22,
    height: 22,
    borderWidth: 3,
    borderRadius: radii.full,
    borderColor: colors.onPrimary,
    backgroundColor: colors.primary,
    boxShadow: `0 0 0 14px ${tones.blue.accent}33`,
  },
}));

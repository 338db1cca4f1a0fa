import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card } from './Card';
import { radii, spacing } from '@/theme/metrics';
import { createStylesHook } from '@/theme/useTheme';

const CARD_OPACITIES = [1, 0.7, 0.4];
const LINE_WIDTHS = ['30%', '75%', '55%'] as const;

export function Skeleton(): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View accessible role="progressbar" aria-label={t('common.loading')} style={styles.list}>
      {CARD_OPACITIES.map((opacity) => (
        <Card key={opacity} style={{ opacity }}>
          {LINE_WIDTHS.map((width) => (
            <View key={width} style={[styles.line, { width }]} />
          ))}
        </Card>
      ))}
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  list: { gap: spacing.md },
  line: { height: 18, borderRadius: radii.badge, backgroundColor: colors.muted },
}));

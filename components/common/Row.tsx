import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from './AppText';
import { ChevronRightIcon } from './icons';
import { Touchable } from './Touchable';
import type { ColorRole } from '@/theme/colors';
import { iconSizes, MIN_TOUCH_SIZE, spacing } from '@/theme/metrics';
import { useTheme } from '@/theme/useTheme';

interface RowProps {
  title: string;
  subtitle?: string;
  icon?: LucideIcon;
  /** An avatar or icon tile in place of `icon`. */
  leading?: ReactNode;
  /** Defaults to a chevron on an enabled, pressable row without a `color`. */
  trailing?: ReactNode;
  /** Colours the icon and the title. */
  color?: ColorRole;
  onPress?: () => void;
  isDisabled?: boolean;
}

export function Row({
  title,
  subtitle,
  icon: Icon,
  leading,
  trailing,
  color,
  onPress,
  isDisabled = false,
}: RowProps): ReactElement {
  const { colors } = useTheme();
  const hasChevron = onPress !== undefined && !isDisabled && !trailing && !color;

  const content = (
    <>
      {Icon && <Icon size={iconSizes.md} color={colors[color ?? 'secondary']} />}
      {leading}
      <View style={styles.body}>
        <View style={styles.texts}>
          <AppText variant="row" color={isDisabled ? 'secondary' : color}>
            {title}
          </AppText>
          {subtitle ? (
            <AppText variant="detail" color="secondary">
              {subtitle}
            </AppText>
          ) : null}
        </View>
        {trailing}
      </View>
      {hasChevron && <ChevronRightIcon size={iconSizes.md} color={colors.secondary} />}
    </>
  );

  if (!onPress) return <View style={styles.row}>{content}</View>;
  return (
    <Touchable onPress={() => onPress()} disabled={isDisabled} style={styles.row}>
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: MIN_TOUCH_SIZE,
    paddingVertical: spacing.md,
  },
  // A trailing element that would squeeze the texts to about half the width moves under them.
  body: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
    rowGap: spacing.xs,
  },
  texts: { flexGrow: 1, flexShrink: 1, flexBasis: '55%', minWidth: 128 },
});

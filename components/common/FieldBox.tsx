import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { AppText } from './AppText';
import { Card } from './Card';
import { ChevronDownIcon } from './icons';
import { iconSizes, radii, spacing } from '@/theme/metrics';
import { createStylesHook, useTheme } from '@/theme/useTheme';

interface FieldBoxProps {
  isInvalid?: boolean;
  children: ReactNode;
}

/** The frame around the picker buttons of a date or time field. */
export function FieldBox({ isInvalid = false, children }: FieldBoxProps): ReactElement {
  const styles = useStyles();
  return <Card style={[styles.box, isInvalid && styles.invalid]}>{children}</Card>;
}

/** A caption that signals a picker behind it. */
export function DropdownLabel({ label }: { label: string }): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <View style={styles.dropdown}>
      <AppText variant="detail" color="link">
        {label}
      </AppText>
      <ChevronDownIcon size={iconSizes.sm} color={colors.link} />
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  box: { flexGrow: 1, gap: 0, padding: 0, borderRadius: radii.control },
  invalid: { borderColor: colors.error, boxShadow: `0 0 0 1px ${colors.error}` },
  dropdown: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
}));

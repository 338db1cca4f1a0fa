import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from './AppText';
import { IconButton } from './IconButton';
import { ChevronRightIcon, XIcon } from './icons';
import { Touchable } from './Touchable';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import type { Tone } from '@/theme/colors';
import { iconSizes, radii, spacing } from '@/theme/metrics';
import { useTheme } from '@/theme/useTheme';

interface BannerProps {
  tone: Tone;
  icon: LucideIcon;
  title?: string;
  message?: string;
  children?: ReactNode;
  /** Makes the whole banner a button, marked by `actionLabel` or else by a chevron. */
  onPress?: () => void;
  actionLabel?: string;
  onDismiss?: () => void;
  /** Has the screen reader speak the banner when it appears. */
  isAlert?: boolean;
}

export function Banner({
  tone,
  icon: Icon,
  title,
  message,
  children,
  onPress,
  actionLabel,
  onDismiss,
  isAlert = false,
}: BannerProps): ReactElement {
  const { t } = useTranslation();
  const { fill, text } = useTheme().tones[tone];
  useAnnouncement(isAlert ? (title ?? message) : undefined);
  const style = [styles.banner, { backgroundColor: fill }];

  const content = (
    <>
      <Icon size={iconSizes.md} color={text} />
      <View style={styles.texts}>
        {title ? (
          <AppText variant="label" tone={tone}>
            {title}
          </AppText>
        ) : null}
        {message ? (
          <AppText variant="detail" tone={tone}>
            {message}
          </AppText>
        ) : null}
        {children}
        {actionLabel ? (
          <AppText variant="label" tone={tone} style={styles.action}>
            {actionLabel}
          </AppText>
        ) : null}
      </View>
      {onPress && !actionLabel && (
        <View style={styles.chevron}>
          <ChevronRightIcon size={iconSizes.md} color={text} />
        </View>
      )}
      {onDismiss && (
        <IconButton
          icon={XIcon}
          label={t('common.dismiss')}
          tone={tone}
          onPress={onDismiss}
          style={styles.dismiss}
        />
      )}
    </>
  );

  if (onPress)
    return (
      <Touchable onPress={() => onPress()} style={style}>
        {content}
      </Touchable>
    );
  return (
    <View role={isAlert ? 'alert' : undefined} style={style}>
      {content}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: 10,
    padding: 14,
    borderRadius: radii.control,
  },
  texts: { flex: 1, gap: spacing.xxs },
  action: { textDecorationLine: 'underline' },
  chevron: { alignSelf: 'center' },
  dismiss: { margin: -14, marginLeft: -spacing.sm },
});

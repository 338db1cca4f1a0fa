import { type ReactElement, type ReactNode, useEffect, useState } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AppText } from './AppText';
import { CircleAlertIcon, CircleCheckIcon, CloudUploadIcon } from './icons';
import { ToastContext, type ToastMessage } from '@/contexts/ToastContext';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { iconSizes, radii, shadows, spacing } from '@/theme/metrics';
import { createStylesHook, useTheme } from '@/theme/useTheme';

const DURATIONS_MS = { success: 3000, queued: 3000, error: 6000 };
const ICONS = { success: CircleCheckIcon, queued: CloudUploadIcon, error: CircleAlertIcon };
/** Clears the tab bar and a screen's footer. */
const BOTTOM_OFFSET = 88;

function Toast({ text, kind }: ToastMessage): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const bottom = useSafeAreaInsets().bottom + BOTTOM_OFFSET;
  const Icon = ICONS[kind];
  const color = kind === 'error' ? 'onPrimary' : 'page';
  useAnnouncement(text);

  return (
    <View role="status" style={[styles.toast, kind === 'error' && styles.error, { bottom }]}>
      <Icon size={iconSizes.md} color={colors[color]} />
      <AppText variant="label" color={color}>
        {text}
      </AppText>
    </View>
  );
}

export function ToastProvider({ children }: { children: ReactNode }): ReactElement {
  const [message, setMessage] = useState<ToastMessage | null>(null);

  useEffect(() => {
    if (!message) return;
    const timer = setTimeout(() => setMessage(null), DURATIONS_MS[message.kind]);
    return () => clearTimeout(timer);
  }, [message]);

  return (
    <ToastContext value={setMessage}>
      {children}
      {message && <Toast {...message} />}
    </ToastContext>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  toast: {
    position: 'absolute',
    left: spacing.gutter,
    right: spacing.gutter,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    padding: 14,
    borderRadius: radii.control,
    backgroundColor: colors.text,
    boxShadow: shadows.floating,
    pointerEvents: 'none',
  },
  error: { backgroundColor: colors.danger },
}));

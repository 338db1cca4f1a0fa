import { AppText } from '@/components/common/AppText';
import { Touchable } from '@/components/common/Touchable';
import type { Unsubscribe } from '@/services/device/types';
import { radii, shadows, spacing } from '@/theme/metrics';
import { createStylesHook } from '@/theme/useTheme';
import { type ReactElement, useEffect, useState } from 'react';

const DISPLAY_DURATION_MS = 6000;

export interface SystemNotice {
  title: string;
  body: string;
  onPress?: () => void;
}

interface SystemNoticesProps {
  subscribe: (listener: (notice: SystemNotice) => void) => Unsubscribe;
  topOffset: number;
}

/** Shows, above the app, what the operating system would show: a push or another app. */
export function SystemNotices({ subscribe, topOffset }: SystemNoticesProps): ReactElement | null {
  const styles = useStyles();
  const [notice, setNotice] = useState<SystemNotice | null>(null);

  useEffect(() => subscribe(setNotice), [subscribe]);
  useEffect(() => {
    if (!notice) return;
    const timer = setTimeout(() => setNotice(null), DISPLAY_DURATION_MS);
    return () => clearTimeout(timer);
  }, [notice]);

  function openNotice(): void {
    notice?.onPress?.();
    setNotice(null);
  }

  if (!notice) return null;
  return (
    <Touchable onPress={openNotice} style={[styles.notice, { top: topOffset }]}>
      <AppText variant="label">{notice.title}</AppText>
      <AppText variant="detail" color="body" numberOfLines={20}>
        {notice.body}
      </AppText>
    </Touchable>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  notice: {
    position: 'absolute',
    left: spacing.sm,
    right: spacing.sm,
    padding: spacing.lg,
    borderRadius: radii.card,
    backgroundColor: colors.muted,
    boxShadow: shadows.floating,
  },
}));

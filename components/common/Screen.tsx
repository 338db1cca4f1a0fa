import { HeaderHeightContext } from '@react-navigation/elements';
import { type ReactElement, type ReactNode, use } from 'react';
import { KeyboardAvoidingView, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { spacing } from '@/theme/metrics';
import { createStylesHook } from '@/theme/useTheme';

interface ScreenProps {
  children: ReactNode;
  /** Stays at the bottom, above the keyboard and the safe area. */
  footer?: ReactNode;
}

/** The frame of a stack screen whose content scrolls by itself. */
export function Screen({ children, footer }: ScreenProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const headerHeight = use(HeaderHeightContext) ?? 0;

  return (
    // The keyboard covers the bottom inset, so that part of the padding is taken back.
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={headerHeight - insets.bottom}
      style={styles.screen}
    >
      {headerHeight === 0 && <View style={{ height: insets.top }} />}
      {children}
      {footer ? (
        <View style={[styles.footer, { paddingBottom: insets.bottom + spacing.md }]}>{footer}</View>
      ) : (
        <View style={{ height: insets.bottom }} />
      )}
    </KeyboardAvoidingView>
  );
}

export function ScrollScreen({ children, footer }: ScreenProps): ReactElement {
  const styles = useStyles();
  return (
    <Screen footer={footer}>
      <ScrollView
        tabIndex={0}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
      >
        {children}
      </ScrollView>
    </Screen>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.page },
  content: { flexGrow: 1, gap: spacing.md, padding: spacing.gutter, paddingTop: spacing.xs },
  footer: {
    gap: spacing.sm,
    paddingTop: spacing.md,
    paddingHorizontal: spacing.gutter,
    borderTopWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
}));

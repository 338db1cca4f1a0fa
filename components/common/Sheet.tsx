import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, Modal, Pressable, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AppText } from './AppText';
import { IconButton } from './IconButton';
import { XIcon } from './icons';
import { radii, spacing } from '@/theme/metrics';
import { createStylesHook } from '@/theme/useTheme';

interface SheetProps {
  title: string;
  /** Called by the close button, a tap on the scrim and Android's back button. */
  onClose: () => void;
  children: ReactNode;
}

/** A modal bottom sheet, open while mounted. It only fades, which suits Reduce Motion too. */
export function Sheet({ title, onClose, children }: SheetProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      aria-label={title}
      onRequestClose={onClose}
    >
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={-insets.bottom}
        style={styles.scrim}
      >
        <Pressable
          accessible={false}
          tabIndex={-1}
          onPress={onClose}
          style={[styles.dismissArea, { minHeight: insets.top + spacing.md }]}
        />
        <View
          onAccessibilityEscape={onClose}
          style={[styles.panel, { paddingBottom: insets.bottom }]}
        >
          <View style={styles.header}>
            <AppText role="heading" variant="header">
              {title}
            </AppText>
            <IconButton icon={XIcon} label={t('common.close')} onPress={onClose} />
          </View>
          <ScrollView
            keyboardShouldPersistTaps="handled"
            alwaysBounceVertical={false}
            contentContainerStyle={styles.content}
          >
            {children}
          </ScrollView>
        </View>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  scrim: { flex: 1, backgroundColor: colors.scrim },
  dismissArea: { flexGrow: 1 },
  panel: {
    flexShrink: 1,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.card,
  },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    padding: spacing.sm,
    paddingLeft: spacing.gutter,
    paddingBottom: 0,
  },
  content: {
    gap: spacing.md,
    paddingHorizontal: spacing.gutter,
    paddingTop: spacing.xs,
    paddingBottom: spacing.lg,
  },
}));

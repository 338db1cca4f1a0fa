import { type ReactElement, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { type LayoutRectangle, StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedProps, useSharedValue } from 'react-native-reanimated';
import Svg, { Path } from 'react-native-svg';
import { scheduleOnRN } from 'react-native-worklets';
import { EMPTY_DRAWING, endStroke, extendStroke, startStroke } from './strokePath';
import { AppText } from '@/components/common/AppText';
import { radii, spacing } from '@/theme/metrics';
import { createStylesHook, useTheme } from '@/theme/useTheme';

export const SIGNATURE_STROKE_WIDTH = 2.5;

const AnimatedPath = Animated.createAnimatedComponent(Path);

interface SignaturePadProps {
  caption: string;
  isInvalid: boolean;
  /** Receives the SVG path data of the whole drawing after each stroke. Must be a stable function. */
  onChange: (path: string) => void;
  onLayout: (layout: LayoutRectangle) => void;
}

/** Draws on the UI thread, so a touch move causes no React render. Remount it to clear it. */
export function SignaturePad({
  caption,
  isInvalid,
  onChange,
  onLayout,
}: SignaturePadProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { colors } = useTheme();
  const drawing = useSharedValue(EMPTY_DRAWING);
  const animatedProps = useAnimatedProps(() => ({ d: drawing.get().path }));

  const panGesture = useMemo(
    () =>
      Gesture.Pan()
        .withTestId('signature-pad')
        // Activating on the first movement takes the touch before the scroll view can.
        .minDistance(0)
        .maxPointers(1)
        .onBegin(({ x, y }) => drawing.set(startStroke(drawing.get(), { x, y })))
        .onUpdate(({ x, y }) => drawing.set(extendStroke(drawing.get(), { x, y })))
        .onFinalize(() => {
          const completedDrawing = endStroke(drawing.get());
          drawing.set(completedDrawing);
          scheduleOnRN(onChange, completedDrawing.path);
        }),
    [drawing, onChange],
  );

  return (
    <GestureDetector gesture={panGesture}>
      <View
        accessible
        role="img"
        aria-label={t('signature.pad')}
        collapsable={false}
        onLayout={(event) => onLayout(event.nativeEvent.layout)}
        style={[styles.pad, isInvalid && styles.invalid]}
      >
        <View style={styles.baseline}>
          <AppText variant="caption" color="signatureCaption" numberOfLines={2} isCentered>
            {caption}
          </AppText>
        </View>
        <Svg width="100%" height="100%" style={StyleSheet.absoluteFill}>
          <AnimatedPath
            animatedProps={animatedProps}
            fill="none"
            stroke={colors.signatureStroke}
            strokeWidth={SIGNATURE_STROKE_WIDTH}
            strokeLinecap="round"
            strokeLinejoin="round"
          />
        </Svg>
      </View>
    </GestureDetector>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  pad: {
    height: 210,
    justifyContent: 'flex-end',
    borderWidth: 1,
    borderStyle: 'dashed',
    borderRadius: radii.card,
    borderColor: colors.inputBorder,
    backgroundColor: colors.signatureBackground,
    overflow: 'hidden',
  },
  invalid: { borderStyle: 'solid', borderColor: colors.error },
  baseline: {
    margin: spacing.lg,
    paddingTop: spacing.sm,
    borderTopWidth: 1,
    borderColor: colors.signatureBaseline,
  },
}));

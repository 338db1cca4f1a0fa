import type { LucideIcon } from 'lucide-react-native';
import { type ReactElement, type ReactNode, type Ref, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { TextInput, type TextInputProps, View } from 'react-native';
import { AppText } from './AppText';
import { FieldError } from './FieldError';
import { CONTROL_HEIGHT, iconSizes, radii, spacing } from '@/theme/metrics';
import { typography } from '@/theme/typography';
import { createStylesHook, useTheme } from '@/theme/useTheme';

interface TextFieldProps extends Omit<TextInputProps, 'style' | 'onFocus' | 'onBlur'> {
  label: string;
  value: string;
  icon?: LucideIcon;
  trailing?: ReactNode;
  error?: string;
  ref?: Ref<TextInput>;
}

export function TextField({
  label,
  icon: Icon,
  trailing,
  error,
  ...inputProps
}: TextFieldProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { colors } = useTheme();
  const [isFocused, setFocused] = useState(false);
  const { value, maxLength, multiline } = inputProps;

  return (
    <View style={styles.field}>
      <AppText variant="label" aria-hidden>
        {label}
      </AppText>
      <View
        style={[styles.box, isFocused && styles.focused, error !== undefined && styles.invalid]}
      >
        {Icon && <Icon size={iconSizes.md} color={colors.secondary} />}
        <TextInput
          aria-label={label}
          placeholderTextColor={colors.secondary}
          onFocus={() => setFocused(true)}
          onBlur={() => setFocused(false)}
          style={[styles.input, multiline && styles.multiline]}
          {...inputProps}
        />
        {trailing}
      </View>
      <FieldError message={error} />
      {value.length === maxLength && (
        <AppText variant="detail" color="secondary">
          {t('common.lengthLimit', { limit: maxLength })}
        </AppText>
      )}
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  field: { gap: 6 },
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingLeft: 14,
    borderWidth: 1,
    borderRadius: radii.control,
    borderColor: colors.inputBorder,
    backgroundColor: colors.card,
  },
  focused: { borderColor: colors.link, boxShadow: `0 0 0 1px ${colors.link}` },
  invalid: { borderColor: colors.error, boxShadow: `0 0 0 1px ${colors.error}` },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: CONTROL_HEIGHT,
    paddingRight: 14,
    fontSize: typography.body.fontSize,
    color: colors.text,
  },
  multiline: {
    minHeight: 104,
    maxHeight: 160,
    paddingVertical: spacing.md,
    textAlignVertical: 'top',
  },
}));

import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { type ReactElement, useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet } from 'react-native';
import { formatPickedValue, getNativePickerOptions } from './pickerValues';
import { Button } from '@/components/common/Button';
import { Sheet } from '@/components/common/Sheet';
import { useServices } from '@/contexts/ServicesContext';
import type { DateTimePickerProps } from '@/services/device/types';
import { useTheme } from '@/theme/useTheme';

function AndroidPicker(props: DateTimePickerProps): null {
  const { localization, crashReporter } = useServices();
  const { mode } = props;

  // The dialog outlives renders, and the form's values can change while it is open.
  const confirmDate = useEffectEvent((date: Date) =>
    props.onConfirm(formatPickedValue(date, props)),
  );

  const openDialog = useEffectEvent(() => {
    DateTimePickerAndroid.open({
      ...getNativePickerOptions(props),
      is24Hour: localization.getSettings().uses24HourClock,
      onValueChange: (_event, date) => confirmDate(date),
      onDismiss: props.onDismiss,
      onError: props.onDismiss,
    });
  });

  useEffect(() => {
    openDialog();
    return () => void DateTimePickerAndroid.dismiss(mode).catch(crashReporter.reportError);
  }, [mode, crashReporter]);

  return null;
}

function IosPicker(props: DateTimePickerProps): ReactElement {
  const { t } = useTranslation();
  const { colors, isDark } = useTheme();
  const options = getNativePickerOptions(props);
  const [date, setDate] = useState(options.value);

  return (
    <Sheet title={props.title} onClose={props.onDismiss}>
      <DateTimePicker
        {...options}
        value={date}
        onValueChange={(_event, pickedDate) => setDate(pickedDate)}
        display={props.mode === 'date' ? 'inline' : 'spinner'}
        themeVariant={isDark ? 'dark' : 'light'}
        accentColor={colors.link}
        style={styles.picker}
      />
      <Button
        label={t('common.done')}
        onPress={() => props.onConfirm(formatPickedValue(date, props))}
      />
    </Sheet>
  );
}

export function NativeDateTimePicker(props: DateTimePickerProps): ReactElement {
  return Platform.OS === 'android' ? <AndroidPicker {...props} /> : <IosPicker {...props} />;
}

const styles = StyleSheet.create({
  picker: { alignSelf: 'center' },
});

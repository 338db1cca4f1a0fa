import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { StackScreenProps } from '@/app/navigation/routes';
import { useDiscardGuard } from '@/app/navigation/useDiscardGuard';
import { ABSENCE_APPEARANCE } from '@/components/absences/absenceAppearance';
import { AffectedJobsBanner } from '@/components/absences/AffectedJobsBanner';
import { DateField } from '@/components/absences/DateField';
import { ActionTile } from '@/components/common/ActionTile';
import { Button } from '@/components/common/Button';
import { FieldError } from '@/components/common/FieldError';
import { ScrollScreen } from '@/components/common/Screen';
import { TextField } from '@/components/common/TextField';
import { WrappingRow } from '@/components/common/WrappingRow';
import { useFormatter } from '@/contexts/LocaleContext';
import { findOverlappingAbsence, isValidDateRange } from '@/domain/absences';
import { countDays } from '@/domain/calendarDates';
import { ABSENCE_TYPES } from '@/domain/documents';
import { MAX_FREE_TEXT_LENGTH } from '@/domain/limits';
import { type AbsenceRequest, useAbsenceActions, useAbsences } from '@/hooks/useAbsences';
import { useToday } from '@/hooks/useToday';

export function AbsenceFormScreen({ route }: StackScreenProps<'AbsenceForm'>): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const today = useToday();
  const { absences } = useAbsences();
  const { requestAbsence } = useAbsenceActions();
  const [initialValues] = useState<AbsenceRequest>(
    route.params?.initialValues ?? { type: 'vacation', from: today, to: today },
  );
  const [values, setValues] = useState(initialValues);
  const [isSubmitted, setSubmitted] = useState(false);
  const { discardSheet, closeAfterSave } = useDiscardGuard(values !== initialValues);

  function getDateError(): string | undefined {
    if (!isValidDateRange(values)) return t('absences.rangeError');
    // Once submitted, the request is in `absences` and would overlap itself.
    const conflict = isSubmitted ? undefined : findOverlappingAbsence(values, absences);
    if (!conflict) return undefined;
    return t('absences.overlapError', {
      type: t(`absences.types.${conflict.type}`),
      dates: formatter.formatDateRange(conflict, today),
    });
  }
  const dateError = getDateError();

  function setFrom(from: string): void {
    setValues({ ...values, from, to: values.to < from ? from : values.to });
  }

  async function submitRequest(): Promise<void> {
    setSubmitted(true);
    if (await requestAbsence(values)) closeAfterSave();
    else setSubmitted(false);
  }

  const footer = (
    <Button
      label={dateError ? t('absences.send') : t('absences.sendFor', { count: countDays(values) })}
      isDisabled={dateError !== undefined}
      isLoading={isSubmitted}
      onPress={() => void submitRequest()}
    />
  );

  return (
    <ScrollScreen footer={footer}>
      <View role="radiogroup" aria-label={t('absences.typeLabel')}>
        <WrappingRow>
          {ABSENCE_TYPES.map((type) => (
            <ActionTile
              key={type}
              icon={ABSENCE_APPEARANCE[type].icon}
              label={t(`absences.types.${type}`)}
              isSelected={values.type === type}
              onPress={() => setValues({ ...values, type })}
            />
          ))}
        </WrappingRow>
      </View>
      <WrappingRow>
        <DateField
          label={t('absences.from')}
          value={values.from}
          today={today}
          isInvalid={dateError !== undefined}
          onChange={setFrom}
        />
        <DateField
          label={t('absences.to')}
          value={values.to}
          today={today}
          isInvalid={dateError !== undefined}
          onChange={(to) => setValues({ ...values, to })}
        />
      </WrappingRow>
      {dateError ? (
        <FieldError message={dateError} />
      ) : (
        <AffectedJobsBanner from={values.from} to={values.to} />
      )}
      <TextField
        label={t('absences.noteLabel')}
        placeholder={t('absences.notePlaceholder')}
        value={values.note ?? ''}
        onChangeText={(note) => setValues({ ...values, note })}
        maxLength={MAX_FREE_TEXT_LENGTH}
        multiline
      />
      {discardSheet}
    </ScrollScreen>
  );
}

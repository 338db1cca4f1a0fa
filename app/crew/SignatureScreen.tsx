import isDeepEqual from 'fast-deep-equal';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import * as v from 'valibot';
import { CrewLoader, type LoadedCrew } from './CrewLoader';
import type { StackScreenProps } from '@/app/navigation/routes';
import { useDiscardGuard } from '@/app/navigation/useDiscardGuard';
import { Banner } from '@/components/common/Banner';
import { Button } from '@/components/common/Button';
import { FieldError } from '@/components/common/FieldError';
import { CheckIcon, EraserIcon, PencilLineIcon, UserIcon } from '@/components/common/icons';
import { ScrollScreen } from '@/components/common/Screen';
import { TextField } from '@/components/common/TextField';
import { WrappingRow } from '@/components/common/WrappingRow';
import { SignatureBlockerNote } from '@/components/crew/SignatureBlockerNote';
import { SIGNATURE_STROKE_WIDTH, SignaturePad } from '@/components/crew/SignaturePad';
import { SignatureSummary } from '@/components/crew/SignatureSummary';
import { getSignatureBlocker, listSignatureRows } from '@/domain/crews';
import {
  MAX_SIGNER_NAME_LENGTH,
  MAX_STROKES_SVG_LENGTH,
  MIN_SIGNER_NAME_LENGTH,
} from '@/domain/limits';
import { signerNameSchema } from '@/domain/requests';
import { buildStrokesSvg, hasVisibleStroke } from '@/domain/strokesSvg';
import { useCrewActions } from '@/hooks/useCrewActions';
import { useTheme } from '@/theme/useTheme';

function SignatureForm({ booking, crew }: LoadedCrew): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { saveSignature } = useCrewActions(booking);
  // Held in state, so that the figures cannot change between the customer's reading and signing.
  const [rows, setRows] = useState(() => listSignatureRows(crew));
  const [signerName, setSignerName] = useState('');
  const [path, setPath] = useState('');
  const [padSize, setPadSize] = useState({ width: 0, height: 0 });
  const [padKey, setPadKey] = useState(0);
  const [shouldShowErrors, setShouldShowErrors] = useState(false);
  const { discardSheet, closeAfterSave } = useDiscardGuard(signerName !== '' || path !== '');

  const isBlocked = getSignatureBlocker(crew) !== null;
  const areRowsOutdated = !isBlocked && !isDeepEqual(rows, listSignatureRows(crew));
  const strokesSvg = buildStrokesSvg({
    ...padSize,
    paths: [path],
    strokeColor: colors.signatureStroke,
    strokeWidth: SIGNATURE_STROKE_WIDTH,
  });
  const nameError = v.is(signerNameSchema, signerName)
    ? undefined
    : t('signature.nameRequired', { minimum: MIN_SIGNER_NAME_LENGTH });

  function getPadError(): string | undefined {
    if (!hasVisibleStroke([path])) return t('signature.padEmpty');
    return strokesSvg.length > MAX_STROKES_SVG_LENGTH ? t('signature.padTooDetailed') : undefined;
  }
  const padError = getPadError();

  function clearPad(): void {
    setPath('');
    setPadKey(padKey + 1);
  }

  function showLatestRows(): void {
    setRows(listSignatureRows(crew));
    clearPad();
  }

  async function confirmSignature(): Promise<void> {
    setShouldShowErrors(true);
    if (nameError || padError) return;
    const signedEntries = rows.map((row) => row.entry);
    if (await saveSignature({ signerName, strokesSvg, signedEntries })) closeAfterSave();
  }

  const footer = (
    <>
      <SignatureBlockerNote crew={crew} />
      {shouldShowErrors && <FieldError message={padError} />}
      <WrappingRow>
        <Button
          variant="secondary"
          icon={EraserIcon}
          label={t('signature.clear')}
          onPress={clearPad}
        />
        <Button
          icon={CheckIcon}
          label={t('signature.confirm')}
          isDisabled={isBlocked}
          onPress={() => void confirmSignature()}
        />
      </WrappingRow>
    </>
  );

  return (
    <ScrollScreen footer={footer}>
      <SignatureSummary booking={booking} rows={rows} />
      <TextField
        label={t('signature.signerName')}
        icon={UserIcon}
        value={signerName}
        onChangeText={setSignerName}
        error={shouldShowErrors ? nameError : undefined}
        maxLength={MAX_SIGNER_NAME_LENGTH}
        autoCapitalize="words"
        autoComplete="off"
        autoCorrect={false}
        returnKeyType="done"
      />
      <SignaturePad
        key={padKey}
        caption={t('signature.caption', { job: booking.job.title })}
        isInvalid={shouldShowErrors && padError !== undefined}
        onChange={setPath}
        onLayout={setPadSize}
      />
      {areRowsOutdated && (
        <Banner
          tone="amber"
          icon={PencilLineIcon}
          title={t('signature.outdatedTitle')}
          message={t('signature.outdatedMessage')}
          actionLabel={t('signature.showLatest')}
          onPress={showLatestRows}
          isAlert
        />
      )}
      {discardSheet}
    </ScrollScreen>
  );
}

export function SignatureScreen({ route }: StackScreenProps<'Signature'>): ReactElement {
  return (
    <CrewLoader reference={route.params}>
      {(loadedCrew) => <SignatureForm {...loadedCrew} />}
    </CrewLoader>
  );
}

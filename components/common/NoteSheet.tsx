import { type ReactElement, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from './AppText';
import { Button } from './Button';
import { Confirmation } from './ConfirmSheet';
import { Sheet } from './Sheet';
import { TextField } from './TextField';
import { WrappingRow } from './WrappingRow';
import { MAX_FREE_TEXT_LENGTH } from '@/domain/limits';

interface NoteSheetProps {
  title: string;
  label: string;
  placeholder?: string;
  hint?: string;
  submitLabel: string;
  /** Makes the note mandatory, and is shown when it is blank. */
  requiredMessage?: string;
  initialNote?: string;
  /** Receives the trimmed note and resolves to whether it was stored. */
  onSubmit: (note: string) => Promise<boolean>;
  onClose: () => void;
  /** Shown above the field. */
  children?: ReactNode;
  /**
   * Shown in place of the form, for a step that leads to it. Both steps share one modal, because
   * iOS cannot present a modal while another one is closing.
   */
  precedingStep?: ReactNode;
}

/** A sheet that takes one free-text note, and asks before discarding typed text. */
export function NoteSheet(props: NoteSheetProps): ReactElement {
  const { initialNote = '', requiredMessage, onSubmit, onClose } = props;
  const { t } = useTranslation();
  const [note, setNote] = useState(initialNote);
  const [error, setError] = useState<string>();
  const [isConfirmingDiscard, setConfirmingDiscard] = useState(false);

  function updateNote(text: string): void {
    setNote(text);
    setError(undefined);
  }

  function requestClose(): void {
    if (note.trim() === initialNote) onClose();
    else setConfirmingDiscard(!isConfirmingDiscard);
  }

  async function submitNote(): Promise<void> {
    if (requiredMessage && note.trim() === '') setError(requiredMessage);
    else if (await onSubmit(note.trim())) onClose();
    else setError(t('common.saveFailed'));
  }

  const confirmation = (
    <Confirmation
      message={t('common.discardMessage')}
      cancelLabel={t('common.keepEditing')}
      confirmLabel={t('common.discard')}
      isDestructive
      onConfirm={onClose}
      onClose={() => setConfirmingDiscard(false)}
    />
  );
  const form = (
    <>
      {props.children}
      <TextField
        label={props.label}
        placeholder={props.placeholder}
        value={note}
        onChangeText={updateNote}
        error={error}
        maxLength={MAX_FREE_TEXT_LENGTH}
        multiline
      />
      {props.hint ? (
        <AppText variant="detail" color="secondary">
          {props.hint}
        </AppText>
      ) : null}
      <WrappingRow>
        <Button variant="secondary" label={t('common.cancel')} onPress={requestClose} />
        <Button variant="danger" label={props.submitLabel} onPress={() => void submitNote()} />
      </WrappingRow>
    </>
  );

  return (
    <Sheet
      title={isConfirmingDiscard ? t('common.discardTitle') : props.title}
      onClose={requestClose}
    >
      {props.precedingStep ?? (isConfirmingDiscard ? confirmation : form)}
    </Sheet>
  );
}

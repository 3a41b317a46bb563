import {MAX_PICKUP_NOTE_LENGTH} from '@carpool/core';
import {TextField, type TextFieldProps} from '../../components';
import {t} from '../../i18n';

export function PickupNoteField(props: Pick<TextFieldProps, 'value' | 'onChangeText' | 'error'>) {
  return (
    <TextField
      {...props}
      multiline
      label={t('drive.note.optional')}
      placeholder={t('drive.note.example')}
      hint={t('drive.note.hint')}
      counter={MAX_PICKUP_NOTE_LENGTH}
    />
  );
}

import type {ApiError} from '../../api';
import {ErrorBanner} from '../feedback/ErrorBanner';
import {Button, type ButtonProps} from '../buttons/Button';

interface Props extends Omit<ButtonProps, 'loading'> {
  form: {submitting: boolean; formError?: ApiError};
  onLeave?: () => void;
}

/** The form's main button, under any problem that belongs to no field. */
export function SubmitButton({form, onLeave, ...action}: Props) {
  return (
    <>
      <ErrorBanner error={form.formError} onLeave={onLeave} />
      <Button {...action} loading={form.submitting} />
    </>
  );
}

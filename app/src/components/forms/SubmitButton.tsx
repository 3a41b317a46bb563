import type {ApiError} from '../../api';
import {ErrorBanner} from '../feedback/ErrorBanner';
import {Button, type Action} from '../buttons/Button';

interface Props extends Action {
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

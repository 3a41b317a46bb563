import type {ApiError} from '../../api';
import {Banner} from '../feedback/Banner';
import {Button, type Action} from '../buttons/Button';

interface Props extends Action {
  form: {submitting: boolean; formError?: ApiError};
}

/** The form's main button, under any problem that belongs to no field. */
export function SubmitButton({form, ...action}: Props) {
  return (
    <>
      <Banner tone="danger" message={form.formError?.message} />
      <Button {...action} loading={form.submitting} />
    </>
  );
}

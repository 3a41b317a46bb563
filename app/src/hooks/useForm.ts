import {useCallback, useRef, useState} from 'react';
import type {ZodType} from 'zod';
import {toApiError, type ApiError} from '../api/errors';
import {haptic} from '../device/haptics';

type TextKeys<Values> = {
  [Key in keyof Values]: string extends Values[Key] ? Key : never;
}[keyof Values] &
  string;
type Errors = Partial<Record<string, string>>;

/**
 * Holds a form's values and checks them with the schema that the server uses. A problem shows
 * beside its field, or in `formError` when it has none, and what was typed always stays.
 */
export function useForm<Output, Values extends object>(schema: ZodType<Output>, initial: Values) {
  const [saved, setSaved] = useState(initial);
  const [values, setValues] = useState(initial);
  const [errors, setErrors] = useState<Errors>({});
  const [formError, setFormError] = useState<ApiError>();
  const [submitting, setSubmitting] = useState(false);
  const inFlight = useRef(false);

  const set = useCallback(<Key extends keyof Values & string>(name: Key, value: Values[Key]) => {
    setValues(current => ({...current, [name]: value}));
    setErrors(({[name]: _fixed, ...others}) => others);
    setFormError(undefined);
  }, []);

  const reset = useCallback((next: Values) => {
    setSaved(next);
    setValues(next);
    setErrors({});
    setFormError(undefined);
  }, []);

  function refuse(error: ApiError) {
    const names = Object.keys(error.fields);
    const stray = names.find(name => !(name in values));
    setErrors(error.fields);
    if (stray !== undefined)
      setFormError({...error, message: error.fields[stray] ?? error.message});
    else if (names.length === 0) setFormError(error);
    haptic('error');
    return false;
  }

  /** Runs `action` with the parsed values, and resolves to whether it succeeded. */
  async function submit(action: (parsed: Output) => unknown) {
    if (inFlight.current) return false;
    setErrors({});
    setFormError(undefined);
    const parsed = schema.safeParse(values);
    if (!parsed.success) {
      const fields: Record<string, string> = {};
      for (const {path, message} of parsed.error.issues) fields[String(path[0] ?? '')] ??= message;
      return refuse({status: 422, code: 'invalid', message: '', fields});
    }
    inFlight.current = true;
    setSubmitting(true);
    try {
      await action(parsed.data);
      return true;
    } catch (thrown) {
      return refuse(toApiError(thrown));
    } finally {
      inFlight.current = false;
      setSubmitting(false);
    }
  }

  /** The props that tie a TextField to one value. */
  const field = (name: TextKeys<Values>) => ({
    value: String(values[name] ?? ''),
    onChangeText: (text: string) => set(name, text as Values[typeof name]),
    error: errors[name],
  });

  /** The same for any control with `value`, `onChange` and `error`. */
  const control = <Key extends keyof Values & string>(name: Key) => ({
    value: values[name],
    onChange: (value: Values[Key]) => set(name, value),
    error: errors[name],
  });

  const dirty = JSON.stringify(values) !== JSON.stringify(saved);
  return {values, errors, formError, submitting, dirty, set, field, control, submit, reset};
}

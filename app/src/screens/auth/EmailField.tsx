import {TextField, type TextFieldProps} from '../../components';
import {t} from '../../i18n';

/** Marked as the user name, which is what password managers file a password under. */
export function EmailField(props: Omit<TextFieldProps, 'label'>) {
  return (
    <TextField
      label={t('auth.email')}
      placeholder={t('auth.emailExample')}
      inputMode="email"
      autoComplete="username"
      autoCapitalize="none"
      autoCorrect={false}
      {...props}
    />
  );
}

import type {PropsWithChildren} from 'react';
import {makeStyles} from '../../theme';
import {Row, Stack} from '../basics/layout';
import {Text} from '../basics/Text';

export interface FieldProps {
  label: string;
  error?: string;
  hint?: string;
}

export function FieldError({children, id}: {children?: string; id?: string}) {
  if (!children) return null;
  return (
    <Text id={id} role="alert" aria-live="polite" variant="meta" weight={600} color="dangerText">
      {children}
    </Text>
  );
}

/** A label above any control, with its error or hint below. */
export function Field({
  label,
  error,
  hint,
  counter,
  noteId,
  children,
}: PropsWithChildren<FieldProps & {counter?: string; noteId?: string}>) {
  return (
    <Stack gap="xs">
      <Text variant="metaStrong">{label}</Text>
      {children}
      {Boolean(error || hint || counter) && (
        <Row align="flex-start">
          <Stack grow id={noteId}>
            <FieldError>{error}</FieldError>
            {!error && Boolean(hint) && <Text variant="meta">{hint}</Text>}
          </Stack>
          {Boolean(counter) && (
            <Text variant="meta" tabular>
              {counter}
            </Text>
          )}
        </Row>
      )}
    </Stack>
  );
}

export const useFieldStyles = makeStyles(({colors, radius, space}) => ({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    minHeight: 53,
    paddingHorizontal: space.md,
    borderWidth: 1,
    borderRadius: radius.control,
    borderColor: colors.borderStrong,
    backgroundColor: colors.card,
  },
  focused: {borderColor: colors.brand, boxShadow: `0 0 0 1px ${colors.brand}`},
  invalid: {borderColor: colors.danger},
  invalidFocused: {boxShadow: `0 0 0 1px ${colors.danger}`},
}));

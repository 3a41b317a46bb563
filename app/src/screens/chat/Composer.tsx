import {messageBodySchema} from '@carpool/core';
import {useState} from 'react';
import {Platform} from 'react-native';
import {BareInput, FieldError, Icon, Row, Stack, Touchable, useFieldStyles} from '../../components';
import {t} from '../../i18n';
import {makeStyles} from '../../theme';
import {useChatDraft} from './useChatDraft';

export function Composer({bookingId, onSend}: {bookingId: string; onSend: (body: string) => void}) {
  const styles = useStyles();
  const frame = useFieldStyles();
  const [focused, setFocused] = useState(false);
  const [draft, setDraft] = useChatDraft(bookingId);
  const {data: body, error} = messageBodySchema.safeParse(draft);
  const problem = draft.trim() ? error?.issues[0]?.message : undefined;

  function send() {
    if (!body) return;
    onSend(body);
    setDraft('');
  }

  return (
    <Stack gap="xs">
      <Row align="flex-end">
        <BareInput
          multiline
          aria-label={t('chat.field')}
          aria-invalid={Boolean(problem)}
          placeholder={t('chat.field')}
          value={draft}
          onChangeText={setDraft}
          onFocus={() => setFocused(true)}
          onBlur={() => setFocused(false)}
          style={[styles.input, focused && frame.focused, Boolean(problem) && frame.invalid]}
        />
        <Touchable label={t('chat.send')} disabled={!body} onPress={send} style={styles.send}>
          <Icon name="send" color="onBrand" />
        </Touchable>
      </Row>
      <FieldError>{problem}</FieldError>
    </Stack>
  );
}

const useStyles = makeStyles(({colors, radius, space, type}) => ({
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 48,
    maxHeight: 140,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
    borderWidth: 1,
    borderRadius: 24,
    borderColor: colors.borderStrong,
    backgroundColor: colors.card,
    color: colors.text,
    fontFamily: type.bodyLarge.fontFamily,
    fontSize: type.bodyLarge.fontSize,
    // Phones grow the field with its text by themselves.
    ...Platform.select({web: {fieldSizing: 'content'} as object}),
  },
  send: {
    width: 48,
    height: 48,
    alignItems: 'center',
    borderRadius: radius.round,
    backgroundColor: colors.brand,
  },
}));

import type {Space} from '../../theme';
import {Stack} from './layout';
import {Heading, Text, type TextProps} from './Text';

interface Props {
  title: string;
  message?: string;
  variant?: TextProps['variant'];
  gap?: Space;
}

/** A centred heading with its explanation, as under the icon of a dialog or an empty state. */
export function Headline({title, message, variant = 'heading', gap = 'xs'}: Props) {
  return (
    <Stack gap={gap} style={{alignSelf: 'stretch'}}>
      <Heading variant={variant} align="center">
        {title}
      </Heading>
      {Boolean(message) && (
        <Text color="muted" align="center">
          {message}
        </Text>
      )}
    </Stack>
  );
}

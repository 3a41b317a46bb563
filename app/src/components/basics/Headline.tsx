import {Stack} from './layout';
import {Text} from './Text';

/** A centred heading with its explanation, as under the icon of a dialog or an empty state. */
export function Headline({title, message}: {title: string; message?: string}) {
  return (
    <Stack gap="xs" style={{alignSelf: 'stretch'}}>
      <Text role="heading" variant="heading" align="center">
        {title}
      </Text>
      {Boolean(message) && (
        <Text color="muted" align="center">
          {message}
        </Text>
      )}
    </Stack>
  );
}

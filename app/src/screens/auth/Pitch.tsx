import {Stack, Text} from '../../components';

/** Welcome's headline, and the line under it. */
export function Pitch({title, text}: {title: string; text: string}) {
  return (
    <Stack gap="sm">
      <Text role="heading" variant="hero" align="center">
        {title}
      </Text>
      <Text color="muted" align="center">
        {text}
      </Text>
    </Stack>
  );
}

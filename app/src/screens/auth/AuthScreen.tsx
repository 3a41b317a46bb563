import type {PropsWithChildren} from 'react';
import {Heading, Screen, Stack, Text} from '../../components';

/** A bare back button, then a large title over the form. */
export function AuthScreen({
  title,
  intro,
  children,
}: PropsWithChildren<{title: string; intro: string}>) {
  return (
    <Screen title="">
      <Stack gap="xs">
        <Heading variant="hero">{title}</Heading>
        <Text variant="bodyLarge" color="muted">
          {intro}
        </Text>
      </Stack>
      {children}
    </Screen>
  );
}

import {useEffect, useRef, useState} from 'react';
import type {TextInput} from 'react-native';

/** The return key walks through the fields and then submits. A refusal focuses its first field. */
export function useFieldFocus<Name extends string>(
  names: readonly Name[],
  errors: Partial<Record<string, string>>,
  send: () => Promise<boolean>,
) {
  const inputs = useRef<Partial<Record<Name, TextInput | null>>>({});
  const [refused, setRefused] = useState(false);

  useEffect(() => {
    if (!refused) return;
    setRefused(false);
    const first = names.find(name => errors[name]);
    if (first) inputs.current[first]?.focus();
  }, [refused, names, errors]);

  async function submit() {
    const sent = await send();
    setRefused(!sent);
    return sent;
  }

  function keyboard(name: Name) {
    const next = names[names.indexOf(name) + 1];
    return {
      ref(input: TextInput | null) {
        inputs.current[name] = input;
      },
      enterKeyHint: next ? 'next' : 'go',
      submitBehavior: next ? 'submit' : 'blurAndSubmit',
      onSubmitEditing: () => (next ? inputs.current[next]?.focus() : submit()),
    } as const;
  }

  return {submit, keyboard};
}

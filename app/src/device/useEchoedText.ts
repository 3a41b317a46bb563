import {useEffect, useState} from 'react';
import type {TextInputProps} from 'react-native';

/**
 * A `Layer` draws its owner's changes one render late. Given the old value in between, an input
 * would undo each keystroke and lose its caret, so it keeps what was typed for that one render.
 */
export function useEchoedText({value, onChangeText}: TextInputProps): TextInputProps {
  const [typed, setTyped] = useState<string>();
  useEffect(() => setTyped(undefined), [typed]);
  return {
    value: value === undefined ? undefined : (typed ?? value),
    onChangeText(text) {
      setTyped(text);
      onChangeText?.(text);
    },
  };
}

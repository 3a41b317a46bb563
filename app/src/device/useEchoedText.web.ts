import type {TextInputProps} from 'react-native';

/** A browser's `Layer` draws with its owner, so there is nothing to bridge. */
export const useEchoedText = (input: TextInputProps): TextInputProps => input;

import {createContext} from 'react';
import {TextInput} from 'react-native';

/** The component that text fields draw. A sheet gives its own, which lifts it above the keyboard. */
export const InputKind = createContext(TextInput);

import {createContext} from 'react';
import {TextInput} from 'react-native';

/** A sheet provides its own kind of input. */
export const InputKind = createContext(TextInput);

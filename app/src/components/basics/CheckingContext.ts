import {createContext} from 'react';

/** True while a change's lost answer is being looked up, which may last as long as the signal is gone. */
export const CheckingContext = createContext(false);

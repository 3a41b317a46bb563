import {useState} from 'react';

/** Whether a sheet is showing. Spread it on the sheet. */
export function useSheet() {
  const [visible, setVisible] = useState(false);
  return {visible, open: () => setVisible(true), onClose: () => setVisible(false)};
}

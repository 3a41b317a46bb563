export type PickerMode = 'date' | 'time';

/** What either platform's picker was told to show, in milliseconds. */
export interface Picker {
  value: number;
  minimumDate?: number;
  maximumDate?: number;
  choose(timestamp: number): void;
}

/** Android's dialogs that are waiting for the student. */
export const openDialogs = new Map<PickerMode, Picker>();

const dialog = (mode: PickerMode) => ({
  open: (options: Omit<Picker, 'choose'>) =>
    new Promise(resolve => {
      const choose = (timestamp: number) => {
        openDialogs.delete(mode);
        const utcOffset = -new Date(timestamp).getTimezoneOffset();
        resolve({action: `${mode}SetAction`, timestamp, utcOffset});
      };
      openDialogs.set(mode, {...options, choose});
    }),
});

export function dateDialogs() {
  openDialogs.clear();
  return {
    RNCDatePicker: dialog('date'),
    RNCTimePicker: dialog('time'),
    RNCMaterialDatePicker: dialog('date'),
    RNCMaterialTimePicker: dialog('time'),
  };
}

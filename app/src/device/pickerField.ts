/** The shape of the app's text inputs, for pickers that are drawn as a field. */
export const pickerField = {
  minHeight: 53,
  borderRadius: 12,
  borderWidth: 1,
  paddingLeft: 12,
  paddingRight: 12,
} as const;

export const pickerText = {fontFamily: 'PlusJakartaSans-Medium', fontSize: 16} as const;

interface Named {
  name: string;
  state: string;
  shortName?: string;
  hasNamesake?: boolean;
}

/** The shortest name that can't mislead: "Ithaca", "UCLA", "Portland, ME". */
export const placeName = ({name, state, shortName = name, hasNamesake}: Named): string =>
  hasNamesake ? `${shortName}, ${state}` : shortName;

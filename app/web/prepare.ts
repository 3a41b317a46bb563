import {TextInput} from 'react-native';
import faces from 'virtual:fonts';

// The bottom sheet calls this, and react-native-web has it only under its older name.
Object.assign(TextInput.State, {currentlyFocusedInput: TextInput.State.currentlyFocusedField});

for (const {family, url, unicodeRange, rare} of faces) {
  const face = new FontFace(family, `url(${url})`, {unicodeRange});
  document.fonts.add(face);
  // Fetched while the app starts, they are there for the first text.
  if (!rare) face.load().catch(console.warn);
}

import {TextInput} from 'react-native';
import fontUrls from 'virtual:fonts';
import {config} from 'zod';

// The content security policy forbids the code that zod would otherwise compile.
config({jitless: true});

// The bottom sheet calls this, and react-native-web has it only under its older name.
Object.assign(TextInput.State, {currentlyFocusedInput: TextInput.State.currentlyFocusedField});

for (const [family, url] of Object.entries(fontUrls)) {
  document.fonts.add(new FontFace(family, `url(${url})`));
}

import {transformAsync} from '@babel/core';
import type {Plugin} from 'vite';

const ANIMATED_SOURCE =
  /(app\/src|react-native-(reanimated|worklets|gesture-handler|gifted-chat|keyboard-controller)|@gorhom\/bottom-sheet)\/.*\.[jt]sx?$/;
const USES_WORKLETS = /['"]worklet['"]|useAnimated[A-Z]|useDerivedValue/;

/** Reanimated learns what each animation depends on from its Babel plugin. */
export const worklets = (): Plugin => ({
  name: 'worklets',
  enforce: 'pre',
  transform: {
    filter: {id: ANIMATED_SOURCE, code: USES_WORKLETS},
    async handler(source, filename) {
      const result = await transformAsync(source, {
        filename,
        babelrc: false,
        configFile: false,
        parserOpts: {plugins: filename.endsWith('.ts') ? ['typescript'] : ['typescript', 'jsx']},
        plugins: [['react-native-worklets/plugin', {omitNativeOnlyData: true}]],
      });
      return {code: result?.code ?? source, map: null};
    },
  },
});

import { transformAsync } from '@babel/core';
import type { Plugin } from 'vite';

/** Babel is the slow part of the build, so it sees only files that can hold a worklet. */
const MAY_HOLD_WORKLET =
  /['"]worklet['"]|\buse(Animated[A-Z]\w+|DerivedValue|[A-Z]\w+Gesture)\(|\bGesture\.[A-Z]/;

/** Without this pass, Reanimated's animations silently do nothing. */
export const worklets = (): Plugin => ({
  name: 'worklets',
  enforce: 'pre',
  transform: {
    filter: { id: /\.(js|tsx?)$/, code: MAY_HOLD_WORKLET },
    async handler(code, filename) {
      const result = await transformAsync(code, {
        filename,
        babelrc: false,
        configFile: false,
        envName: 'production',
        parserOpts: { plugins: /\.tsx?$/.test(filename) ? ['jsx', 'typescript'] : ['jsx'] },
        plugins: [['react-native-worklets/plugin', { omitNativeOnlyData: true }]],
      });
      return { code: result?.code ?? code, map: null };
    },
  },
});

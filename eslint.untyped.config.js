import { defineConfig } from 'eslint/config';
import typescript from 'typescript-eslint';

import fullConfig from './eslint.config.js';

/** For `npm run check`: omits the rules that need type information, which are slow. */
export default defineConfig(fullConfig, typescript.configs.disableTypeChecked, {
  linterOptions: { reportUnusedDisableDirectives: 'off' },
});

/** Jest passes state from `global-setup.ts` only through `globalThis`. */
export default () => globalThis.stopLauncher();

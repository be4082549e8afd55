/**
 * Puts `modules` where the Expo libraries find their native halves, so that an adapter runs with its
 * library's own JavaScript. Call it before requiring the adapter.
 */
export function installNativeModules(modules) {
  const core = jest.requireMock('expo-modules-core');
  for (const name of ['requireNativeModule', 'requireOptionalNativeModule']) {
    const requireModule = core[name];
    core[name] = (moduleName) =>
      moduleName in modules ? modules[moduleName] : requireModule(moduleName);
  }
  Object.assign(globalThis.expo.modules, modules);
}

export function createEmittingModule(members) {
  return Object.assign(
    new globalThis.expo.NativeModule(),
    { __expo_module_name__: 'Test' },
    members,
  );
}

/** The error with which a native module rejects. */
export function createCodedError(code) {
  return Object.assign(new Error(code), { code });
}

/**
 * Registers `implementation` as the Expo native module `name`, so that a test runs the library's own JavaScript on top
 * of it. A library looks its module up on import: load the subject afterwards, with `jest.requireActual`.
 */
export function installNativeModule<Implementation extends object>(
  name: string,
  implementation: Implementation,
): Implementation {
  Object.assign(globalThis.expo.modules, { [name]: implementation });
  return implementation;
}

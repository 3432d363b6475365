import { randomBytes } from 'node:crypto';
import { NativeModules } from 'react-native';

// Unlike Node, Hermes has no crypto global.
delete globalThis.crypto;
// Without this hook the polyfill assumes a remote debugger and bypasses its native module.
globalThis.nativeCallSyncHook = () => {};

NativeModules.RNGetRandomValues = {
  getRandomBase64: (byteLength) => randomBytes(byteLength).toString('base64'),
};

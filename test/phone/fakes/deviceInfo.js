import { NativeModules } from 'react-native';

NativeModules.RNDeviceInfo = { appVersion: '1.0.0', addListener() {}, removeListeners() {} };

import { jest } from '@jest/globals';
import { NativeModules } from 'react-native';

const permissionsModule = {
  request: jest.fn(async () => 'granted'),
  openSettings: jest.fn(async () => {}),
};

NativeModules.RNPermissions = permissionsModule;

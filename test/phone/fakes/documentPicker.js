import { jest } from '@jest/globals';
import { NativeModules } from 'react-native';

export const documentPickerModule = {
  pick: jest.fn(() => Promise.reject({ code: 'OPERATION_CANCELED' })),
};

NativeModules.RNDocumentPicker = documentPickerModule;

import { NativeModules } from 'react-native';

NativeModules.RNDocumentPicker = {
  pick: () => Promise.reject({ code: 'OPERATION_CANCELED' }),
};

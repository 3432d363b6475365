import { URL } from 'react-native/Libraries/Blob/URL';

// Schemas parse URLs with this global, and React Native's implements only part of Node's.
globalThis.URL = URL;

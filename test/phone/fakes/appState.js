import { AppState } from 'react-native';

AppState.currentState = 'active';

import { AppRegistry } from 'react-native';
import { name } from './app.json';
import { createApp } from './src/App';
import { createNativeServices } from './src/native/createNativeServices';

const App = createApp(createNativeServices());

AppRegistry.registerComponent(name, () => App);

import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import type { ReactNode } from 'react';
import { createRoot } from 'react-dom/client';
import { AudioContext } from 'react-native-audio-api';
import { createApp } from '@/App';
import { DATABASE_NAME } from '@/services/records/KeyValueStorage';
import { AudioPanel } from './audio/AudioPanel';
import { createSimulatedAudioPlatform } from './audio/simulatedAudioPlatform';
import './fonts.css';
import './preview.css';

function renderInto(elementId: string, node: ReactNode): void {
  const element = document.getElementById(elementId);
  if (!element) throw new Error(`index.html has no element with id "${elementId}"`);
  createRoot(element).render(node);
}

const audioPlatform = createSimulatedAudioPlatform(() => new AudioContext());

const App = createApp({
  storage: createAsyncStorage(DATABASE_NAME),
  audioPlatform,
  createId: () => crypto.randomUUID(),
});

renderInto('root', <App />);
renderInto('panel', <AudioPanel audioPlatform={audioPlatform} />);

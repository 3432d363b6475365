import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import type { ReactNode } from 'react';
import { createRoot } from 'react-dom/client';
import { AudioContext } from 'react-native-audio-api';
import { createApp } from '@/App';
import { DATABASE_NAME } from '@/services/records/KeyValueStorage';
import { privacyUrl, termsUrl } from '../apps/mobile/config.json';
import { version } from '../apps/mobile/package.json';
import { AudioPanel } from './audio/AudioPanel';
import { createSimulatedAudioPlatform } from './audio/simulatedAudioPlatform';
import { createLibraryStandIns } from './library/createLibraryStandIns';
import { createPlanStandIns } from './plan/createPlanStandIns';
import { createBrowserSongPlayer } from './player/browserSongPlayer';
import { createRecognitionStandIns } from './recognition/createRecognitionStandIns';
import { createAccountStandIns } from './account/createAccountStandIns';
import { suppressClickThrough } from './suppressClickThrough';
import { DatePanel } from './system/DatePanel';
import { NetworkPanel } from './system/NetworkPanel';
import { PermissionsPanel } from './system/PermissionsPanel';
import { getSimulatedDate } from './system/simulatedDate';
import { fetchIfOnline } from './system/simulatedNetwork';
import { simulatedPermissions } from './system/simulatedPermissions';
import './fonts.css';
import './preview.css';

/** Defined by vite.config.ts. */
declare const __API_URL__: string;

function renderInto(elementId: string, node: ReactNode): void {
  const element = document.getElementById(elementId);
  if (!element) throw new Error(`index.html has no element with id "${elementId}"`);
  createRoot(element).render(node);
}

function openInNewTab(url: string): Promise<void> {
  window.open(url, '_blank', 'noopener');
  return Promise.resolve();
}

const audioPlatform = createSimulatedAudioPlatform(() => new AudioContext());
const plan = createPlanStandIns();
const library = createLibraryStandIns();
const recognition = createRecognitionStandIns();
const account = createAccountStandIns(__API_URL__);

const App = createApp({
  config: { version, apiUrl: __API_URL__, termsUrl, privacyUrl },
  storage: createAsyncStorage(DATABASE_NAME),
  audioPlatform,
  songPlayer: createBrowserSongPlayer(audioPlatform),
  permissions: simulatedPermissions,
  fetch: fetchIfOnline,
  resolveAudioAsset: (asset) => Promise.resolve(asset),
  openInAppBrowser: openInNewTab,
  createId: () => crypto.randomUUID(),
  getCurrentDate: getSimulatedDate,
  ...plan.services,
  ...library.services,
  ...recognition.services,
  ...account.services,
});

document.addEventListener('touchend', suppressClickThrough);

renderInto('root', <App />);
renderInto(
  'panel',
  <>
    <header>
      <h2>Simulated phone</h2>
      <p>Control what happens outside the app.</p>
    </header>
    {recognition.panel}
    {library.panel}
    <AudioPanel audioPlatform={audioPlatform} />
    {plan.panel}
    <DatePanel />
    <PermissionsPanel />
    <NetworkPanel />
    {account.panel}
  </>,
);

import type { Page } from '@playwright/test';
import { DEMO_TRACK_WITH_ALL_LINKS } from '../../dev/tunes/demoTracks.ts';
import { importSamples, scanDevice } from '../../test/library/libraryActions.ts';
import { chooseClickOption, savePreset, setBpm } from '../../test/metronome/metronomeActions.ts';
import { saveMix, startCustomTimer, turnOnSound } from '../../test/mixer/mixerActions.ts';
import { getResultCard, playNearbyTune } from '../../test/recognition/recognitionActions.ts';
import { getButton, openTab } from '../../test/support/appActions.ts';

export interface Scene {
  colorScheme: 'light' | 'dark';
  /** Takes a freshly installed app to the state to capture. */
  prepareScreen: (page: Page) => Promise<void>;
}

const BPM_BY_PRESET_NAME = { 'Warm-up': 72, Scales: 120, Étude: 144, Sprint: 168 };

async function prepareMetronome(page: Page): Promise<void> {
  await chooseClickOption(page, 'Eighth');
  await chooseClickOption(page, '1 bar');
  for (const [name, bpm] of Object.entries(BPM_BY_PRESET_NAME)) {
    await setBpm(page, bpm);
    await savePreset(page, name);
  }
  await getButton(page, /^Scales/).click();
  await getButton(page, 'Start').click();
  await page.getByText('Bar 4').waitFor();
}

async function prepareMusic(page: Page): Promise<void> {
  await openTab(page, 'Music');
  await scanDevice(page);
  await importSamples(page, 'field-notes.wav', 'night-bus.opus');
  await getButton(page, /^Copper Stairwell/).click();
  await page.waitForFunction('document.querySelector("body > audio")?.currentTime > 8');
}

async function prepareRecognize(page: Page): Promise<void> {
  await openTab(page, 'Recognize');
  await playNearbyTune(page, DEMO_TRACK_WITH_ALL_LINKS.title);
  await page.getByRole('radio', { name: 'Keep Listening' }).click();
  await getButton(page, 'Listen').click();
  await getResultCard(page).getByText(DEMO_TRACK_WITH_ALL_LINKS.title).waitFor();
}

async function prepareNoise(page: Page): Promise<void> {
  await openTab(page, 'Noise');
  await turnOnSound(page, 'Rain', 0.8);
  await turnOnSound(page, 'Fan', 0.3);
  await saveMix(page, 'Night');
  await getButton(page, 'Play mix').click();
  await startCustomTimer(page, 30);
  await getButton(page, /^Sleep timer, 29:/).waitFor();
}

export const SCENES: Scene[] = [
  { colorScheme: 'dark', prepareScreen: prepareMetronome },
  { colorScheme: 'light', prepareScreen: prepareMusic },
  { colorScheme: 'dark', prepareScreen: prepareRecognize },
  { colorScheme: 'light', prepareScreen: prepareNoise },
];

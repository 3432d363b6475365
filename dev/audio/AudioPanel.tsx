import type { AudioSystemEvent } from '@tactwell/core/audioSession';
import { useStore } from 'zustand';
import { PanelSection } from '../PanelSection';
import type { SimulatedAudioPlatform } from './simulatedAudioPlatform';

const EVENTS_BY_LABEL: Record<string, AudioSystemEvent> = {
  'Call begins': { type: 'interruptionBegan' },
  'Call ends': { type: 'interruptionEnded', shouldResume: true },
  'Call ends without resuming': { type: 'interruptionEnded', shouldResume: false },
  'Unplug headphones': { type: 'headphonesDisconnected' },
  'Lock screen: pause': { type: 'remotePause' },
  'Lock screen: play': { type: 'remotePlay' },
  'Headset button': { type: 'remoteToggle' },
  'Dismiss notification': { type: 'notificationDismissed' },
};

export function AudioPanel({ audioPlatform }: { audioPlatform: SimulatedAudioPlatform }) {
  const { notification, isScreenAwake } = useStore(audioPlatform.state);

  return (
    <PanelSection title="Calls, headphones and lock screen">
      <p>
        Notification: {notification ? `${notification.title}, ${notification.subtitle}` : 'none'}
      </p>
      <p>Screen: {isScreenAwake ? 'kept awake' : 'may sleep'}</p>
      {Object.entries(EVENTS_BY_LABEL).map(([label, event]) => (
        <button key={label} onClick={() => audioPlatform.raiseEvent(event)}>
          {label}
        </button>
      ))}
      <button onClick={audioPlatform.pressPrevious}>Lock screen: previous</button>
      <button onClick={audioPlatform.pressNext}>Lock screen: next</button>
    </PanelSection>
  );
}

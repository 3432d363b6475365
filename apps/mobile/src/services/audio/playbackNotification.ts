import {
  getNotificationClients,
  needsAudioContext,
  type AudioClientId,
  type AudioSessionState,
} from '@tactwell/core/audioSession';
import pLimit from 'p-limit';
import { shallow } from 'zustand/vanilla/shallow';
import { logFailure } from '../logging';
import type { AudioPlatform, PlaybackNotification } from './AudioPlatform';

export type NotificationText = Pick<PlaybackNotification, 'title' | 'subtitle'>;

/** Keeps the one notification that the metronome and the mixer share in step with the session. */
export function createNotificationUpdater(
  platform: AudioPlatform,
  getState: () => AudioSessionState,
) {
  const enqueue = pLimit(1);
  const textByClient = new Map<AudioClientId, NotificationText>();
  let shownNotification: PlaybackNotification | null = null;

  function buildNotification(): PlaybackNotification | null {
    const state = getState();
    const texts = getNotificationClients(state).flatMap((client) => textByClient.get(client) ?? []);
    if (texts.length === 0) return null;
    return {
      title: texts.map(({ title }) => title).join(' and '),
      subtitle: texts.map(({ subtitle }) => subtitle).join(' · '),
      isPlaying: needsAudioContext(state),
    };
  }

  function update(): void {
    enqueue(async () => {
      const notification = buildNotification();
      if (shallow(notification, shownNotification)) return;
      await (notification ? platform.showNotification(notification) : platform.hideNotification());
      shownNotification = notification;
    }).catch((error: unknown) => logFailure('update the playback notification', error));
  }

  function setText(client: AudioClientId, text: NotificationText): void {
    textByClient.set(client, text);
    update();
  }

  return { update, setText };
}

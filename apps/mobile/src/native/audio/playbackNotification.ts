import { PlaybackNotificationManager } from 'react-native-audio-api';
import type { PlaybackNotification } from '@/services/audio/AudioPlatform';

export async function showNotification(notification: PlaybackNotification): Promise<void> {
  const wasVisible = await PlaybackNotificationManager.isActive();
  await PlaybackNotificationManager.show({
    title: notification.title,
    artist: notification.subtitle,
    state: notification.isPlaying ? 'playing' : 'paused',
    // iOS publishes this as the Now Playing playback rate.
    speed: notification.isPlaying ? 1 : 0,
  });

  // Android starts with no controls and clears them on every hide.
  if (!wasVisible) {
    await PlaybackNotificationManager.enableControl('pause', true);
    await PlaybackNotificationManager.enableControl('play', true);
  }
}

export async function hideNotification(): Promise<void> {
  // On iOS, hide() rejects if the notification has never been shown.
  if (await PlaybackNotificationManager.isActive()) {
    await PlaybackNotificationManager.hide();
  }
}

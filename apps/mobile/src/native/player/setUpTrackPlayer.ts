import TrackPlayer, { AppKilledPlaybackBehavior, Capability } from 'react-native-track-player';

const PROGRESS_INTERVAL_SECONDS = 0.5;

export async function setUpTrackPlayer(): Promise<void> {
  try {
    // With automatic handling, ExoPlayer pauses for a call without telling JavaScript.
    await TrackPlayer.setupPlayer({ autoHandleInterruptions: false });
  } catch (error) {
    if ((error as { code?: string }).code !== 'player_already_initialized') throw error;
  }

  const buttons = [
    Capability.SkipToPrevious,
    Capability.Play,
    Capability.Pause,
    Capability.SkipToNext,
  ];
  await TrackPlayer.updateOptions({
    capabilities: [...buttons, Capability.SeekTo],
    compactCapabilities: buttons,
    progressUpdateEventInterval: PROGRESS_INTERVAL_SECONDS,
    android: {
      appKilledPlaybackBehavior: AppKilledPlaybackBehavior.StopPlaybackAndRemoveNotification,
    },
  });
}

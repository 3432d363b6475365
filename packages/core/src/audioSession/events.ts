/** An event that the operating system raises about the app's audio. */
export type AudioSystemEvent =
  | { type: 'interruptionBegan' }
  | { type: 'interruptionEnded'; shouldResume: boolean }
  | { type: 'headphonesDisconnected' }
  | { type: 'remotePause' }
  | { type: 'remotePlay' }
  /** A headset's one play/pause button on iOS. Android resolves it to Play or Pause itself. */
  | { type: 'remoteToggle' }
  | { type: 'notificationDismissed' };

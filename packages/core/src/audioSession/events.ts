/** An event that the operating system raises about the app's audio. */
export type AudioSystemEvent =
  | { type: 'interruptionBegan' }
  | { type: 'interruptionEnded'; shouldResume: boolean }
  | { type: 'headphonesDisconnected' }
  | { type: 'remotePause' }
  | { type: 'remotePlay' }
  | { type: 'notificationDismissed' };

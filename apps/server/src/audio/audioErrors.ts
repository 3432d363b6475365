export class UnreadableAudioError extends Error {}

export class AudioTooLongError extends Error {
  constructor(maxDurationSeconds: number) {
    super(`The audio is longer than the limit of ${maxDurationSeconds} seconds`);
  }
}

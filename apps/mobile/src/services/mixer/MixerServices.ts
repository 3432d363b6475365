/** What a bundler gives for an imported audio file: an asset id or a URL. */
export type AudioAsset = number | string;

export interface MixerServices {
  /** Returns the input from which `decodeAudioData` reads a bundled WAV file. */
  resolveAudioAsset: (asset: AudioAsset) => Promise<AudioAsset>;
}

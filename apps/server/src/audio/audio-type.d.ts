declare module 'audio-type' {
  /** Names the format from the first bytes of `bytes.buffer`. It ignores `bytes.byteOffset`. */
  export default function getAudioType(bytes: Uint8Array): string | undefined;
}

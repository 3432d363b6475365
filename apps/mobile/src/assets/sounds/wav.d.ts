declare module '*.wav' {
  const asset: import('@/services/mixer/MixerServices').AudioAsset;
  export default asset;
}

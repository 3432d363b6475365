import { CachesDirectoryPath, copyFileRes } from '@dr.pogodin/react-native-fs';
import { Image } from 'react-native';
import type { AudioAsset } from '@/services/mixer/MixerServices';

/**
 * In an Android release build an asset is a raw resource, which the audio library would convert
 * from Base64 byte by byte on the JavaScript thread. It decodes a file on a native thread instead.
 */
export async function resolveAudioAsset(asset: AudioAsset): Promise<AudioAsset> {
  const { uri } = Image.resolveAssetSource(Number(asset));
  const isResourceName = !uri.includes(':');
  if (!isResourceName) return asset;

  const fileName = `${uri}.wav`;
  const path = `${CachesDirectoryPath}/${fileName}`;
  await copyFileRes(fileName, path);
  return `file://${path}`;
}

import type { Asset } from 'expo-asset';
import { File } from 'expo-file-system';

export async function readAsset(asset: Asset): Promise<Uint8Array> {
  // In a release build this resolves or copies the embedded file and needs no network.
  const { localUri } = await asset.downloadAsync();
  if (!localUri) throw new Error(`Asset ${asset.name} has no localUri after downloadAsync.`);
  return new File(localUri).bytes();
}

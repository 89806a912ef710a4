import type { Asset } from 'expo-asset';

export async function readAsset(asset: Asset): Promise<Uint8Array> {
  const response = await fetch(asset.uri);
  if (!response.ok) throw new Error(`GET ${asset.uri} returned status ${response.status}.`);
  return new Uint8Array(await response.arrayBuffer());
}

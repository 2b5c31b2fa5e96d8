import { Asset } from 'expo-asset';
import { readAsStringAsync } from 'expo-file-system/legacy';
import manifest from '../../assets/engine/manifest.json';
import { assetModules } from '../../assets/engine/modules';
import type { EngineAssets } from '../services/web-view';

type ReadAsset = (asset: Asset, offset: number, length: number) => Promise<string>;

/** The engine's files as Metro bundled them, read with `read`. */
export function bundledEngineAssets(read: ReadAsset): EngineAssets {
  const listed: Record<string, { sizeBytes: number }> = manifest.assets;
  return {
    pageHtml: manifest.pageHtml,
    sizeOf: (name) => listed[name]?.sizeBytes,
    readBase64: async (name, offset, length) => {
      const module = assetModules[name];
      if (!module) throw new Error(`There is no asset ${name}.`);
      return read(Asset.fromModule(module()), offset, length);
    },
  };
}

export const phoneEngineAssets = bundledEngineAssets(async (asset, position, length) => {
  // In a release build this needs no network: Android copies the asset out of the app, and iOS has it as a file.
  const { localUri, uri } = await asset.downloadAsync();
  return readAsStringAsync(localUri ?? uri, { encoding: 'base64', position, length });
});

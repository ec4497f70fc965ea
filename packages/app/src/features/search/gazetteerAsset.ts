import { Asset } from 'expo-asset';
import gazetteer from '../../../generated/gazetteer.db';

/** Written by scripts/gazetteer/buildGazetteer.ts. */
export function getGazetteerAsset(): Asset {
  return Asset.fromModule(gazetteer);
}

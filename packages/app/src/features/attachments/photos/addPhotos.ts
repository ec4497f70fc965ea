import { fromBase64 } from '@exodus/bytes/base64.js';
import { createFailure, createSuccess, type Result } from '@wildland/core/result';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import {
  getPendingResultAsync,
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
  type ImagePickerAsset,
  type ImagePickerResult,
} from 'expo-image-picker';
import * as v from 'valibot';
import { defineSetting } from '../../../data/SettingsStore';
import type { Runtime } from '../../../runtime/runtime';
import { getAttachmentRepository } from '../storage/AttachmentRepository';
import { getPhotoFileName } from './photoFileName';

const MAX_SIDE_PX = 1600;
const JPEG_QUALITY = 0.7;
const MAX_SELECTION_COUNT = 10;

const photoTargetSchema = v.object({ incidentId: v.nullable(v.string()), featureId: v.string() });

type PhotoTarget = v.InferOutput<typeof photoTargetSchema>;

/** Set while the camera is open, because Android can end the app's process during that time. */
const cameraTargetSetting = defineSetting('cameraTarget', v.nullable(photoTargetSchema), null);

/** Encoding again also removes the EXIF data. */
async function downscalePhoto({ uri, width, height }: ImagePickerAsset): Promise<Uint8Array> {
  const context = ImageManipulator.manipulate(uri);
  if (Math.max(width, height) > MAX_SIDE_PX) {
    context.resize(width >= height ? { width: MAX_SIDE_PX } : { height: MAX_SIDE_PX });
  }
  const image = await context.renderAsync();
  const { base64 } = await image.saveAsync({
    format: SaveFormat.JPEG,
    compress: JPEG_QUALITY,
    base64: true,
  });
  image.release();
  context.release();
  if (!base64) throw new Error('saveAsync returned no base64 data');
  return fromBase64(base64);
}

async function savePhoto(
  runtime: Runtime,
  target: PhotoTarget,
  asset: ImagePickerAsset,
): Promise<void> {
  const bytes = await downscalePhoto(asset);
  const createdAt = runtime.clock.getTimeMs();
  const fileName = getPhotoFileName(createdAt);
  await getAttachmentRepository(runtime).addAttachment({ ...target, fileName, createdAt }, bytes);
}

/** One at a time, to bound memory. Rejects with the first failure after saving all the others. */
async function savePhotos(
  runtime: Runtime,
  target: PhotoTarget,
  { assets }: ImagePickerResult,
): Promise<void> {
  const errors: unknown[] = [];
  for (const asset of assets ?? []) {
    await savePhoto(runtime, target, asset).catch((error: unknown) => errors.push(error));
  }
  if (errors.length > 0) throw errors[0];
}

export async function choosePhotos(runtime: Runtime, target: PhotoTarget): Promise<void> {
  const options = { allowsMultipleSelection: true, selectionLimit: MAX_SELECTION_COUNT };
  await savePhotos(runtime, target, await launchImageLibraryAsync(options));
}

export async function takePhoto(
  runtime: Runtime,
  target: PhotoTarget,
): Promise<Result<null, 'permission_denied'>> {
  const { granted } = await requestCameraPermissionsAsync();
  if (!granted) return createFailure('permission_denied');

  await runtime.settings.setValue(cameraTargetSetting, target);
  await savePhotos(runtime, target, await launchCameraAsync());
  await runtime.settings.setValue(cameraTargetSetting, null);
  return createSuccess(null);
}

/** Saves a photo that was taken after Android ended the app's process. */
export async function recoverCameraPhoto(runtime: Runtime): Promise<void> {
  const target = runtime.settings.getValue(cameraTargetSetting);
  if (!target) return;
  const result = await getPendingResultAsync();
  if (result && 'assets' in result) await savePhotos(runtime, target, result);
  await runtime.settings.setValue(cameraTargetSetting, null);
}

import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import * as ImagePicker from 'expo-image-picker';

import type { LocalPhoto, PhotoSource, PickPhotoResult } from './types';

const MAX_EDGE_PIXELS = 1600;
const JPEG_QUALITY = 0.8;

async function convertToJpeg(uri: string): Promise<LocalPhoto> {
  // The rendered size is upright, whereas the picker may report the size before EXIF rotation.
  const context = ImageManipulator.manipulate(uri);
  const original = await context.renderAsync();
  if (Math.max(original.width, original.height) > MAX_EDGE_PIXELS) {
    const isLandscape = original.width >= original.height;
    context.resize(isLandscape ? { width: MAX_EDGE_PIXELS } : { height: MAX_EDGE_PIXELS });
  }
  const image = await context.renderAsync();
  const photo = await image.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });
  return { uri: photo.uri, width: photo.width, height: photo.height };
}

/** The system's library picker needs no permission; the camera does. */
export async function pickPhoto(source: PhotoSource): Promise<PickPhotoResult> {
  if (source === 'camera' && !(await ImagePicker.requestCameraPermissionsAsync()).granted) {
    return { status: 'denied' };
  }
  const launchPicker =
    source === 'camera' ? ImagePicker.launchCameraAsync : ImagePicker.launchImageLibraryAsync;
  const asset = (await launchPicker({ mediaTypes: 'images' })).assets?.[0];
  if (!asset) return { status: 'cancelled' };
  return { status: 'picked', photo: await convertToJpeg(asset.uri) };
}

import { MAX_AVATAR_BYTES } from '@baton/core/limits';
import { ImageManipulator, SaveFormat, type ImageRef } from 'expo-image-manipulator';
import { launchImageLibraryAsync } from 'expo-image-picker';

const AVATAR_SIZE_PX = 240;
const JPEG_QUALITIES = [0.8, 0.6, 0.4, 0.2, 0.1];
const MAX_BASE64_LENGTH = Math.floor(MAX_AVATAR_BYTES / 3) * 4;

async function renderSquareImage(uri: string): Promise<ImageRef> {
  const context = ImageManipulator.manipulate(uri);
  const { width, height } = await context.renderAsync();
  const sideLength = Math.min(width, height);
  return context
    .crop({
      originX: Math.floor((width - sideLength) / 2),
      originY: Math.floor((height - sideLength) / 2),
      width: sideLength,
      height: sideLength,
    })
    .resize({ width: AVATAR_SIZE_PX, height: AVATAR_SIZE_PX })
    .renderAsync();
}

async function encodeAvatar(image: ImageRef): Promise<string> {
  for (const compress of JPEG_QUALITIES) {
    const { base64 } = await image.saveAsync({ format: SaveFormat.JPEG, compress, base64: true });
    if (base64 && base64.length <= MAX_BASE64_LENGTH) return `data:image/jpeg;base64,${base64}`;
  }
  throw new Error(`The image exceeds ${MAX_AVATAR_BYTES} bytes at every JPEG quality.`);
}

/** Resolves to a square JPEG data URL within `MAX_AVATAR_BYTES`, or to null if the user cancels. */
export async function pickAvatar(): Promise<string | null> {
  const { assets } = await launchImageLibraryAsync({
    mediaTypes: 'images',
    allowsEditing: true,
    aspect: [1, 1],
  });
  const uri = assets?.[0]?.uri;
  return uri ? encodeAvatar(await renderSquareImage(uri)) : null;
}

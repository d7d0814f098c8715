import {
  getPendingResultAsync,
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
  type ImagePickerResult,
} from 'expo-image-picker';
import { AppError } from '../../src/domain/errors';
import type { Camera } from '../../src/photos/camera';

const urisOf = ({ assets }: ImagePickerResult) => assets?.map(({ uri }) => uri) ?? [];

export const picker: Pick<Camera, 'pick' | 'pending'> = {
  async pick(source) {
    // The system's own picker needs no permission.
    if (source === 'library') return urisOf(await launchImageLibraryAsync({ allowsMultipleSelection: true }));
    if (!(await requestCameraPermissionsAsync()).granted) throw new AppError('cameraDenied');
    return urisOf(await launchCameraAsync());
  },
  async pending() {
    const result = await getPendingResultAsync();
    return result && 'assets' in result ? urisOf(result) : [];
  },
};

export function unreadable(cause: unknown): never {
  throw new AppError('photoUnreadable', { cause });
}

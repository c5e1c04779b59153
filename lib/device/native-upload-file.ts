import type { UploadFile } from '@/lib/device/upload-file';

export async function createNativeJpegUpload(uri: string): Promise<UploadFile> {
  return { uri, name: 'photo.jpg', type: 'image/jpeg' };
}

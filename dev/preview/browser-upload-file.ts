import type { UploadFile } from '@/lib/device/upload-file';

export async function createBrowserJpegUpload(uri: string): Promise<UploadFile> {
  const response = await fetch(uri);
  return response.blob();
}

import { toFormData } from 'axios';
import NativeFormData from 'react-native/Libraries/Network/FormData';

import { createNativeJpegUpload } from '@/lib/device/native-upload-file';

it('becomes one file part of React Native’s FormData', async () => {
  const formData = new NativeFormData();

  toFormData({ file: await createNativeJpegUpload('file:///cache/a.jpg') }, formData);

  expect(formData.getParts()).toMatchObject([
    {
      uri: 'file:///cache/a.jpg',
      headers: {
        'content-disposition': 'form-data; name="file"; filename="photo.jpg"',
        'content-type': 'image/jpeg',
      },
    },
  ]);
});

/** A file in a multipart request. React Native streams it from `uri`. */
export type UploadFile = Blob | { uri: string; name: string; type: string };

/** Converts the URI of a local JPEG file to a value that FormData can send. */
export type CreateJpegUpload = (uri: string) => Promise<UploadFile>;

import { fileURLToPath } from 'node:url';

export function getContentPath(fileName: string): string {
  return fileURLToPath(new URL(`../../server/content/guides/${fileName}`, import.meta.url));
}

import { useDeviceServices } from '@/lib/device/device-services';

/** Returns the absolute URL of a `path` that the API returned, such as an `avatarUrl`. */
export function useMediaUrl(path: string | null): string | null {
  const { apiUrl } = useDeviceServices();
  return path === null ? null : `${apiUrl}${path}`;
}

import { parseApiUrl } from '@/lib/device/api-url';

it('removes outer spaces and a trailing slash', () => {
  expect(parseApiUrl(' https://api.example.com/ ')).toBe('https://api.example.com');
});

it.each([undefined, '', 'api.example.com'])('names the setting when it is %p', (value) => {
  expect(() => parseApiUrl(value)).toThrow('EXPO_PUBLIC_API_URL must be an http(s) URL');
});

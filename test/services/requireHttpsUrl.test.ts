import { requireHttpsUrl } from '@/services/requireHttpsUrl';

describe('requireHttpsUrl', () => {
  it('returns an https address', () => {
    expect(requireHttpsUrl('API_URL', 'https://api.example.com')).toBe('https://api.example.com');
  });

  it.each(['http://api.example.com', undefined])('rejects %s and names the variable', (url) => {
    expect(() => requireHttpsUrl('API_URL', url)).toThrow('API_URL must be an https address');
  });
});

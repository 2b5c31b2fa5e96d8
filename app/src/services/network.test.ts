import { secureRelayUrl } from './network';

test('a release build takes an https relay', () => {
  expect(secureRelayUrl('https://relay.example.com/')).toBe('https://relay.example.com');
});

test.each(['http://relay.example.com', 'relay.example.com', '', undefined])(
  'a release build refuses %p',
  (url) => {
    expect(secureRelayUrl(url)).toBeUndefined();
  },
);

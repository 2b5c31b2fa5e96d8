import { linkAddress } from './link-address';

test.each([
  [' example.com ', 'https://example.com'],
  ['www.müller.example/preise?jahr=2027', 'https://www.müller.example/preise?jahr=2027'],
  ['HTTP://example.com/a|b', 'HTTP://example.com/a%7Cb'],
  ['info@example.com', 'mailto:info@example.com'],
  ['tel:+4930123456', 'tel:+4930123456'],
])('%j links to %s', (typed, address) => {
  expect(linkAddress(typed)).toBe(address);
});

test.each(['', 'our prices', 'https://', 'javascript:window.close()', 'file:///offer.docx'])(
  '%j is no link',
  (typed) => {
    expect(linkAddress(typed)).toBeUndefined();
  },
);

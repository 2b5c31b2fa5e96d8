import { TOKEN_PLACEHOLDER } from '@folio/contract/engine/protocol';

/** No directive names a network source. That is what keeps documents on the phone. */
const CONTENT_SECURITY_POLICY = [
  "default-src 'none'",
  `script-src 'nonce-${TOKEN_PLACEHOLDER}' blob: 'wasm-unsafe-eval'`,
  'worker-src blob:',
  'connect-src blob: data:',
  'img-src blob: data:',
  'font-src blob: data:',
  "style-src blob: 'unsafe-inline'",
  "base-uri 'none'",
  "form-action 'none'",
].join('; ');

export function pageHtml(script: string): string {
  return `<!doctype html>
<html>
<head>
<meta charset="utf-8">
<meta http-equiv="Content-Security-Policy" content="${CONTENT_SECURITY_POLICY}">
<meta name="viewport" content="width=device-width, initial-scale=1, maximum-scale=1, user-scalable=no">
<meta name="format-detection" content="telephone=no, date=no, address=no, email=no">
</head>
<body><script nonce="${TOKEN_PLACEHOLDER}">${script}</script></body>
</html>`;
}

const WITH_SCHEME = /^(https?:\/\/[^\s/]|mailto:|tel:)\S+$/i;
const MAIL = /^[^\s@/:]+@[^\s@/:]+\.[^\s@/:]+$/;
const WEB = /^[^\s@/:.]+(\.[^\s@/:.]+)+(:\d+)?(\/\S*)?$/;

/** The link that typed text stands for, or nothing if it is no web, mail or phone address. */
export function linkAddress(typed: string): string | undefined {
  // Word calls a file damaged if a link's address holds one of these.
  const text = typed.trim().replace(/["<>\\^`{|}]/g, encodeURIComponent);
  if (WITH_SCHEME.test(text)) return text;
  if (MAIL.test(text)) return `mailto:${text}`;
  return WEB.test(text) ? `https://${text}` : undefined;
}

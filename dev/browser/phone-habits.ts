/** What a phone's own controls do by themselves, and their browser versions don't. */
const RULES = `
  /* A header's title gives way to its buttons. */
  div[style*='max-width']:has(> h1:only-child) { flex-shrink: 1; }
  div[style*='max-width']:has(> h1:only-child) + div { flex: 1 0 auto; }

  /* A field of several lines grows with its text. */
  textarea { field-sizing: content; }
`;

export function adoptPhoneHabits(): void {
  document.head.append(Object.assign(document.createElement('style'), { textContent: RULES }));
}

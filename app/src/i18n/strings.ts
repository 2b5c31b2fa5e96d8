type SameKeys<English> = {
  [Key in keyof English]: English[Key] extends string ? string : SameKeys<English[Key]>;
};

/** A namespace's text in both languages. The types see to it that German lacks nothing. */
export function strings<English>(both: { en: English; de: NoInfer<SameKeys<English>> }): typeof both {
  return both;
}

/** Japanese has no singular, so it leaves out the `_one` forms. */
type InJapanese<English> = {
  [Key in keyof English as Key extends `${string}_one` ? never : Key]: English[Key] extends string
    ? string
    : InJapanese<English[Key]>;
};

/** Holds both languages to the same keys: a missing or stray one is a type error. */
export const bilingual = <const English>(en: English, ja: NoInfer<InJapanese<English>>) => ({
  en,
  ja,
});

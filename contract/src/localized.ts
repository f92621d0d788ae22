export const LANGUAGES = ['en', 'ko'] as const;
export type Language = (typeof LANGUAGES)[number];

/** Text for people, in every language the product speaks. */
export type Localized = Record<Language, string>;

export function isLocalized(value: unknown): value is Localized {
  return typeof value === 'object' && value !== null && LANGUAGES.every((key) => key in value);
}

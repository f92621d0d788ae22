/** A phone's screen reader picks its voice from the text itself, so there is nothing to declare. */
export function useDeclaredLanguage(): void {}

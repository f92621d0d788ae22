/** A finger scrolls a sideways list by itself. */
export function useMouseScrolling(): void {}

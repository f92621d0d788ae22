/** Links on a phone start right after the scheme: `bogosa://videos/…`. */
export const basePath: string | undefined = undefined;

/** A phone enlarges text by itself. */
export const TEXT_ZOOM: number = 1;

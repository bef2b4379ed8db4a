export const GENRES = ['Adventure', 'RPG', 'Tycoon', 'Simulator', 'Other'] as const;

export type Genre = (typeof GENRES)[number];

import type { Genre } from '@/lib/genres';

export interface GameGenres {
  genre: Genre;
  robloxGenre?: string | null;
}

/** Returns the app's genre, or for "Other" Roblox's own label, which says more. */
export function getGenreLabel({ genre, robloxGenre }: GameGenres): string {
  return genre === 'Other' ? (robloxGenre ?? genre) : genre;
}

/** Shortens "Roleplay & Avatar Sim" to "Roleplay", which fits a chip in a row. */
export function shortenGenreLabel(label: string): string {
  return label.replace(/ & .*/, '');
}

import type { Job } from './documents';

type Site = Pick<Job, 'siteAddress' | 'siteCity'>;

/** Matches whole words, so that "Hamburger Strasse" does not count as Hamburg. */
function includesCity(text: string, city: string): boolean {
  const words = text.split(/[\s-]+/);
  return city.split(/[\s-]+/).every((cityWord) => words.includes(cityWord));
}

/** Dispatch tools write `siteAddress` with or without the city; the city appears once either way. */
export function splitAddress({ siteAddress, siteCity }: Site): {
  street: string;
  locality: string;
} {
  const parts = siteAddress.split(',').map((part) => part.trim());
  const cityIndex = parts.findLastIndex((part) => includesCity(part, siteCity));
  if (cityIndex <= 0) return { street: siteAddress, locality: siteCity };
  return {
    street: parts.slice(0, cityIndex).join(', '),
    locality: parts.slice(cityIndex).join(', '),
  };
}

export function getFullAddress(site: Site): string {
  const { street, locality } = splitAddress(site);
  return [street, locality].filter(Boolean).join(', ');
}

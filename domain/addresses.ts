import type { Job } from './documents';

type Site = Pick<Job, 'siteAddress' | 'siteCity'>;

/** Dispatch tools write `siteAddress` with or without the city; the city appears once either way. */
export function splitAddress({ siteAddress, siteCity }: Site): {
  street: string;
  locality: string;
} {
  const separatorIndex = siteAddress.lastIndexOf(',');
  const lastPart = siteAddress.slice(separatorIndex + 1).trim();
  if (separatorIndex < 0 || !lastPart.includes(siteCity)) {
    return { street: siteAddress, locality: siteCity };
  }
  return { street: siteAddress.slice(0, separatorIndex), locality: lastPart };
}

export function getFullAddress(site: Site): string {
  const { street, locality } = splitAddress(site);
  return `${street}, ${locality}`;
}

import type { JobContent } from '@/domain/documents';

/** What a customer's jobs have in common. */
export type DemoSite = Omit<JobContent, 'title' | 'start' | 'end' | 'requiredCount'>;

export const HOTEL: DemoSite = {
  customerName: 'Hotel Meridian',
  siteAddress: 'Am Sandtorkai 40, 20457 Hamburg',
  siteCity: 'Hamburg',
  lat: 53.5431,
  lng: 9.9925,
  contactRole: 'Banquet manager',
  contactPhone: '+49 40 66969 210',
  description:
    'Serve drinks and food in the ballroom, then clear and reset the tables. The briefing starts on time.',
  notes: 'Black trousers, white shirt, closed black shoes. Use the staff entrance on the quay.',
};

export const CONGRESS_CENTRE: DemoSite = {
  customerName: 'Elbe Congress Centre',
  siteAddress: 'Große Elbstraße 120, 22767 Hamburg',
  siteCity: 'Hamburg',
  lat: 53.5445,
  lng: 9.9428,
  contactRole: 'Catering supervisor',
  contactPhone: '+49 40 66969 220',
  description:
    'Set up the buffets, serve about 400 delegates and keep the coffee stations stocked.',
  notes: 'Meet at loading dock B. Aprons are provided.',
};

export const EXPO: DemoSite = {
  customerName: 'Expo Nord',
  siteAddress: 'Hollerallee 90, 28215 Bremen',
  siteCity: 'Bremen',
  lat: 53.0878,
  lng: 8.8155,
  contactRole: 'Hall manager',
  description: 'Welcome visitors, check tickets and run the cloakroom in the main foyer.',
  notes: 'Bring photo ID to collect your badge at gate 2.',
};

export const OPEN_AIR_STAGE: DemoSite = {
  customerName: 'Open Air Productions',
  siteAddress: 'Willy-Brandt-Allee 20, 23554 Lübeck',
  siteCity: 'Lübeck',
  lat: 53.8715,
  lng: 10.6806,
  contactRole: 'Stage manager',
  contactPhone: '+49 40 66969 230',
  description: 'Load and unload the trucks, and handle staging and barriers with the rigging crew.',
  notes: 'Safety boots and gloves are required.',
};

export const ART_HALL: DemoSite = {
  customerName: 'City Art Hall',
  siteAddress: 'Deichtorstraße 8, 20095 Hamburg',
  siteCity: 'Hamburg',
  lat: 53.5467,
  lng: 10.0066,
  contactRole: 'Event coordinator',
  description: 'Run the bar in the atrium and collect glasses. No drinks go into the galleries.',
  notes: 'All black clothing.',
};

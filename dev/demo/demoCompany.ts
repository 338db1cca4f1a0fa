import type { Company } from '@/domain/documents';

export const DEMO_COMPANY_CODE = 'HARBOUR';

const LOGO_SVG = `<svg xmlns="http://www.w3.org/2000/svg" width="192" height="192" viewBox="0 0 96 96">
<rect width="96" height="96" rx="24" fill="#0F766E"/>
<path d="M 50 17 C 62 27 69 41 70 55 L 50 55 Z" fill="#FFFFFF"/>
<path d="M 45 27 L 45 55 L 26 55 Z" fill="#99F6E4"/>
<path d="M 21 60 L 75 60 C 72 67 67 71 61 71 L 35 71 C 29 71 24 67 21 60 Z" fill="#FFFFFF"/>
<path d="M 27 79 Q 34 75 41 79 Q 48 83 55 79 Q 62 75 69 79" fill="none" stroke="#5EEAD4" stroke-width="3" stroke-linecap="round"/>
</svg>`;

export const DEMO_COMPANY: Omit<Company, 'id' | 'code'> = {
  name: 'Harbour Event Staff',
  timeZone: 'Europe/Berlin',
  // The demo's phone numbers are in a Hamburg range that is reserved for fiction.
  dispatchPhone: '+49 40 66969 100',
  logoUrl: `data:image/svg+xml;base64,${Buffer.from(LOGO_SVG).toString('base64')}`,
};

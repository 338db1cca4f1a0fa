import type { JobContent } from '@/domain/documents';
import type { WorkedTimes } from '@/domain/primitives';
import { buildStrokesSvg } from '@/domain/strokesSvg';

/** 12 May 2027, 08:00 to 16:30 in Berlin. */
export const JOB_CONTENT: JobContent = {
  title: 'Gala dinner service',
  customerName: 'Hotel Meridian',
  start: '2027-05-12T06:00:00.000Z',
  end: '2027-05-12T14:30:00.000Z',
  siteAddress: 'Am Sandtorkai 40, 20457 Hamburg',
  siteCity: 'Hamburg',
  lat: 53.5431,
  lng: 9.9925,
  requiredCount: 5,
  description: 'Serve a three-course dinner.',
};

/** The planned span of `JOB_CONTENT` with a 30-minute break: 480 net minutes. */
export const WORKED_TIMES: WorkedTimes = {
  start: JOB_CONTENT.start,
  end: JOB_CONTENT.end,
  breaks: [{ start: '2027-05-12T10:00:00.000Z', end: '2027-05-12T10:30:00.000Z' }],
};

export const STROKES_SVG = buildStrokesSvg({
  paths: ['M10 10 L90 40'],
  width: 100,
  height: 50,
  strokeColor: '#000000',
  strokeWidth: 2,
});

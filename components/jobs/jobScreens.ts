import type { Booking } from '@/domain/bookings';

export type OpenJobScreen = (
  screen: 'JobDetail' | 'Route' | 'Status' | 'TimeEntry' | 'Crew' | 'CrewTimes' | 'Signature',
  booking: Booking,
) => void;

import { type NavigatorScreenParams, useNavigation } from '@react-navigation/native';
import type {
  NativeStackNavigationProp,
  NativeStackScreenProps,
} from '@react-navigation/native-stack';
import { useCallback } from 'react';
import type { OpenJobScreen } from '@/components/jobs/jobScreens';
import { getBookingMonth } from '@/domain/monthSummaries';
import type { AbsenceRequest } from '@/hooks/useAbsences';
import type { JobReference } from '@/hooks/useBookings';

export type TabRoutes = {
  Invitations: undefined;
  Upcoming: undefined;
  Past: undefined;
  Absences: undefined;
  Profile: undefined;
};

export type StackRoutes = {
  Tabs: NavigatorScreenParams<TabRoutes> | undefined;
  JobDetail: JobReference;
  Route: JobReference;
  Status: JobReference;
  /** `assignmentId` selects a crew member, and defaults to the worker's own assignment. */
  TimeEntry: JobReference & { assignmentId?: string };
  Crew: JobReference;
  CrewTimes: JobReference;
  Signature: JobReference;
  AbsenceForm: { initialValues: AbsenceRequest } | undefined;
  Outbox: undefined;
};

export type StackScreenProps<Name extends keyof StackRoutes> = NativeStackScreenProps<
  StackRoutes,
  Name
>;

export function useStackNavigation(): NativeStackNavigationProp<StackRoutes> {
  return useNavigation<NativeStackNavigationProp<StackRoutes>>();
}

export function useOpenJobScreen(): OpenJobScreen {
  const navigation = useStackNavigation();
  return useCallback(
    (screen, booking) =>
      navigation.navigate(screen, { jobId: booking.job.id, month: getBookingMonth(booking) }),
    [navigation],
  );
}

/** Unlike `goBack`, a second call from a double tap does not close the previous screen too. */
export function useCloseScreen(): () => void {
  const navigation = useStackNavigation();
  return () => {
    if (navigation.isFocused()) navigation.goBack();
  };
}

import { useEffect } from 'react';
import { useStackNavigation } from './routes';
import { useServices } from '@/contexts/ServicesContext';

/** Opens the subject of a tapped push or reminder, or returns to it if it is already open. */
export function useOpenFromNotification(): void {
  const navigation = useStackNavigation();
  const { pushGateway } = useServices();

  useEffect(
    () =>
      pushGateway.onOpen(({ kind, jobId, month }) => {
        const isAboutHours = kind === 'correction' || kind === 'hoursReminder';
        if (jobId)
          navigation.navigate(
            isAboutHours ? 'TimeEntry' : 'JobDetail',
            { jobId, month },
            { pop: true },
          );
        if (kind === 'absenceDecision') navigation.popTo('Tabs', { screen: 'Absences' });
        if (kind === 'outboxReminder') navigation.navigate('Outbox');
      }),
    [pushGateway, navigation],
  );
}

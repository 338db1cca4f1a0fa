import { useEffect } from 'react';
import { useStackNavigation } from './routes';
import { useServices } from '@/contexts/ServicesContext';

/** Opens the subject of a tapped push or reminder, on top of any form in progress. */
export function useOpenFromNotification(): void {
  const navigation = useStackNavigation();
  const { pushGateway } = useServices();

  useEffect(
    () =>
      pushGateway.onOpen(({ kind, jobId }) => {
        const isAboutHours = kind === 'correction' || kind === 'hoursReminder';
        if (jobId) navigation.push(isAboutHours ? 'TimeEntry' : 'JobDetail', { jobId });
        if (kind === 'absenceDecision') navigation.popTo('Tabs', { screen: 'Absences' });
        if (kind === 'outboxReminder') navigation.navigate('Outbox');
      }),
    [pushGateway, navigation],
  );
}

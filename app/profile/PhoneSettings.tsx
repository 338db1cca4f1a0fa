import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStackNavigation } from '@/app/navigation/routes';
import { Badge } from '@/components/common/Badge';
import { Banner } from '@/components/common/Banner';
import {
  AlarmClockIcon,
  BellIcon,
  BellOffIcon,
  CalendarOffIcon,
  CalendarSyncIcon,
  CheckIcon,
  CloudCheckIcon,
  CloudUploadIcon,
} from '@/components/common/icons';
import { Row } from '@/components/common/Row';
import { RowGroup } from '@/components/common/RowGroup';
import { SwitchRow } from '@/components/common/SwitchRow';
import { useCalendarSetting } from '@/hooks/useCalendar';
import { useLinks } from '@/hooks/useLinks';
import { useOutboxState } from '@/hooks/useOutbox';
import { usePreference } from '@/hooks/usePreference';
import { usePushPermission } from '@/hooks/usePushPermission';
import { joinDetails } from '@/locales/formatter';

function OutboxRow(): ReactElement {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const { queuedItems, refusedItems, unreadableCount } = useOutboxState();
  const summary = joinDetails([
    queuedItems.length > 0 && t('sync.queuedCount', { count: queuedItems.length }),
    refusedItems.length > 0 && t('sync.refusedCount', { count: refusedItems.length }),
    unreadableCount > 0 && t('outbox.unreadableCount', { count: unreadableCount }),
  ]);
  return (
    <Row
      icon={summary ? CloudUploadIcon : CloudCheckIcon}
      title={t('outbox.title')}
      subtitle={summary || t('outbox.emptyTitle')}
      onPress={() => navigation.navigate('Outbox')}
    />
  );
}

export function PhoneSettings(): ReactElement {
  const { t } = useTranslation();
  const { openSettings } = useLinks();
  const areNotificationsOn = usePushPermission() === 'granted';
  const reminders = usePreference('reminders');
  const calendar = useCalendarSetting();

  return (
    <>
      <RowGroup>
        <Row
          icon={BellIcon}
          title={t('profile.notifications')}
          subtitle={
            areNotificationsOn ? t('profile.notificationsHint') : t('profile.notificationsOffHint')
          }
          trailing={
            areNotificationsOn ? (
              <Badge icon={CheckIcon} tone="green" label={t('profile.on')} />
            ) : (
              <Badge icon={BellOffIcon} tone="amber" label={t('profile.off')} />
            )
          }
          onPress={openSettings}
        />
        <SwitchRow
          icon={AlarmClockIcon}
          title={t('profile.reminders')}
          subtitle={
            areNotificationsOn
              ? t('profile.remindersHint')
              : t('profile.remindersNeedNotifications')
          }
          value={reminders.isEnabled}
          onValueChange={reminders.setEnabled}
        />
        <SwitchRow
          icon={CalendarSyncIcon}
          title={t('calendar.sync')}
          subtitle={t('calendar.syncHint')}
          value={calendar.isEnabled}
          onValueChange={calendar.setEnabled}
        />
        <OutboxRow />
      </RowGroup>
      {calendar.problem === 'denied' && (
        <Banner
          tone="amber"
          icon={CalendarOffIcon}
          message={t('calendar.results.denied')}
          actionLabel={t('common.openSettings')}
          onPress={openSettings}
        />
      )}
      {calendar.problem && calendar.problem !== 'denied' && (
        <Banner
          tone="amber"
          icon={CalendarOffIcon}
          message={t(`calendar.results.${calendar.problem}`)}
        />
      )}
    </>
  );
}

import {
  type BottomTabNavigationOptions,
  createBottomTabNavigator,
} from '@react-navigation/bottom-tabs';
import type { LucideIcon } from 'lucide-react-native';
import { memo, type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { TabRoutes } from './routes';
import { useOpenFromNotification } from './useOpenFromNotification';
import { AbsencesScreen } from '@/app/absences/AbsencesScreen';
import { InvitationsScreen } from '@/app/jobs/InvitationsScreen';
import { PastScreen } from '@/app/jobs/PastScreen';
import { UpcomingScreen } from '@/app/jobs/UpcomingScreen';
import { ProfileScreen } from '@/app/profile/ProfileScreen';
import {
  CalendarDaysIcon,
  CircleUserRoundIcon,
  HistoryIcon,
  InboxIcon,
  TreePalmIcon,
} from '@/components/common/icons';
import { isOpenInvitation } from '@/domain/bookings';
import { findCurrentBooking } from '@/domain/jobTabs';
import { useLiveBookings } from '@/hooks/useBookings';
import { useNow } from '@/hooks/useNow';
import { iconSizes, spacing } from '@/theme/metrics';
import { typography } from '@/theme/typography';
import { useTheme } from '@/theme/useTheme';

const TAB_BAR_HEIGHT = 62;

const Tab = createBottomTabNavigator<TabRoutes>();

function getTabOptions(title: string, Icon: LucideIcon): BottomTabNavigationOptions {
  return {
    title,
    tabBarAccessibilityLabel: title,
    tabBarIcon: ({ color }) => <Icon size={iconSizes.lg} color={color} />,
  };
}

interface TabNavigatorProps {
  initialTab: keyof TabRoutes;
  invitationCount: number;
}

const TabNavigator = memo(function TabNavigator({
  initialTab,
  invitationCount,
}: TabNavigatorProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const badgeOptions = invitationCount > 0 && {
    tabBarBadge: invitationCount,
    tabBarAccessibilityLabel: t('tabs.openInvitations', { invitationCount }),
  };

  return (
    <Tab.Navigator
      initialRouteName={initialTab}
      backBehavior="initialRoute"
      screenOptions={{
        headerShown: false,
        sceneStyle: { paddingTop: insets.top },
        tabBarInactiveTintColor: colors.secondary,
        tabBarStyle: { height: TAB_BAR_HEIGHT + insets.bottom, paddingTop: spacing.xxs },
        // Five labels share the width, so they use the items' padding and keep their size.
        tabBarLabelStyle: {
          ...typography.caption,
          fontWeight: '500',
          marginHorizontal: -spacing.xs,
          maxWidth: 120,
        },
        tabBarBadgeStyle: {
          fontSize: typography.badge.fontSize,
          fontWeight: '700',
          end: -spacing.sm,
        },
        tabBarAllowFontScaling: false,
        tabBarLabelPosition: 'below-icon',
      }}
    >
      <Tab.Screen
        name="Invitations"
        component={InvitationsScreen}
        options={{ ...getTabOptions(t('tabs.invitations'), InboxIcon), ...badgeOptions }}
      />
      <Tab.Screen
        name="Upcoming"
        component={UpcomingScreen}
        options={getTabOptions(t('tabs.upcoming'), CalendarDaysIcon)}
      />
      <Tab.Screen
        name="Past"
        component={PastScreen}
        options={getTabOptions(t('tabs.past'), HistoryIcon)}
      />
      <Tab.Screen
        name="Absences"
        component={AbsencesScreen}
        options={getTabOptions(t('tabs.absences'), TreePalmIcon)}
      />
      <Tab.Screen
        name="Profile"
        component={ProfileScreen}
        options={getTabOptions(t('tabs.profile'), CircleUserRoundIcon)}
      />
    </Tab.Navigator>
  );
});

export function MainTabs(): ReactElement {
  useOpenFromNotification();
  const now = useNow();
  const { bookings } = useLiveBookings();
  const [initialTab] = useState<keyof TabRoutes>(() =>
    findCurrentBooking(bookings, now) ? 'Upcoming' : 'Invitations',
  );
  const unansweredInvitations = bookings.filter(
    (booking) => isOpenInvitation(booking, now) && !booking.queuedAnswer,
  );

  return <TabNavigator initialTab={initialTab} invitationCount={unansweredInvitations.length} />;
}

import {
  DefaultTheme,
  NavigationContainer,
  type Theme as NavigationTheme,
} from '@react-navigation/native';
import {
  createNativeStackNavigator,
  type NativeStackNavigationOptions,
} from '@react-navigation/native-stack';
import { type ReactElement, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { MainTabs } from './MainTabs';
import { type StackRoutes, useCloseScreen } from './routes';
import { AbsenceFormScreen } from '@/app/absences/AbsenceFormScreen';
import { CrewScreen } from '@/app/crew/CrewScreen';
import { CrewTimesScreen } from '@/app/crew/CrewTimesScreen';
import { SignatureScreen } from '@/app/crew/SignatureScreen';
import { JobDetailScreen } from '@/app/jobs/JobDetailScreen';
import { RouteScreen } from '@/app/jobs/RouteScreen';
import { StatusScreen } from '@/app/jobs/StatusScreen';
import { OutboxScreen } from '@/app/profile/OutboxScreen';
import { TimeEntryScreen } from '@/app/time/TimeEntryScreen';
import { IconButton } from '@/components/common/IconButton';
import { XIcon } from '@/components/common/icons';
import type { Theme } from '@/theme/colors';
import { useTheme } from '@/theme/useTheme';

const Stack = createNativeStackNavigator<StackRoutes>();

function buildNavigationTheme({ isDark, colors }: Theme): NavigationTheme {
  const headerFont = { fontFamily: 'System', fontWeight: '600' } as const;
  return {
    dark: isDark,
    colors: {
      primary: colors.link,
      background: colors.page,
      card: colors.card,
      text: colors.text,
      border: colors.border,
      notification: colors.danger,
    },
    fonts: {
      ...DefaultTheme.fonts,
      regular: { fontFamily: 'System', fontWeight: '400' },
      medium: headerFont,
      bold: headerFont,
    },
  };
}

function CloseButton(): ReactElement {
  const { t } = useTranslation();
  return (
    <IconButton icon={XIcon} color="text" label={t('common.close')} onPress={useCloseScreen()} />
  );
}

const FORM_OPTIONS: NativeStackNavigationOptions = {
  animation: 'fade_from_bottom',
  // On Signature, a stroke must never start the back gesture.
  gestureEnabled: false,
  headerLeft: () => <CloseButton />,
};

export function RootNavigator(): ReactElement {
  const { t } = useTranslation();
  const theme = useTheme();
  const navigationTheme = useMemo(() => buildNavigationTheme(theme), [theme]);

  return (
    <NavigationContainer theme={navigationTheme}>
      <Stack.Navigator
        screenOptions={{
          headerStyle: { backgroundColor: theme.colors.page },
          headerTintColor: theme.colors.text,
          headerShadowVisible: false,
          headerBackButtonDisplayMode: 'minimal',
        }}
      >
        <Stack.Screen
          name="Tabs"
          component={MainTabs}
          options={{ headerShown: false, title: t('common.appName') }}
        />
        <Stack.Screen
          name="JobDetail"
          component={JobDetailScreen}
          getId={({ params }) => params.jobId}
          options={{ title: t('jobs.detailTitle') }}
        />
        <Stack.Screen
          name="Route"
          component={RouteScreen}
          options={{ title: t('route.title'), fullScreenGestureEnabled: false }}
        />
        <Stack.Screen
          name="Status"
          component={StatusScreen}
          options={{ title: t('status.title') }}
        />
        <Stack.Screen
          name="TimeEntry"
          component={TimeEntryScreen}
          getId={({ params }) => params.assignmentId ?? params.jobId}
          options={{ title: t('time.title') }}
        />
        <Stack.Screen name="Crew" component={CrewScreen} options={{ title: t('crew.title') }} />
        <Stack.Screen
          name="CrewTimes"
          component={CrewTimesScreen}
          options={{ title: t('crew.sameTimes') }}
        />
        <Stack.Screen
          name="Signature"
          component={SignatureScreen}
          options={{ ...FORM_OPTIONS, title: t('signature.title') }}
        />
        <Stack.Screen
          name="AbsenceForm"
          component={AbsenceFormScreen}
          options={{ ...FORM_OPTIONS, title: t('absences.formTitle') }}
        />
        <Stack.Screen
          name="Outbox"
          component={OutboxScreen}
          options={{ title: t('outbox.title') }}
        />
      </Stack.Navigator>
    </NavigationContainer>
  );
}

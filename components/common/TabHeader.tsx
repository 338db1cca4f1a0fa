import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from './AppText';
import { CompanyLogo } from './CompanyLogo';
import { useAccount } from '@/contexts/SessionContext';
import { CONTROL_HEIGHT } from '@/theme/metrics';

interface TabHeaderProps {
  title: string;
  action?: ReactNode;
}

export function TabHeader({ title, action }: TabHeaderProps): ReactElement {
  const { company } = useAccount();
  return (
    <View style={styles.header}>
      <CompanyLogo company={company} size={44} />
      <View style={styles.texts}>
        <AppText variant="caption" color="secondary" numberOfLines={1}>
          {company.name}
        </AppText>
        <AppText role="heading" variant="tabTitle" numberOfLines={1} adjustsFontSizeToFit>
          {title}
        </AppText>
      </View>
      {action}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: 10, minHeight: CONTROL_HEIGHT },
  texts: { flex: 1 },
});

import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from './AppText';
import { CompanyLogo } from './CompanyLogo';
import { SplitRow } from './SplitRow';
import { useAccount } from '@/contexts/SessionContext';
import { spacing } from '@/theme/metrics';

interface TabHeaderProps {
  title: string;
  action?: ReactNode;
}

export function TabHeader({ title, action }: TabHeaderProps): ReactElement {
  const { company } = useAccount();
  return (
    <SplitRow>
      <View style={styles.identity}>
        <CompanyLogo company={company} size={44} />
        <View style={styles.texts}>
          <AppText variant="caption" color="secondary" numberOfLines={1}>
            {company.name}
          </AppText>
          <AppText role="heading" variant="tabTitle" numberOfLines={1} adjustsFontSizeToFit>
            {title}
          </AppText>
        </View>
      </View>
      {action}
    </SplitRow>
  );
}

const styles = StyleSheet.create({
  identity: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, maxWidth: '100%' },
  texts: { flexShrink: 1 },
});

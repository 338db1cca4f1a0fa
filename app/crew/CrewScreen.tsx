import { FlashList, type ListRenderItemInfo } from '@shopify/flash-list';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { CrewLoader, type LoadedCrew } from './CrewLoader';
import {
  type StackScreenProps,
  useOpenJobScreen,
  useStackNavigation,
} from '@/app/navigation/routes';
import { Button } from '@/components/common/Button';
import { GroupedListItem } from '@/components/common/GroupedListItem';
import { SignatureIcon } from '@/components/common/icons';
import { Screen } from '@/components/common/Screen';
import { SectionHeader } from '@/components/common/SectionHeader';
import { CrewMemberRow } from '@/components/crew/CrewMemberRow';
import { CrewSummaryCard } from '@/components/crew/CrewSummaryCard';
import { MemberSheet } from '@/components/crew/MemberSheet';
import { SignatureBlockerNote } from '@/components/crew/SignatureBlockerNote';
import { SignatureCard } from '@/components/crew/SignatureCard';
import { BookingNotice } from '@/components/jobs/BookingNotice';
import { RefusalBanners } from '@/components/outbox/RefusalBanners';
import { SyncBanner } from '@/components/outbox/SyncBanner';
import { type CrewMember, getSignatureBlocker } from '@/domain/crews';
import { getBookingMonth } from '@/domain/monthSummaries';
import { spacing } from '@/theme/metrics';

/** A string is rendered as a section header. */
type CrewListItem = CrewMember | string;

function CrewOverview({ booking, crew, loadState }: LoadedCrew): ReactElement {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const openJobScreen = useOpenJobScreen();
  const [selectedId, setSelectedId] = useState<string | null>(null);
  const selectedMember = crew.members.find(({ assignment }) => assignment.id === selectedId);

  const acceptedMembers = crew.members.filter(({ assignment }) => assignment.answer === 'accepted');
  const otherMembers = crew.members.filter(({ assignment }) => assignment.answer !== 'accepted');
  const items: CrewListItem[] =
    otherMembers.length > 0
      ? [...acceptedMembers, t('crew.notConfirmed'), ...otherMembers]
      : acceptedMembers;

  function openTimeEntry(assignmentId: string): void {
    setSelectedId(null);
    navigation.navigate('TimeEntry', {
      jobId: booking.job.id,
      month: getBookingMonth(booking),
      assignmentId,
    });
  }

  function renderItem({ item, index }: ListRenderItemInfo<CrewListItem>): ReactElement {
    if (typeof item === 'string') {
      return (
        <View style={styles.block}>
          <SectionHeader title={item} />
        </View>
      );
    }
    return (
      <GroupedListItem
        isFirst={typeof items[index - 1] !== 'object'}
        isLast={typeof items[index + 1] !== 'object'}
      >
        <CrewMemberRow
          member={item}
          booking={booking}
          onPress={() => setSelectedId(item.assignment.id)}
        />
      </GroupedListItem>
    );
  }

  const header = (
    <View style={styles.block}>
      <SyncBanner loadState={loadState} onOpenOutbox={() => navigation.navigate('Outbox')} />
      <BookingNotice booking={booking} />
      <RefusalBanners items={booking.refusedItems} />
      <CrewSummaryCard
        booking={booking}
        crew={crew}
        onOpenCrewTimes={() => openJobScreen('CrewTimes', booking)}
      />
      {crew.signatures.map((signature) => (
        <SignatureCard key={signature.id} signature={signature} timeZone={booking.timeZone} />
      ))}
    </View>
  );
  const signatureBlocker = getSignatureBlocker(crew);
  const footer = (
    <>
      <SignatureBlockerNote crew={crew} />
      {signatureBlocker !== 'allLocked' && (
        <Button
          icon={SignatureIcon}
          label={t('signature.collect')}
          isDisabled={signatureBlocker !== null}
          onPress={() => openJobScreen('Signature', booking)}
        />
      )}
    </>
  );

  return (
    <Screen footer={footer}>
      <FlashList
        data={items}
        keyExtractor={(item) => (typeof item === 'string' ? item : item.assignment.id)}
        getItemType={(item) => typeof item}
        renderItem={renderItem}
        ListHeaderComponent={header}
        // Keeping the position would hide a banner or signature that appears above the rows.
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={styles.content}
      />
      {selectedMember && (
        <MemberSheet
          booking={booking}
          member={selectedMember}
          onEditTime={() => openTimeEntry(selectedMember.assignment.id)}
          onClose={() => setSelectedId(null)}
        />
      )}
    </Screen>
  );
}

export function CrewScreen({ route }: StackScreenProps<'Crew'>): ReactElement {
  return (
    <CrewLoader reference={route.params}>
      {(loadedCrew) => <CrewOverview {...loadedCrew} />}
    </CrewLoader>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.gutter, paddingVertical: spacing.xs },
  block: { gap: spacing.md, paddingBottom: spacing.md },
});

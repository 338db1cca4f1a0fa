import type { BadgeContent } from '@/components/common/Badge';
import {
  BanIcon,
  CalendarOffIcon,
  CheckIcon,
  HourglassIcon,
  ThermometerIcon,
  TreePalmIcon,
  XIcon,
} from '@/components/common/icons';
import type { Absence } from '@/domain/documents';

export const ABSENCE_APPEARANCE: Record<
  Absence['type'] | Absence['state'],
  Omit<BadgeContent, 'label'>
> = {
  vacation: { icon: TreePalmIcon, tone: 'blue' },
  sick: { icon: ThermometerIcon, tone: 'red' },
  other: { icon: CalendarOffIcon, tone: 'violet' },
  pending: { icon: HourglassIcon, tone: 'amber' },
  approved: { icon: CheckIcon, tone: 'green' },
  rejected: { icon: XIcon, tone: 'red' },
  cancelled: { icon: BanIcon, tone: 'grey' },
};

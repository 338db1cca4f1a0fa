import type { LucideIcon } from 'lucide-react-native';
import {
  FlagIcon,
  FootprintsIcon,
  MapPinCheckIcon,
  PlayIcon,
  TriangleAlertIcon,
} from '@/components/common/icons';
import type { StatusEvent } from '@/domain/documents';

export const STATUS_ICONS: Record<StatusEvent['kind'], LucideIcon> = {
  onTheWay: FootprintsIcon,
  arrived: MapPinCheckIcon,
  started: PlayIcon,
  finished: FlagIcon,
  problem: TriangleAlertIcon,
};

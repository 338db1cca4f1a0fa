import type { LucideIcon } from 'lucide-react-native';
import {
  FlagIcon,
  MapPinCheckIcon,
  NavigationIcon,
  PlayIcon,
  TriangleAlertIcon,
} from '@/components/common/icons';
import type { StatusEvent } from '@/domain/documents';

export const STATUS_ICONS: Record<StatusEvent['kind'], LucideIcon> = {
  onTheWay: NavigationIcon,
  arrived: MapPinCheckIcon,
  started: PlayIcon,
  finished: FlagIcon,
  problem: TriangleAlertIcon,
};

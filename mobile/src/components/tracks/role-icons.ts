import type { TrackRole } from '@bringsel/core';
import type { LucideIcon } from 'lucide-react-native';
import Dog from 'lucide-react-native/icons/dog';
import Drone from 'lucide-react-native/icons/drone';
import Footprints from 'lucide-react-native/icons/footprints';
import User from 'lucide-react-native/icons/user';

export const ROLE_ICONS: Record<TrackRole, LucideIcon> = {
  dog: Dog,
  runner: Footprints,
  handler: User,
  drone: Drone,
};

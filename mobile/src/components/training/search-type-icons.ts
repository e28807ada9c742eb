import type { TrainingType } from '@bringsel/core';
import type { LucideIcon } from 'lucide-react-native';
import Backpack from 'lucide-react-native/icons/backpack';
import Bone from 'lucide-react-native/icons/bone';
import BrickWall from 'lucide-react-native/icons/brick-wall';
import Drone from 'lucide-react-native/icons/drone';
import Footprints from 'lucide-react-native/icons/footprints';
import Hand from 'lucide-react-native/icons/hand';
import MountainSnow from 'lucide-react-native/icons/mountain-snow';
import Trees from 'lucide-react-native/icons/trees';

export const SEARCH_TYPE_ICONS: Record<TrainingType, LucideIcon> = {
  mantrailing: Footprints,
  area: Trees,
  rubble: BrickWall,
  avalanche: MountainSnow,
  cadaver: Bone,
  object: Backpack,
  drone: Drone,
  obedience: Hand,
};

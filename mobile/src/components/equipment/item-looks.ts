import type { Equipment } from '@bringsel/core';
import type { LucideIcon } from 'lucide-react-native';
import Package from 'lucide-react-native/icons/package';
import Truck from 'lucide-react-native/icons/truck';

export const KIND_ICONS: Record<Equipment['kind'], LucideIcon> = { vehicle: Truck, gear: Package };

export const STANDING_TONES = {
  ok: 'good',
  free: 'good',
  reserved: 'accent',
  repair: 'caution',
  retired: 'muted',
} as const;

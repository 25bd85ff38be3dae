import type { IconName } from '../components/ui/Icon';

export interface WorkType {
  /** Both the text shown and the value stored. */
  label: string;
  icon: IconName;
}

/** The suggested trades and types of work. Users may also enter their own. */
export const WORK_TYPES: readonly WorkType[] = [
  { label: 'Plumbing', icon: 'water' },
  { label: 'Electrical', icon: 'bulb' },
  { label: 'Heating', icon: 'flame' },
  { label: 'Lift', icon: 'swap-vertical' },
  { label: 'Locksmith', icon: 'key' },
  { label: 'Roofing', icon: 'home' },
  { label: 'Masonry', icon: 'hammer' },
  { label: 'Gates and intercom', icon: 'keypad' },
  { label: 'Cleaning', icon: 'sparkles' },
  { label: 'Gardening', icon: 'leaf' },
];

export function findWorkType(label: string): WorkType | undefined {
  const normalizedLabel = label.trim().toLowerCase();
  return WORK_TYPES.find((workType) => workType.label.toLowerCase() === normalizedLabel);
}

export function getWorkTypeIcon(label: string): IconName {
  return findWorkType(label)?.icon ?? 'build';
}

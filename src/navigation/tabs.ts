export const TABS = {
  GarageTab: { rootName: 'Garage', path: 'garage', icon: 'car-sport' },
  WeekendsTab: { rootName: 'Weekends', path: 'weekends', icon: 'flag' },
  ScheduleTab: { rootName: 'Schedule', path: 'schedule', icon: 'calendar' },
  AccountTab: { rootName: 'Account', path: 'account', icon: 'person' },
} as const;

export type TabName = keyof typeof TABS;
export const TAB_NAMES = Object.keys(TABS) as TabName[];

import type { ScheduleEventType } from '@crossweight/core/records/scheduleEvent';
import type { AgendaItem } from '@crossweight/core/schedule/agenda';
import type { Tone } from '../../theme/palettes';
import type { IconName } from '../common/Icon';

export const EVENT_APPEARANCE = {
  race: { icon: 'flag', tone: 'accent' },
  test: { icon: 'stopwatch', tone: 'best' },
  maintenance: { icon: 'construct', tone: 'positive' },
  deadline: { icon: 'hourglass', tone: 'warning' },
} as const satisfies Record<ScheduleEventType, { icon: IconName; tone: Tone }>;

export function getItemAppearance(item: AgendaItem) {
  return EVENT_APPEARANCE[item.kind === 'event' ? item.event.type : 'race'];
}

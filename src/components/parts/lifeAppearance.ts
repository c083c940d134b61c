import type { LifeStatus } from '@crossweight/core/parts/life';
import type { PaletteColor, Tone } from '../../theme/palettes';
import type { IconName } from '../common/Icon';

/** Each status has its own icon, so that color is never the only signal. */
export const LIFE_APPEARANCE = {
  ok: { tone: 'positive', textColor: 'text', icon: 'checkmark-circle' },
  warning: { tone: 'warning', textColor: 'warning', icon: 'warning' },
  expired: { tone: 'negative', textColor: 'negative', icon: 'alert-circle' },
} as const satisfies Record<LifeStatus, { tone: Tone; textColor: PaletteColor; icon: IconName }>;

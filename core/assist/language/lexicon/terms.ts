import type { SymptomId } from '../../symptoms';

/** Words whose symptom depends on the phase, end or vehicle: "slides", "nervous", "locks up". */
export type VagueTerm =
  'noGrip' | 'noTraction' | 'nervous' | 'lockup' | 'spin' | 'tooSoft' | 'tooStiff' | 'snap' | 'bumps';

/** `fine` marks a phase as good. `ignored` consumes words that would otherwise match a symptom. */
export type Term = SymptomId | VagueTerm | 'fine' | 'ignored';

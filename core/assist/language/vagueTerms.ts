import type { Discipline } from '../../templates/catalog';
import { getAxle, type Complaint, type SymptomId } from '../symptoms';
import type { VagueTerm } from './lexicon/terms';

type Location = Omit<Complaint, 'symptom'>;

function resolveLostGrip({ phase, position }: Location, unlocatedSymptom: SymptomId): SymptomId {
  if (position) return getAxle(position) === 'front' ? 'tight' : 'loose';
  if (phase === 'exit') return 'noDrive';
  return phase ? 'noSideBite' : unlocatedSymptom;
}

function resolveNervous({ phase, position, speed }: Location, isMotorcycle: boolean): SymptomId {
  if (speed === 'fast' && !isMotorcycle && position !== 'front') return 'loose';
  if (phase === 'entry') return 'unstable';
  if (isMotorcycle) return position === 'rear' || phase === 'middle' ? 'wallow' : 'headshake';
  if (position === 'front') return 'edgy';
  return (phase ?? position ?? speed) ? 'loose' : 'edgy';
}

/** A rear that hops on the way in is a braking problem, except on a kart. */
function resolveHop(term: 'hop' | 'chatter', { phase, position }: Location, discipline: Discipline): SymptomId {
  if (discipline === 'kart' || phase !== 'entry' || !position || getAxle(position) !== 'rear') return term;
  return discipline === 'motorcycle' ? 'hop' : 'unstable';
}

/** Decides what a word means at `location`: a front that slides is tight, and a rear that slides is loose. */
export function resolveTerm(term: SymptomId | VagueTerm, location: Location, discipline: Discipline): SymptomId {
  const isMotorcycle = discipline === 'motorcycle';
  const axle = location.position && getAxle(location.position);
  switch (term) {
    case 'noGrip':
      return resolveLostGrip(location, 'noSideBite');
    case 'noSideBite':
      // On dirt, side bite is the rear's by definition.
      return axle === 'front' || (axle && discipline !== 'dirt_oval') ? resolveLostGrip(location, term) : term;
    case 'noTraction':
      return resolveLostGrip(location, 'noDrive');
    case 'nervous':
      return resolveNervous(location, isMotorcycle);
    case 'lockup':
      return axle === 'rear' ? 'unstable' : 'frontLockup';
    case 'spin':
      return location.phase === 'exit' || isMotorcycle || axle === 'front' ? 'noDrive' : 'loose';
    case 'bumps':
      return isMotorcycle ? 'harsh' : 'bouncing';
    case 'snap':
      return 'loose';
    case 'tooSoft':
      return isMotorcycle ? 'bottoming' : 'bodyRoll';
    case 'tooStiff':
      return 'harsh';
    case 'edgy':
      return axle === 'rear' || location.phase === 'exit' ? 'loose' : 'edgy';
    case 'lazy':
      return location.phase === 'exit' ? 'bogging' : 'lazy';
    case 'hop':
    case 'chatter':
      return resolveHop(term, location, discipline);
    default:
      return term;
  }
}

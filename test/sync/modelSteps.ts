import fc from 'fast-check';
import { TEXT_FIELDS, type ModelledType, type UserAction } from './modelActions';

const STEP_COUNT = 80;
const DAY_MS = 86_400_000;

const STEP_WEIGHTS = {
  userAction: 40,
  sync: 20,
  goOffline: 3,
  skewClock: 4,
  losePushResponse: 4,
  losePullResponse: 3,
  delayPush: 3,
  deliverDelayedPush: 3,
  actDuringPush: 4,
  actDuringPull: 4,
  backUpServer: 1,
  restoreServer: 1,
};

export interface ModelStep {
  kind: keyof typeof STEP_WEIGHTS;
  deviceIndex: number;
  /** Often zero, which produces ties. */
  elapsedMs: number;
  action: UserAction;
  clockSkewMs: number;
}

export function generateSteps(seed: number, deviceCount: number): ModelStep[] {
  const weightedKinds = Object.entries(STEP_WEIGHTS).flatMap(([kind, weight]) => Array(weight).fill(kind));
  const step = fc.record<ModelStep>({
    kind: fc.constantFrom(...weightedKinds),
    deviceIndex: fc.nat(deviceCount - 1),
    elapsedMs: fc.constantFrom(0, 0, 1, 60_000),
    action: fc.record<UserAction>({
      operation: fc.constantFrom('create', 'create', 'edit', 'edit', 'edit', 'edit', 'edit', 'delete'),
      type: fc.constantFrom(...(Object.keys(TEXT_FIELDS) as ModelledType[])),
      selector: fc.nat(3),
    }),
    clockSkewMs: fc.integer({ min: -DAY_MS, max: DAY_MS }),
  });
  return fc.sample(step, { seed, numRuns: STEP_COUNT, unbiased: true });
}

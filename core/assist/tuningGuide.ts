import type { Suggestion } from '../records/assistRequest';
import { CORNER_PHASES } from '../records/feedback';
import { listCandidates } from './reasoning/candidates';
import { buildCandidateCard } from './reasoning/cards';
import { rankCandidates } from './reasoning/ranking';
import type { Sheet } from './reasoning/sheet';
import {
  describeComplaint,
  isBalanceSymptom,
  SYMPTOM_IDS,
  SYMPTOMS,
  type Complaint,
  type SymptomKind,
} from './symptoms';

export interface GuideTopic {
  id: string;
  label: string;
  kind: SymptomKind;
  complaint: Complaint;
}

const GUIDE_TOPICS: GuideTopic[] = SYMPTOM_IDS.flatMap((symptom): Complaint[] =>
  isBalanceSymptom(symptom) ? CORNER_PHASES.map((phase) => ({ symptom, phase })) : [{ symptom }],
).map((complaint) => ({
  id: Object.values(complaint).join('-'),
  label: describeComplaint(complaint),
  kind: SYMPTOMS[complaint.symptom].kind,
  complaint,
}));

export function findGuideTopic(topicId: string): GuideTopic | undefined {
  return GUIDE_TOPICS.find(({ id }) => id === topicId);
}

/** The symptoms and conditions for which this sheet has a change to offer. */
export function listGuideTopics(sheet: Sheet): GuideTopic[] {
  return GUIDE_TOPICS.filter(
    ({ complaint }) => !sheet.family.aliases[complaint.symptom] && listCandidates(sheet, [complaint]).length > 0,
  );
}

/** Every change that helps the topic, best first. */
export function listGuideEntries(sheet: Sheet, { complaint }: GuideTopic): Suggestion[] {
  return rankCandidates(listCandidates(sheet, [complaint])).map((candidate) => buildCandidateCard(sheet, candidate));
}

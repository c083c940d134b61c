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
  label: string;
  kind: SymptomKind;
  complaint: Complaint;
}

/** The symptoms and conditions for which this sheet has a change to offer. */
export function listGuideTopics(sheet: Sheet): GuideTopic[] {
  return SYMPTOM_IDS.filter((symptom) => !sheet.family.aliases[symptom])
    .flatMap((symptom): Complaint[] =>
      isBalanceSymptom(symptom) ? CORNER_PHASES.map((phase) => ({ symptom, phase })) : [{ symptom }],
    )
    .filter((complaint) => listCandidates(sheet, [complaint]).length > 0)
    .map((complaint) => ({ label: describeComplaint(complaint), kind: SYMPTOMS[complaint.symptom].kind, complaint }));
}

/** Every change that helps the topic, best first. */
export function listGuideEntries(sheet: Sheet, { complaint }: GuideTopic): Suggestion[] {
  return rankCandidates(listCandidates(sheet, [complaint])).map((candidate) => buildCandidateCard(sheet, candidate));
}

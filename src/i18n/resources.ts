import account from './en/account.json';
import assist from './en/assist.json';
import common from './en/common.json';
import garage from './en/garage.json';
import insights from './en/insights.json';
import parts from './en/parts.json';
import schedule from './en/schedule.json';
import session from './en/session.json';
import sharing from './en/sharing.json';
import sheets from './en/sheets.json';
import sync from './en/sync.json';
import timing from './en/timing.json';
import weekends from './en/weekends.json';

export const englishResources = {
  account,
  assist,
  common,
  garage,
  insights,
  parts,
  schedule,
  session,
  sharing,
  sheets,
  sync,
  timing,
  weekends,
};

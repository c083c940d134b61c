import type { Vehicle } from '@crossweight/core/records/vehicle';
import { foldText } from '@crossweight/core/search/foldText';
import { listTermVariants } from '@crossweight/core/search/searchTerms';
import { getTemplate } from '@crossweight/core/templates/templates';

export interface MatchCondition {
  sql: string;
  parameters: string[];
}

/**
 * `isSearchMatch` as an SQL condition over the columns `vehicle_id`, `track_key` and `search_text`.
 * It uses `instr`, which unlike LIKE has no wildcards. `vehicles` and `terms` must not be empty.
 */
export function buildMatchCondition(vehicles: Vehicle[], terms: string[]): MatchCondition {
  const parameters: string[] = [];

  function bindParameter(value: string): string {
    if (!parameters.includes(value)) parameters.push(value);
    return `?${parameters.indexOf(value) + 1}`;
  }

  function buildVehicleCase({ id, name, templateId }: Vehicle): string {
    const buildTextCondition = (term: string) =>
      listTermVariants(term, getTemplate(templateId))
        .map((variant) => `instr(search_text, ${bindParameter(variant)})`)
        .join(' OR ');
    const anyTermCondition = `(${terms.map(buildTextCondition).join(' OR ')})`;
    const everyTermConditions = terms
      .filter((term) => !foldText(name).includes(term))
      .map((term) => `(instr(track_key, ${bindParameter(term)}) OR ${buildTextCondition(term)})`);
    return `WHEN ${bindParameter(id)} THEN ${[...everyTermConditions, anyTermCondition].join(' AND ')}`;
  }

  return { sql: `CASE vehicle_id ${vehicles.map(buildVehicleCase).join(' ')} END`, parameters };
}

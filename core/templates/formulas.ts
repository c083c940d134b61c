import type { Formula, FormulaOperator } from './types';

const OPERATIONS: Record<FormulaOperator, (operands: number[]) => number> = {
  sum: (operands) => operands.reduce((result, operand) => result + operand),
  difference: (operands) => operands.reduce((result, operand) => result - operand),
  product: (operands) => operands.reduce((result, operand) => result * operand),
  quotient: (operands) => operands.reduce((result, operand) => result / operand),
  mean: (operands) => OPERATIONS.sum(operands) / operands.length,
  power: (operands) => operands.reduce((base, exponent) => base ** exponent),
  /** The angle in degrees, given the opposite and the adjacent side. */
  arctangent: (operands) => (Math.atan(OPERATIONS.quotient(operands)) * 180) / Math.PI,
  /** The first operand that is not blank. */
  coalesce: (operands) => operands.find(Number.isFinite) ?? NaN,
};

export function defineFormula(operator: FormulaOperator, ...operands: Formula[]): Formula {
  return { operator, operands };
}

/** The field keys that `formula` names directly. */
export function listFormulaKeys(formula: Formula): string[] {
  if (typeof formula === 'number') return [];
  return typeof formula === 'string' ? [formula] : formula.operands.flatMap(listFormulaKeys);
}

/** Returns `undefined` if an input is blank or a divisor is zero. */
export function evaluateFormula(
  formula: Formula,
  getInput: (fieldKey: string) => number | undefined,
): number | undefined {
  if (typeof formula === 'number') return formula;
  if (typeof formula === 'string') return getInput(formula);
  const result = OPERATIONS[formula.operator](
    formula.operands.map((operand) => evaluateFormula(operand, getInput) ?? NaN),
  );
  return Number.isFinite(result) ? result : undefined;
}

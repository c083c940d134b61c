import { defineChoice, defineNumber, defineText, type Range } from '../fieldSpecs';
import { defineFormula } from '../formulas';
import { CORNERS, defineField, defineGrid, type Position, type SectionDefinition } from '../sections';

const COMPOUNDS = ['Extra soft', 'Soft', 'Medium', 'Hard', 'Extra hard'];

export function defineColdPressures(positions: Position[], psiRange: Range, step: number): SectionDefinition {
  return defineGrid(positions, 'cold_pressure', 'Cold pressure', defineNumber('psi', psiRange, step));
}

export function defineCircumferences(inchRange: Range, step: number, maxStagger: number): SectionDefinition {
  const defineStagger = (right: Position, left: Position) =>
    defineNumber('in', [-3, maxStagger], step, {
      hint: 'Right circumference minus left',
      formula: defineFormula('difference', `tire_circumference_${right}`, `tire_circumference_${left}`),
    });
  return defineGrid(CORNERS, 'tire_circumference', 'Circumference', defineNumber('in', inchRange, step), [
    defineField('stagger_front', 'Front stagger', defineStagger('rf', 'lf')),
    defineField('stagger_rear', 'Rear stagger', defineStagger('rr', 'lr')),
  ]);
}

export function defineCompounds(positions: Position[]): SectionDefinition {
  return defineGrid(positions, 'tire_compound', 'Compound', defineChoice(COMPOUNDS));
}

export function defineTireNames(
  positions: Position[],
  hint = 'Brand, size, compound code or tire number',
): SectionDefinition {
  return defineGrid(positions, 'tire_name', 'Tire', defineText(hint));
}

export function defineTreadWork(): SectionDefinition {
  const choices = ['None', 'Ground', 'Needled', 'Siped', 'Grooved', 'Grooved and siped'];
  return defineGrid(CORNERS, 'tread_work', 'Tread work', defineChoice(choices));
}

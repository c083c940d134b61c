import fc from 'fast-check';
import { askEngine, listMoves } from '../../test/support/assist';
import { convertToStored } from '../units/units';

const LOOSE_EXIT = { exit: ['loose'] };
const toMillimeters = (inches: number) => convertToStored(inches, 'in');

describe('this car', () => {
  test('steps from the present value in the racer’s units', () => {
    const [first] = askEngine('sprint_car', {
      feedback: LOOSE_EXIT,
      values: { top_wing_setback: toMillimeters(4) },
    }).suggestions;
    expect(first!.change).toBe('Move the top wing back: 4 → 6 in');
    expect(first!.edits[0]!.to).toBeCloseTo(toMillimeters(6));
  });

  test('uses metric units for a metric racer', () => {
    const { suggestions } = askEngine('sprint_car', {
      feedback: LOOSE_EXIT,
      units: 'metric',
      values: { top_wing_setback: 100 },
    });
    expect(suggestions[0]!.change).toMatch(/100 → \d+ mm$/);
  });

  test('gives the direction and step for a blank field', () => {
    const [first] = askEngine('sprint_car', { feedback: LOOSE_EXIT }).suggestions;
    expect([first!.step, first!.edits]).toEqual(['2 in', [{ fieldKey: 'top_wing_setback', direction: 'increase' }]]);
  });

  test('changes stagger at the LR tire and shows the result', () => {
    const values = { tire_circumference_lr: toMillimeters(92.5), tire_circumference_rr: toMillimeters(105) };
    expect(askEngine('sprint_car', { feedback: LOOSE_EXIT, values }).suggestions).toContainEqual(
      expect.objectContaining({ change: 'Fit a larger LR tire: 92 ½ → 93 ½ in', result: 'Rear stagger 11 ½ in' }),
    );
  });

  test('reverses clicks that the racer counts from full stiff', () => {
    const values = { shock_click_direction: 'From full stiff' };
    const { suggestions } = askEngine('sprint_car', { feedback: { entry: ['unstable'] }, values });
    expect(suggestions[0]).toMatchObject({ title: 'Soften the LR rebound', edits: [{ direction: 'increase' }] });
  });

  test('offers no wing to a non-wing micro', () => {
    const { suggestions } = askEngine('micro_sprint', {
      feedback: LOOSE_EXIT,
      values: { wing_configuration: 'Non-wing' },
    });
    expect(listMoves(suggestions).join()).not.toContain('wing');
  });

  test.each([
    ['RWD', 'decrease'],
    ['FWD', 'increase'],
  ])('cures %s wheelspin with a rear bar %s', (layout, direction) => {
    const { suggestions } = askEngine('production_car', {
      feedback: { exit: ['no_drive'] },
      values: { drive_layout: layout },
    });
    expect(listMoves(suggestions)[0]).toBe(`sway_bar_setting_rear ${direction}`);
  });
});

describe('several complaints', () => {
  test('fixes the earliest phase first', () => {
    const { suggestions } = askEngine('pavement_stock_car', { feedback: { entry: ['tight'], exit: ['loose'] } });
    expect(suggestions[0]!.effect).toContain('on entry');
  });

  test('prefers a change that helps several', () => {
    const { suggestions } = askEngine('pavement_stock_car', {
      feedback: { entry: ['loose'], exit: ['loose', 'no_drive'] },
    });
    expect(suggestions[0]!.effect).toContain('More rear grip on entry and on exit. More drive off.');
  });

  test('drops a change that worsens another', () => {
    const getMoves = (feedback: object) => listMoves(askEngine('sprint_car', { feedback }).suggestions);
    expect(getMoves({ middle: ['tight'] })).toContain('stagger_rear increase');
    expect(getMoves({ middle: ['tight'], exit: ['loose'] })).not.toContain('stagger_rear increase');
  });

  test('uses aerodynamics for fast corners only', () => {
    const getMoves = (question: string) => listMoves(askEngine('formula_car', { question }).suggestions);
    expect(getMoves('understeer in fast corners')[0]).toBe('wing_angle_front increase');
    expect(getMoves('understeer in slow corners').join()).not.toContain('wing');
  });
});

describe('undo', () => {
  const adjustment = { fieldKey: 'wheel_spacing_rr', fromValue: '381', toValue: '406.4' };
  const values = { wheel_spacing_rr: 406.4 };
  const listTitles = (context: object) =>
    askEngine('sprint_car', context)
      .suggestions.map(({ title }) => title)
      .join();

  test('goes first when a recent adjustment works toward the complaint', () => {
    const [first] = askEngine('sprint_car', { feedback: LOOSE_EXIT, values, adjustments: [adjustment] }).suggestions;
    expect(first).toMatchObject({
      title: expect.stringMatching(/^Undo/),
      edits: [{ fieldKey: 'wheel_spacing_rr', to: 381 }],
    });
  });

  test('is not offered for an adjustment that works against the complaint', () => {
    expect(listTitles({ feedback: { exit: ['tight'] }, values, adjustments: [adjustment] })).not.toContain('Undo');
  });

  test('is not offered for an adjustment before the last three', () => {
    const later = { fieldKey: 'fuel_load', fromValue: '40', toValue: '50' };
    expect(listTitles({ feedback: LOOSE_EXIT, values, adjustments: [adjustment, later, later, later] })).not.toContain(
      'Undo',
    );
  });
});

describe('follow-up', () => {
  test('asks instead of guessing when nothing is understood', () => {
    const advice = askEngine('sprint_car', { question: 'It just feels weird tonight' });
    expect(advice).toMatchObject({ suggestions: [], followUp: { question: 'What would you most like to improve?' } });
  });

  test('asks about the phase that has a bad rating and no chip', () => {
    expect(askEngine('sprint_car', { feedback: { entryRating: 4, exitRating: 2 } }).followUp!.question).toBe(
      'What does it do on exit?',
    );
  });

  test('asks for the phase of a balance complaint without one', () => {
    expect(askEngine('sprint_car', { question: 'It is loose' }).followUp!.question).toBe(
      'Where in the corner does it start?',
    );
  });

  test.each([
    ['sprint_car', 'It is loose.'],
    ['sprint_car', 'Loose in the middle. Tight in the middle.'],
    ['motocross_bike', 'It bottoms out.'],
    ['road_race_bike', 'Chatter on entry.'],
  ])('any answer settles the question on a %s about "%s"', (templateId, question) => {
    for (const { text } of askEngine(templateId, { question }).followUp!.chips) {
      const advice = askEngine(templateId, { question: `${question} ${text}` });
      expect([text, advice.followUp, advice.suggestions.length > 0]).toEqual([text, undefined, true]);
    }
  });
});

describe('questions about a lever', () => {
  test('explains the named direction', () => {
    const { suggestions } = askEngine('sprint_car', { question: 'What does more stagger do?', feedback: LOOSE_EXIT });
    expect(suggestions).toMatchObject([{ title: 'Fit a smaller LR tire', isExplanation: true }]);
  });

  test('explains both directions when none is named', () => {
    const { suggestions } = askEngine('kart_two_stroke', { question: 'What does caster do?' });
    expect(listMoves(suggestions)).toEqual(['caster_position increase', 'caster_position decrease']);
  });

  test('corrects a racer who proposes the wrong direction', () => {
    const { suggestions } = askEngine('pavement_stock_car', { question: 'Loose off. Should I raise the Panhard bar?' });
    expect(suggestions[0]!.title).toBe('Lower the rear Panhard bar');
  });

  test('leaves out a lever that the racer cannot change', () => {
    const { suggestions } = askEngine('sprint_car', { question: "Loose off and I can't change stagger" });
    expect(listMoves(suggestions).join()).not.toContain('stagger');
  });
});

test('any text gives suggestions or a follow-up', () => {
  const words = fc.constantFrom(
    'loose',
    'not',
    'sag',
    '105',
    'hot',
    'inside',
    'constructor',
    '__proto__',
    ',',
    '?',
    'what',
    'now',
  );
  const text = fc.oneof(
    fc.string({ unit: 'binary' }),
    fc.array(words).map((parts) => parts.join(' ')),
  );
  fc.assert(
    fc.property(text, (question) => {
      const { suggestions, followUp } = askEngine('motocross_bike', { question });
      return suggestions.length > 0 || followUp !== undefined;
    }),
    { seed: 6, numRuns: 200 },
  );
});

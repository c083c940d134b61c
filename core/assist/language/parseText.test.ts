import type { Discipline } from '../../templates/catalog';
import { parseComplaintText } from './parseText';
import { tokenizeText } from './tokenize';

function describeComplaints(text: string, discipline: Discipline): string[] {
  const { complaints } = parseComplaintText(tokenizeText(text), discipline);
  return complaints.map(({ symptom, phase, position, speed }) =>
    [symptom, phase, position, speed].filter(Boolean).join(' '),
  );
}

test.each<[string, Discipline, string, string[]]>([
  [
    'slang and the track’s trend',
    'dirt_oval',
    "fine getting in but won't hook up off, and it's slicking over",
    ['noDrive exit', 'lowGrip'],
  ],
  ['two complaints without a conjunction', 'dirt_oval', 'tight in loose off', ['tight entry', 'loose exit']],
  ['phases before their symptoms', 'road_course', 'entry understeer exit oversteer', ['tight entry', 'loose exit']],
  ['one symptom in two phases', 'dirt_oval', 'loose on entry and exit', ['loose entry', 'loose exit']],
  ['a phase in a clause of its own', 'pavement_oval', 'In the center, it plows', ['tight middle']],
  ['a named phase over an implied one', 'dirt_oval', 'loose on entry while on the gas', ['loose entry']],
  ['typos', 'road_course', 'undresteer on entery', ['tight entry']],
  ['"lose" for "loose"', 'dirt_oval', 'car is real lose off', ['loose exit']],
  ['real words that resemble a symptom', 'dirt_oval', 'we might lose tonight, the light is not right', []],
  ['negation', 'pavement_oval', "it's not loose, it pushes in the middle", ['tight middle']],
  ['a complaint that no longer holds', 'dirt_oval', 'it was tight but now it is loose off', ['loose exit']],
  ['a solved problem', 'kart', 'the hop is gone but it understeers mid corner', ['tight middle']],
  ['a failed cure', 'dirt_oval', 'nothing has fixed the push on entry', ['tight entry']],
  ['a goal as its opposite complaint', 'dirt_oval', 'how do I tighten it up on entry?', ['loose entry']],
  ['a tendency as a complaint', 'dirt_oval', 'it tightens up in the middle', ['tight middle']],
  ['a side effect to avoid', 'pavement_oval', 'tight center, fix it without making it loose off', ['tight middle']],
  ['a tight corner as a place', 'road_course', 'oversteer in tight corners', ['loose slow']],
  ['a sliding front', 'road_course', 'the front slides at the apex', ['tight middle front']],
  ['a sliding rear', 'road_course', 'the back end slides at the apex', ['loose middle rear']],
  [
    'opposite balance in lefts and rights',
    'road_course',
    'tight in left handers, loose in right handers',
    ['crossHigh', 'crossHigh'],
  ],
  ['the shock as the rear of a bike', 'motorcycle', 'the shock packs down', ['packing rear']],
  ['on-power steering', 'rc', 'needs more on-power steering', ['tight exit']],
])('parses %s', (_name, discipline, text, expected) => {
  expect(describeComplaints(text, discipline)).toEqual(expected);
});

import { readLines, readRuns } from '../../test/fixtures/timing/readLines';

const TIMES = [48320, 46915, 46702, 46788];

describe('one competitor', () => {
  test.each<[string, string[]]>([
    ['one time a line', ['48.320', '46.915', '46.702', '46.788']],
    ['one time a line with decimal commas', ['48,320', '46,915', '46,702', '46,788']],
    ['one time a line under a name', ['Ana Diaz', '48.320', '46.915', '46.702', '46.788']],
    ['one time a line under "Laps"', ['Laps', '48.320', '46.915', '46.702', '46.788']],
    ['full-width digits', ['４８．３２０', '46.915', '46.702', '46.788']],
    ['numbers under the title "Lap times"', ['Lap times', '1)\t48.320', '2)\t46.915', '3)\t46.702', '4)\t46.788']],
    ['single-spaced headings', ['Lap Time Speed', '1 48.320 61.2', '2 46.915 63.0', '3 46.702 63.3', '4 46.788 63.2']],
    [
      'numbered times across, above a board',
      [
        '01-48.320 02-46.915 03-46.702',
        '04-46.788',
        'Pos  Racer  Lap  Best Lap',
        '1  Ana  3  46.702',
        '2  Bo  3  47.233',
      ],
    ],
    [
      'a list under a board with unknown headings',
      [
        'Pos.\tQuién\tV.\tM. V.',
        '1\tAna Diaz\t4\t46.702',
        'V.\tAna Diaz',
        '\tTB 29',
        '1\t48.320',
        '2\t46.915',
        '3\t46.702',
        '4\t46.788',
      ],
    ],
    [
      'an unknown heading beside a clock in whole seconds',
      ['Lap,Time of Day,Xyz', '1,15:40:41,48.320', '2,15:41:28,46.915', '3,15:42:14,46.702', '4,15:43:01,46.788'],
    ],
    ['a list that wraps across', ['Lap 1,48.320,Lap 2,46.915,Lap 3,46.702', 'Lap 4,46.788']],
    ['one line of times', ['48.320, 46.915, 46.702, 46.788']],
    ['a numbered list', ['1. 48.320', '2. 46.915', '3. 46.702', '4. 46.788']],
    ['labelled laps', ['Lap 1: 48.320 (P6)', 'Lap 2: 46.915 (P4)', 'Lap 3: 46.702 (P3)', 'Lap 4: 46.788 (P3)']],
    ['labelled laps without spaces', ['Lap1:48.320', 'Lap2:46.915', 'Lap3:46.702', 'Lap4:46.788']],
    ['labelled laps with dashes', ['Lap 1 - 48.320s', 'Lap 2 - 46.915s', 'Lap 3 - 46.702s', 'Lap 4 - 46.788s']],
    [
      'labelled laps beside an average',
      [
        'Lap\tPace\tAvg',
        'Lap 1: 48.320 (P6)\t7/5:38.240\t48.320',
        'Lap 2: 46.915 (P4)\t7/5:33.323\t47.618',
        'Lap 3: 46.702 (P3)\t7/5:31.186\t47.312',
        'Lap 4: 46.788 (P3)\t7/5:30.269\t47.181',
      ],
    ],
    ['newest first', ['LAP,TIME,GAP', '4,46.788,+0.086', '3,46.702,+0.000', '2,46.915,+0.213', '1,48.320,+1.618']],
    ['sorted by time', ['Lap,Time', '3,46.702', '4,46.788', '2,46.915', '1,48.320']],
    ['a wrapped list', ['Lap,Time,Lap,Time', '1,48.320,3,46.702', '2,46.915,4,46.788']],
    ['a wrapped list without a header', ['1 48.320 3 46.702', '2 46.915 4 46.788']],
    ['elapsed time only', ['Lap,Elapsed', '1,48.320', '2,1:35.235', '3,2:21.937', '4,3:08.725']],
    ['elapsed time headed "Time"', ['Lap,Time', '1,48.320', '2,1:35.235', '3,2:21.937', '4,3:08.725']],
    [
      'time of day across midnight',
      ['Lap,Time of Day', '0,23:59:00.000', '1,23:59:48.320', '2,00:00:35.235', '3,00:01:21.937', '4,00:02:08.725'],
    ],
    ['whole milliseconds without a header', ['1,48320', '2,46915', '3,46702', '4,46788']],
    [
      'fractions of a day',
      ['Lap,Time', '1,0.000559259259', '2,0.000542997685', '3,0.000540532407', '4,0.000541527778'],
    ],
    [
      '"#" as the lap number',
      ['#,Time,Best', '1,48.320,48.320', '2,46.915,46.915', '3,46.702,46.702', '4,46.788,46.702'],
    ],
    [
      '"No." as the lap number beside a position',
      ['No.,Time,Pos', '1,48.320,5', '2,46.915,4', '3,46.702,4', '4,46.788,2'],
    ],
    [
      'times headed "Lap"',
      ['#,Lap,Total', '1,48.320,48.320', '2,46.915,1:35.235', '3,46.702,2:21.937', '4,46.788,3:08.725'],
    ],
    [
      'German headings',
      ['Runde;Uhrzeit;Rundenzeit', '1;13:00:48;48,320', '2;13:01:35;46,915', '3;13:02:21;46,702', '4;13:03:08;46,788'],
    ],
    [
      'a notes column',
      ['Lap,Time,Notes', '1,48.320,cold tires', '2,46.915,better', '3,46.702,"good, tidy"', '4,46.788,traffic'],
    ],
    ['an unbalanced quote', ['Lap,Time,Notes', '1,48.320,"cold', '2,46.915,', '3,46.702,', '4,46.788,']],
    ['an unlabelled total', ['Lap,Time', '1,48.320', '2,46.915', '3,46.702', '4,46.788', ',3:08.725']],
    [
      'a summary above the laps',
      ['Best lap,46.702', 'Average,47.181', 'Lap,Time', '1,48.320', '2,46.915', '3,46.702', '4,46.788'],
    ],
    ['a repeated header', ['Lap,Time', '1,48.320', '2,46.915', 'Club night', 'Lap,Time', '3,46.702', '4,46.788']],
    ['overlapping copies', ['Lap,Time', '1,48.320', '2,46.915', '3,46.702', '3,46.702', '4,46.788']],
    [
      'text copied from a PDF',
      [
        'Lap Lap Tm Diff Time of Day',
        '1 48.320 +1.618 13:00:48.320',
        '2 46.915 +0.213 13:01:35.235',
        '3 46.702 13:02:21.937',
        '4 46.788 +0.086 13:03:08.725',
      ],
    ],
    [
      'a table copied one cell a line',
      [
        'Lap',
        'Lap Time',
        'Diff',
        'Speed',
        '1',
        '48.320',
        '1.618',
        '61.2 km/h',
        '2',
        '46.915',
        '0.213',
        '63.0 km/h',
        '3',
        '46.702',
        '-',
        '63.3 km/h',
        '4',
        '46.788',
        '0.086',
        '63.2 km/h',
      ],
    ],
    [
      'a Markdown table',
      ['| Lap | Time |', '|---|---|', '| 1 | 48.320 |', '| 2 | 46.915 |', '| 3 | **46.702** |', '| 4 | 46.788 |'],
    ],
    ['a transposed table', ['Lap,1,2,3,4', 'Time,48.320,46.915,46.702,46.788', 'Speed,61.2,63.0,63.3,63.2']],
    [
      'a lap time on every sample',
      [
        'Time,Lap,Lap Time',
        ...[
          '0,1,48.320',
          '48,1,48.320',
          '48.3,2,46.915',
          '95,2,46.915',
          '95.2,3,46.702',
          '141,3,46.702',
          '141.9,4,46.788',
          '160,4,46.788',
          '188,4,46.788',
        ],
      ],
    ],
  ])('%s', async (_layout, lines) => {
    const { runs } = await readLines(...lines);

    expect(runs.map((run) => run.laps)).toEqual([TIMES.map((timeMs, index) => ({ lapNumber: index + 1, timeMs }))]);
  });
});

describe('tables without laps', () => {
  test.each<[string, string[]]>([
    ['a menu', ['Item,Price', 'Burger,8.50', 'Fries,3.75', 'Cola,2.25']],
    ['a numbered menu', ['1 Burger 8.50', '2 Fries 3.75', '3 Chili 6.25']],
    ['a live board', ['Pos,Name,Last,Best', '1,Ana Diaz,46.161,45.631', '2,Bo Lund,47.109,46.044']],
    ['a board without a header', ['1 Ana Diaz 46.161 45.631', '2 Bo Lund 47.109 46.044', '3 Cy Park 46.751 46.224']],
    ['a board with a footer', ['Name,Laps,Total Time', 'Ana,12,14:20.118', 'Bo,11,14:31.500', '```', 'Printed,14:02']],
    ['a board without names', ['Pos,Laps,Time', '1,12,14:20.118', '2,11,14:31.500', '3,10,14:25.007']],
    [
      'a practice board with the number of the best lap',
      ['POS;NUMBER;LAP;TIME;LAPS', '1;13;9;2:23.341;11', '2;31;10;2:23.929;13', '3;16;11;2:24.109;12'],
    ],
    [
      'a log without a lap column',
      ['Time,Speed', ...Array.from({ length: 50 }, (_, index) => `${(index / 10).toFixed(1)},61.2`)],
    ],
    [
      'a log that starts late',
      ['Time,Speed', ...Array.from({ length: 50 }, (_, index) => `${(100 + index / 10).toFixed(1)},61.2`)],
    ],
  ])('%s', async (_layout, lines) => {
    expect(await readRuns(...lines)).toEqual([]);
  });
});

describe('lap times that rise as rain arrives', () => {
  test.each([6, 12])('%i laps are read as lap times first, with the elapsed reading on offer', async (lapCount) => {
    const times = Array.from({ length: lapCount }, (_, index) => 60_100 + index * 4_200);
    const { runs, timeColumns } = await readLines(
      'lap,time',
      ...times.map((timeMs, index) => `${index + 1},${timeMs / 1000}`),
    );
    expect(runs[0].laps.map((lap) => lap.timeMs)).toEqual(times);
    expect(timeColumns.map((column) => column.isDerived)).toEqual([false, true]);
  });
});

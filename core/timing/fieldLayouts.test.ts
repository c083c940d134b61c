import { readRuns } from '../../test/fixtures/timing/readLines';

const TIMES = [48320, 46915, 46702, 46788];
const OTHER_TIMES = [49107, 47560, 47233];

describe('several competitors', () => {
  test.each<[string, string[]]>([
    [
      'columns without the corner cell',
      ['Ana Diaz\tBo Lund', '1\t48.320\t49.107', '2\t46.915\t47.560', '3\t46.702\t47.233', '4\t46.788'],
    ],
    ['columns without lap numbers', ['Ana Diaz,Bo Lund', '48.320,49.107', '46.915,47.560', '46.702,47.233', '46.788,']],
    [
      'columns with positions',
      [
        'Laptimes',
        '#Nr.\tAna Diaz\tBo Lund',
        '0\t(0) 00.000\t(0) 00.000',
        '1\t(1) 48.320\t(2) 49.107',
        '2\t(1) 46.915\t(2) 47.560',
        '3\t(1) 46.702\t(2) 47.233',
        '4\t(1) 46.788\t',
      ],
    ],
    [
      'columns aligned with spaces',
      [
        'Lap  Ana Diaz  Bo Lund',
        '1    48.320    49.107',
        '2    46.915    47.560',
        '3    46.702    47.233',
        '4    46.788',
      ],
    ],
    [
      'columns under a results board',
      [
        'Pos,Name,Laps,Best',
        '1,Ana Diaz,4,46.702',
        '2,Bo Lund,3,47.233',
        ',Ana Diaz,Bo Lund',
        '1,48.320,49.107',
        '2,46.915,47.560',
        '3,46.702,47.233',
        '4,46.788,',
      ],
    ],
    [
      'columns headed by car number',
      [
        'Pos,Kart,Name,Best',
        '1,14,Ana Diaz,46.702',
        '2,7,Bo Lund,47.233',
        'Lap,14,7',
        '1,48.320,49.107',
        '2,46.915,47.560',
        '3,46.702,47.233',
        '4,46.788,',
      ],
    ],
    [
      'lists side by side',
      [
        'Ana Diaz,,Bo Lund,',
        'Lap,Time,Lap,Time',
        '1,48.320,1,49.107',
        '2,46.915,2,47.560',
        '3,46.702,3,47.233',
        '4,46.788,,',
      ],
    ],
    [
      'names above repeated headings',
      [
        ',Ana Diaz,,Bo Lund',
        'Lap,Time,Pos,Time,Pos',
        '1,48.320,1,49.107,2',
        '2,46.915,1,47.560,2',
        '3,46.702,1,47.233,2',
        '4,46.788,1,,',
      ],
    ],
    [
      'stacked lists',
      [
        'Ana Diaz',
        'Lap,Time',
        '1,48.320',
        '2,46.915',
        '3,46.702',
        '4,46.788',
        'Bo Lund',
        'Lap,Time',
        '1,49.107',
        '2,47.560',
        '3,47.233',
      ],
    ],
    [
      'stacked lists copied from a PDF',
      [
        'Lap Lap Tm Diff',
        '(14) Ana Diaz',
        '1 48.320 +1.618',
        '2 46.915 +0.213',
        '3 46.702',
        '4 46.788 +0.086',
        '(7) Bo Lund',
        '1 49.107 +1.874',
        '2 47.560 +0.327',
        '3 47.233',
      ],
    ],
    [
      'wrapped rows under a sector table',
      [
        'Rnk,Kart,Driver,Sector 1,Best lap',
        '1,14,Ana Diaz,21.943,46.702',
        '2,7,Bo Lund,22.633,47.233',
        'Kart,Driver,1,2,3,Avg,Record',
        '14,Ana Diaz,48.320,46.915,46.702,47.181,46.120',
        ',,46.788',
        '7,Bo Lund,49.107,47.560,47.233,47.967,46.950',
      ],
    ],
    [
      'rows headed "Lap 1"',
      [
        'Name,Lap 1,Lap 2,Lap 3,Lap 4,Best',
        'Ana Diaz,48.320,46.915,46.702,46.788,46.702',
        'Bo Lund,49.107,47.560,47.233,,47.233',
      ],
    ],
    ['rows without a header', ['Ana Diaz 48.320 46.915 46.702 46.788', 'Bo Lund 49.107 47.560 47.233']],
    [
      'a matrix a driver',
      [
        '14 - Ana Diaz',
        'Laps,1,2,3',
        ',48.320,46.915,46.702',
        '3,46.788',
        '7 - Bo Lund',
        'Laps,1,2,3',
        ',49.107,47.560,47.233',
      ],
    ],
    [
      'merged name cells',
      [
        'Driver,Lap,Time',
        'Ana Diaz,1,48.320',
        ',2,46.915',
        ',3,46.702',
        ',4,46.788',
        'Bo Lund,1,49.107',
        ',2,47.560',
        ',3,47.233',
      ],
    ],
    [
      'rows in lap order',
      [
        'Lap,Driver,Time',
        '1,Ana Diaz,48.320',
        '1,Bo Lund,49.107',
        '2,Ana Diaz,46.915',
        '2,Bo Lund,47.560',
        '3,Ana Diaz,46.702',
        '3,Bo Lund,47.233',
        '4,Ana Diaz,46.788',
      ],
    ],
    [
      'rows in lap order under an unknown heading',
      [
        'Lap,Who,Time',
        '1,Ana Diaz,48.320',
        '1,Bo Lund,49.107',
        '2,Ana Diaz,46.915',
        '2,Bo Lund,47.560',
        '3,Ana Diaz,46.702',
        '3,Bo Lund,47.233',
        '4,Ana Diaz,46.788',
      ],
    ],
    [
      'rows in lap order without a header',
      [
        'Ana Diaz,1,48.320',
        'Bo Lund,1,49.107',
        'Ana Diaz,2,46.915',
        'Bo Lund,2,47.560',
        'Ana Diaz,3,46.702',
        'Bo Lund,3,47.233',
        'Ana Diaz,4,46.788',
      ],
    ],
    [
      'a fixed-width report with pace lines',
      [
        '_______Driver___Car#____Laps____RaceTime____Fast Lap_',
        'Ana Diaz         #1       4     3:08.725      46.702',
        'Bo Lund         #12       3     2:23.900      47.233',
        ' ____1___ ____2___',
        ' 1/48.320',
        '   7/38.2',
        ' 1/46.915',
        '   7/33.3',
        ' 1/46.702',
        '   7/31.1',
        ' 1/46.788',
        '   7/30.2',
        ' -------- --------',
        '   3:08.7',
        ' ___11___ ___12___',
        '          2/49.107',
        '          2/47.560',
        '          2/47.233',
      ],
    ],
  ])('%s', async (_layout, lines) => {
    expect(await readRuns(...lines)).toEqual([
      [expect.stringContaining('Ana Diaz'), TIMES],
      [expect.stringContaining('Bo Lund'), OTHER_TIMES],
    ]);
  });

  test.each(['Scott Speed', 'Summer Best', 'Pit Lane Racing', 'Minh'])(
    'a driver named %s is not a summary or a heading',
    async (name) => {
      const expected = [
        ['Ana Diaz', [48320, 46915]],
        [name, [49107, 47560]],
      ];

      expect(
        await readRuns('Driver,Time', 'Ana Diaz,48.320', 'Ana Diaz,46.915', `${name},49.107`, `${name},47.560`),
      ).toEqual(expected);
      expect(await readRuns(`Lap,Ana Diaz,${name}`, '1,48.320,49.107', '2,46.915,47.560')).toEqual(expected);
      expect(await readRuns('Ana Diaz', '48.320', '46.915', name, '49.107', '47.560')).toEqual(expected);
    },
  );

  test('a second block with one driver belongs to that driver', async () => {
    const runs = await readRuns('#Nr.,Ana,Bo', '1,48.320,49.107', '2,46.915,47.560', '#Nr.,Cy', '1,50.100', '2,49.200');

    expect(runs[2]).toEqual(['Cy', [50100, 49200]]);
  });

  test('a position may precede a time of over a minute', async () => {
    const runs = await readRuns('Lap,Ana,Bo', '1,4/51.39,9/56.46', '2,7/47.91,5/1:04.32');

    expect(runs[1]).toEqual(['Bo', [56460, 64320]]);
  });

  test('sessions of one competitor are separate runs', async () => {
    expect(
      await readRuns('Session,Lap,Time', 'Heat,1,48.320', 'Heat,2,46.915', 'Final,1,46.702', 'Final,2,46.788'),
    ).toEqual([
      ['Heat', [48320, 46915]],
      ['Final', [46702, 46788]],
    ]);
  });
});

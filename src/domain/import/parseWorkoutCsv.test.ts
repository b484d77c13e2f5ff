import fc from 'fast-check';
import Papa from 'papaparse';
import {
  createHevyCsv,
  createStrongCsv,
  readImportFixture,
  STRONG_HEADER,
} from '../../../test/support/importFixtures';
import {setLogSchema} from '../../models/target';
import {ImportError} from './importError';
import {parseWorkoutCsv, parseWorkoutCsvInSteps} from './parseWorkoutCsv';

const EXPECTED_FIGURES = JSON.parse(readImportFixture('expected.json'));
const SAMPLE_NAMES = Object.keys(EXPECTED_FIGURES);

const parseMetric = text => parseWorkoutCsv(text, {defaultUnitSystem: 'metric'});
const listExercises = text => parseMetric(text).workouts.flatMap(({exercises}) => exercises);
const listSets = text => listExercises(text).flatMap(({setLogs}) => setLogs);
const listDates = text => parseMetric(text).workouts.map(({date}) => date);
const listRejections = text =>
  parseMetric(text).rejectedRows.map(({lineNumber, code}) => [lineNumber, code]);
const sumField = (sets, field) => sets.reduce((sum, set) => sum + (set[field] ?? 0), 0);
const expectFileError = (text, fields) =>
  expect(() => parseMetric(text)).toThrow(
    expect.objectContaining({name: 'ImportError', ...fields}),
  );

describe('sample exports', () => {
  test.each(SAMPLE_NAMES)('%s gives its expected figures', fileName => {
    const text = readImportFixture(fileName);
    const sets = listSets(text);

    expect(listRejections(text)).toEqual([]);
    expect({
      defaultUnitSystem: 'metric',
      dates: listDates(text),
      setCount: sets.length,
      totalReps: sumField(sets, 'reps'),
      totalSeconds: sumField(sets, 'seconds'),
      totalDistanceMeters: sumField(sets, 'distanceMeters'),
      heaviestWeightKg: Number(Math.max(...sets.map(set => set.weightKg ?? 0)).toFixed(2)),
    }).toEqual(EXPECTED_FIGURES[fileName]);
  });

  test.each(['strong', 'hevy', 'fitnotes'])('identifies the exports of %s', sourceApp => {
    const fileNames = SAMPLE_NAMES.filter(name => name.startsWith(sourceApp));

    const sourceApps = fileNames.map(name => parseMetric(readImportFixture(name)).sourceApp);

    expect(new Set(sourceApps)).toEqual(new Set([sourceApp]));
  });

  test('needs a default unit only for the Strong comma files after 2016', () => {
    const fileNames = SAMPLE_NAMES.filter(
      name => parseMetric(readImportFixture(name)).usesDefaultUnits,
    );

    expect(fileNames).toEqual([
      'strong-comma-rest-timer.csv',
      'strong-german.csv',
      'strong-french.csv',
    ]);
  });
});

describe('files saved again by a spreadsheet', () => {
  const mapCells = (rows, mapCell) => rows.map(row => row.map(mapCell));
  const padRows = rows => rows.map(row => [...row, ...Array(20 - row.length).fill('')]);
  const SAVE_FORMS = {
    semicolons: rows => Papa.unparse(rows, {delimiter: ';'}),
    tabs: rows => Papa.unparse(rows, {delimiter: '\t'}),
    'decimal commas': rows =>
      Papa.unparse(
        mapCells(rows, cell => cell.replace(/^(\d+)\.(\d+)$/, '$1,$2')),
        {delimiter: ';'},
      ),
    'a byte order mark': rows => `\uFEFF${Papa.unparse(rows, {quotes: true})}`,
    'empty rows': rows => Papa.unparse(rows.flatMap(row => [[], row, ['', '', '']])),
    'a title row': rows => Papa.unparse([['My workouts, 2026', ''], [], ...rows]),
    'upper case': rows => Papa.unparse(mapCells(rows, cell => cell.toUpperCase())),
    'padded rows': rows => Papa.unparse(padRows(rows)),
    'CR line ends': rows => Papa.unparse(rows, {newline: '\r'}),
    'non-breaking spaces': rows =>
      Papa.unparse(mapCells(rows, cell => cell.replaceAll(' ', '\u00a0'))),
    'day-first dates': rows =>
      Papa.unparse(mapCells(rows, cell => cell.replace(/^(\d{4})-(\d\d)-(\d\d)/, '$3/$2/$1'))),
    'month-first dates': rows =>
      Papa.unparse(mapCells(rows, cell => cell.replace(/^\d\d(\d\d)-(\d\d)-(\d\d)/, '$2/$3/$1'))),
  };
  const summarizeFile = text => ({
    dates: listDates(text),
    names: listExercises(text).map(({name}) => name.toLowerCase()),
    sets: listSets(text),
    rejections: listRejections(text),
  });

  test.each(Object.keys(SAVE_FORMS))('every sample gives the same result with %s', formName => {
    for (const text of SAMPLE_NAMES.map(readImportFixture)) {
      const delimiter = text.slice(0, 20).includes(';') ? ';' : ',';
      const rows = Papa.parse(text.replaceAll('\r\n', '\n').trim(), {delimiter}).data;

      expect(summarizeFile(SAVE_FORMS[formName](rows))).toEqual(summarizeFile(text));
    }
  });

  test('names the line and value of a date whose day and month could be swapped', () => {
    expectFileError(createStrongCsv([{date: '03/02/2026 18:30'}]), {
      code: 'ambiguousDate',
      lineNumber: 2,
      value: '03/02/2026 18:30',
    });
  });

  test('rejects a number that could be 1.25 or 1250', () => {
    expect(listRejections(createStrongCsv([{seconds: '1.250'}], ';'))).toEqual([
      [2, 'ambiguousNumber'],
    ]);
  });

  test.each([
    ['62,5', 1250],
    ['62.5', 1.25],
  ])('reads 1.250 by the decimal separator of %s in another row', (weight, expectedSeconds) => {
    const [set] = listSets(createStrongCsv([{seconds: '1.250'}, {weight}], ';'));

    expect(set.seconds).toBe(expectedSeconds);
  });

  test('reads a number with both separators', () => {
    expect(listSets(createStrongCsv([{seconds: '1.250,5'}], ';'))[0].seconds).toBe(1250.5);
  });
});

describe('dates', () => {
  test('reads every French month', () => {
    const months = 'janv. févr. mars avr. mai juin juil. août sept. oct. nov. déc.'.split(' ');

    const dates = listDates(createHevyCsv(months.map(month => `3 ${month} 2025, 18:00`)));

    expect(dates).toEqual(
      months.map((_, index) => `2025-${String(index + 1).padStart(2, '0')}-03`),
    );
  });

  test.each(
    'en-US en-GB es de it pt-BR tr nl pl ru uk sv da nb hr hu ro el id ja ko zh'.split(' '),
  )('reads the twelve months as the locale %s formats them', locale => {
    const format = new Intl.DateTimeFormat(locale, {
      day: 'numeric',
      month: 'short',
      year: 'numeric',
      timeZone: 'UTC',
    });
    const dates = Array.from({length: 12}, (_, index) => new Date(Date.UTC(2025, index, 23)));

    const text = createHevyCsv(dates.map(date => `${format.format(date)}, 18:00`));

    expect(listDates(text)).toEqual(dates.map(date => date.toISOString().slice(0, 10)));
  });

  test('refuses a file whose only month name differs between languages', () => {
    expectFileError(createHevyCsv(['3 lip 2025, 18:00']), {code: 'ambiguousDate'});
  });

  test.each([
    ['12:05 AM', '00:05'],
    ['12:05 PM', '12:05'],
    ['6:30\u202fp. m.', '18:30'],
  ])('reads the time %s', (timeText, expectedTime) => {
    expect(parseMetric(createHevyCsv([`Feb 3, 2026, ${timeText}`])).workouts[0].time).toBe(
      expectedTime,
    );
  });

  test('keeps a workout that crosses midnight on its start date', () => {
    const [workout] = parseMetric(readImportFixture('hevy-kg-multiline-notes.csv')).workouts;

    expect(workout).toMatchObject({date: '2026-02-03', durationSeconds: 50 * 60});
  });

  test('rejects a row after latestDate', () => {
    const {rejectedRows} = parseWorkoutCsv(createStrongCsv([{}]), {
      defaultUnitSystem: 'metric',
      latestDate: '2026-02-02',
    });

    expect(rejectedRows).toMatchObject([{code: 'futureDate'}]);
  });
});

describe('sets', () => {
  test('applies the default unit system to a file without units', () => {
    const {workouts} = parseWorkoutCsv(createStrongCsv([{distance: '1'}]), {
      defaultUnitSystem: 'imperial',
    });

    expect(workouts[0].exercises[0].setLogs[0]).toMatchObject({
      weightKg: 45.359237,
      distanceMeters: 1609.344,
    });
  });

  test('ignores the default unit system where the file states a unit', () => {
    const text = readImportFixture('hevy-french.csv');

    expect(parseWorkoutCsv(text, {defaultUnitSystem: 'imperial'})).toEqual(parseMetric(text));
  });

  test('keeps the kind of each set', () => {
    const sets = listSets(createStrongCsv(['W', '1', 'D', 'F', 'É'].map(setOrder => ({setOrder}))));

    expect(sets.map(({kind}) => kind)).toEqual(['warmup', 'working', 'drop', 'failure', 'failure']);
  });

  test.each([
    ['4', 1],
    ['6', 2],
    ['8', 3],
    ['8.5', 4],
    ['10', 5],
  ])('maps RPE %s to effort %i', (rpe, expectedEffort) => {
    expect(listExercises(createStrongCsv([{rpe}]))[0].effort).toBe(expectedEffort);
  });

  test('keeps identical rows as separate sets', () => {
    expect(listSets(createStrongCsv([{}, {}, {}]))).toHaveLength(3);
  });

  test('keeps a note that every row repeats once', () => {
    const [exercise] = listExercises(readImportFixture('hevy-kg-multiline-notes.csv'));

    expect(exercise.notes).toEqual(['Seat at 4\nslow on the way down']);
  });

  test('joins the alternating rows of a superset', () => {
    const rows = ['1', '2'].flatMap(setOrder => [{setOrder}, {setOrder, exerciseName: 'Dip'}]);

    expect(listExercises(createStrongCsv(rows)).map(({setLogs}) => setLogs.length)).toEqual([2, 2]);
  });

  test('keeps a second block of an exercise separate', () => {
    expect(listExercises(createStrongCsv([{}, {exerciseName: 'Dip'}, {}]))).toHaveLength(3);
  });

  test('continues an exercise of over 50 sets in a second block', () => {
    const exercises = listExercises(createStrongCsv(Array(60).fill({})));

    expect(exercises.map(({setLogs}) => setLogs.length)).toEqual([50, 10]);
  });

  test('restores the unquoted comma and the quote mark of FitNotes names', () => {
    const names = listExercises(readImportFixture('fitnotes-unquoted-comma-and-quote.csv')).map(
      ({name}) => name,
    );

    expect(names).toEqual(
      expect.arrayContaining(['Squat (High Bar, Paused)', 'Deficit Push Up 2"']),
    );
  });
});

describe('bad rows', () => {
  test.each([
    [{reps: '877777'}, 'outOfRange'],
    [{reps: '5.5'}, 'invalidNumber'],
    [{weight: '-20'}, 'invalidNumber'],
    [{weight: '62,5', rpe: '8'}, 'fieldCount'],
    [{weight: '62,5'}, 'fieldCount'],
    [{date: '2026-02-30 10:00:00'}, 'invalidDate'],
    [{exerciseName: ' '}, 'invalidName'],
    [{setOrder: 'Repos'}, 'unknownSetKind'],
    [{note: '"unterminated'}, 'malformedQuotes'],
  ])('lists the row %j as %s and imports the others', (row, expectedCode) => {
    const text = createStrongCsv([{}, row, {note: '"quoted"'}]);

    expect(listRejections(text)).toEqual([[3, expectedCode]]);
    expect(listSets(text)).toHaveLength(2);
  });

  test('does not take an unquoted decimal comma in FitNotes for part of the name', () => {
    const text =
      'Date,Exercise,Category,Weight (kgs),Reps,Distance,Distance Unit,Time\n2026-02-03,Squat,Legs,62,5,8,,,';

    expect(listRejections(text)).toEqual([[2, 'fieldCount']]);
  });

  test('counts the lines of a multi-line note in line numbers', () => {
    expect(listRejections(createStrongCsv([{note: '"a\nb"'}, {reps: 'x'}]))).toEqual([
      [4, 'invalidNumber'],
    ]);
  });
});

describe('bad files', () => {
  test.each([
    [' \n', 'empty'],
    ['PK\u0003\u0004\u0000', 'notText'],
    ['{"format":"tickset-backup"}', 'notCsv'],
    ['Name,Amount\nRent,900', 'unknownHeader'],
    [STRONG_HEADER.replace('Weight', 'Weight (stone)'), 'unknownHeader'],
    [STRONG_HEADER.replace('Reps,', ''), 'missingColumn'],
    [`${STRONG_HEADER}\n${'"a"b\n'.repeat(600)}`, 'tooManyBadRows'],
  ])('throws for file %#', (text, code) => {
    expectFileError(text, {code});
  });
});

describe('files longer than one batch', () => {
  const rows = Array.from({length: 3000}, (_, index) => ({
    reps: String(1 + (index % 20)),
    note: '"a,\nb"',
  }));
  const text = createStrongCsv([...rows, {reps: 'x'}]);

  test('reads every row once', () => {
    expect(listSets(text).map(({reps}) => String(reps))).toEqual(rows.map(({reps}) => reps));
  });

  test('continues line numbers across batches', () => {
    expect(listRejections(text)).toEqual([[6002, 'invalidNumber']]);
  });

  test('reports progress that rises to 1', () => {
    const fractions = [...parseWorkoutCsvInSteps(text, {defaultUnitSystem: 'metric'})];

    expect(fractions.length).toBeGreaterThan(2);
    expect(fractions).toEqual([...fractions].sort());
    expect(fractions.at(-1)).toBe(1);
  });
});

describe('seeded fuzzing', () => {
  const fragment = fc.oneof(
    fc.constantFrom(
      '"',
      '""',
      ',',
      ';',
      '\n',
      '\r',
      '\uFEFF',
      '1e999',
      '-',
      '.',
      '/',
      ':',
      '__proto__',
      '13/13/13',
      'lip',
    ),
    fc.string({unit: 'binary', maxLength: 8}),
  );
  const edit = fc.record({offset: fc.nat(1500), deleteCount: fc.nat(12), insertion: fragment});
  const applyEdit = (text, {offset, deleteCount, insertion}) =>
    text.slice(0, offset) + insertion + text.slice(offset + deleteCount);

  test('a corrupted sample gives valid sets or an ImportError', () => {
    const samples = SAMPLE_NAMES.map(readImportFixture);
    const property = fc.property(
      fc.constantFrom(...samples),
      fc.array(edit, {maxLength: 10}),
      (sample, edits) => {
        try {
          return listSets(edits.reduce(applyEdit, sample)).every(
            set => setLogSchema.safeParse(set).success,
          );
        } catch (error) {
          return error instanceof ImportError;
        }
      },
    );

    expect(fc.check(property, {seed: 11, numRuns: 2000}).counterexample).toBeNull();
  });

  test('every set row is either imported or rejected', () => {
    const cell = fc.oneof(fc.stringMatching(/^[\w .:,-]{0,6}$/), fc.nat(2000).map(String));
    const row = fc.record(
      {weight: cell, reps: cell, seconds: cell, exerciseName: cell, rpe: cell},
      {requiredKeys: []},
    );

    fc.assert(
      fc.property(fc.array(row), generatedRows => {
        const text = createStrongCsv(generatedRows);

        expect(listSets(text).length + listRejections(text).length).toBe(generatedRows.length);
      }),
      {seed: 11, numRuns: 200},
    );
  });
});

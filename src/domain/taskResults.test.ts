import {sampleRecords} from '../../test/support/recordArbitraries';
import {packResults, unpackResults} from './taskResults';

test.each(['any', 'largest'])('unpacks the results of %s tasks unchanged', size => {
  const results = sampleRecords('dailyTasks', {uid: 'user', size, count: 100}).map(
    ({date, sessionIndex, effort = null, target, setLogs}) => ({
      date,
      sessionIndex,
      effort,
      target,
      setLogs,
    }),
  );

  expect(unpackResults(packResults(results))).toEqual(results);
});

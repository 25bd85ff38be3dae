import { partialMatchKey } from '@tanstack/react-query';

import { getTopicQueryKeys, queryKeys } from './queryKeys';

function isInvalidated(queryKey, topic, jobId) {
  return getTopicQueryKeys(topic, jobId).some((prefix) => partialMatchKey(queryKey, prefix));
}

describe.each(['job', 'visits', 'updates', 'report', 'statement'])('topic %s', (topic) => {
  test('invalidates the named job and no other', () => {
    expect(isInvalidated(queryKeys[topic]('first'), topic, 'first')).toBe(true);
    expect(isInvalidated(queryKeys[topic]('second'), topic, 'first')).toBe(false);
  });

  test('invalidates every job if it names none', () => {
    expect(isInvalidated(queryKeys[topic]('second'), topic, null)).toBe(true);
  });

  test('does not invalidate the job lists', () => {
    expect(isInvalidated(queryKeys.jobs.list({}), topic, null)).toBe(false);
  });
});

test('an unknown topic invalidates nothing', () => {
  expect(getTopicQueryKeys('invoices', null)).toEqual([]);
});

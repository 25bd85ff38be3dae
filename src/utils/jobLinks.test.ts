import { parseJobLink } from './jobLinks';

const JOB_ID = '0b9f6c1e-52a4-4d0c-9a57-3f1e8c2d7b64';

test.each([
  `portone://jobs/${JOB_ID}`,
  `portone://jobs/${JOB_ID.toUpperCase()}/`,
  `portone://jobs/${JOB_ID}?source=mail`,
])('finds the job ID in %s', (url) => {
  expect(parseJobLink(url)).toBe(JOB_ID);
});

test.each([
  'portone://jobs/',
  'portone://jobs/142',
  `portone://buildings/${JOB_ID}`,
  `portone://jobs/${JOB_ID}/accept`,
])('ignores %s', (url) => {
  expect(parseJobLink(url)).toBeNull();
});

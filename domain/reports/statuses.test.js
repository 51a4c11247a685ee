import { getCommentRefusalReason, getStatusPath } from './statuses.js';

test.each([
  ['submitted', 'in_review', ['in_review']],
  ['submitted', 'rejected', ['in_review', 'in_progress', 'rejected']],
  ['in_review', 'resolved', ['in_progress', 'resolved']],
  ['in_progress', 'in_review', []],
  ['in_progress', 'in_progress', []],
  ['submitted', 'withdrawn', []],
  ['resolved', 'rejected', []],
  ['withdrawn', 'in_review', []],
])('the path from %s to %s is %j', (fromStatus, toStatus, expectedPath) => {
  expect(getStatusPath(fromStatus, toStatus)).toEqual(expectedPath);
});

test.each([
  ['submitted', null, null],
  ['in_review', null, 'report_awaiting_note'],
  ['in_progress', 'Vamos en camino.', null],
  ['resolved', 'Listo.', 'report_closed'],
])(
  'in status %s with lastNote %p, the comment refusal is %p',
  (status, lastNote, expectedReason) => {
    expect(getCommentRefusalReason({ status, lastNote })).toBe(expectedReason);
  },
);

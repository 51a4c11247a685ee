import { addMissingEvents, buildReportTimeline } from './timeline.js';

const buildEvent = (index, status, overrides) => ({
  index,
  status,
  kind: 'status_change',
  note: null,
  createdAt: 100 + index,
  ...overrides,
});

const listProgress = (events) =>
  buildReportTimeline(events).map(({ status, progress }) => [status, progress]);

test('an open report ends in the steps that are still to come', () => {
  expect(listProgress([buildEvent(1, 'in_review'), buildEvent(0, 'submitted')])).toEqual([
    ['submitted', 'completed'],
    ['in_review', 'current'],
    ['in_progress', 'upcoming'],
    ['resolved', 'upcoming'],
  ]);
});

test('a closed report has no upcoming step', () => {
  expect(listProgress([buildEvent(1, 'withdrawn'), buildEvent(0, 'submitted')])).toEqual([
    ['submitted', 'completed'],
    ['withdrawn', 'completed'],
  ]);
});

describe('addMissingEvents', () => {
  const REPORT = { status: 'in_progress', eventCount: 3, createdAt: 100, lastNote: 'Vamos hoy.' };

  test('derives the whole history from the report when no event is saved', () => {
    expect(addMissingEvents(REPORT, [])).toMatchObject([
      { status: 'submitted', createdAt: 100, note: null },
      { status: 'in_review', createdAt: null, note: null },
      { status: 'in_progress', createdAt: null, note: null },
      { status: 'in_progress', actor: 'operator', note: 'Vamos hoy.' },
    ]);
  });

  test('adds only the steps after the saved events, and no note that they hold', () => {
    const savedEvents = [buildEvent(1, 'in_review', { note: 'Vamos hoy.' })];
    expect(addMissingEvents(REPORT, savedEvents)).toMatchObject([
      ...savedEvents,
      { index: 2, status: 'in_progress', note: null },
    ]);
  });

  test('goes from submitted straight to withdrawn', () => {
    const report = { ...REPORT, status: 'withdrawn', lastNote: null };
    expect(addMissingEvents(report, [])).toMatchObject([
      { status: 'submitted' },
      { status: 'withdrawn' },
    ]);
  });

  test('adds nothing to events that are newer than the report', () => {
    const savedEvents = [buildEvent(3, 'resolved')];
    expect(addMissingEvents(REPORT, savedEvents)).toEqual(savedEvents);
  });
});

import { selectRelatedItems } from './relatedItems.js';

test('lists the other items of the same type before the newest of other types, each once', () => {
  const item = { id: 'current', type: 'event' };
  const event = { id: 'older', type: 'event' };
  const interview = { id: 'newest', type: 'interview' };
  expect(selectRelatedItems(item, [item, event], [interview, item, event])).toEqual([
    event,
    interview,
  ]);
});

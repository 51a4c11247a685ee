import { findGameInProgress, findNextGame } from './merchants.js';

const FIRST_GAME = { startsAt: 1000, endsAt: 2000 };
const SECOND_GAME = { startsAt: 5000, endsAt: 6000 };
const PARTNER = { stadiumPartner: true, games: [FIRST_GAME, SECOND_GAME] };

test.each([
  [999, null],
  [1000, FIRST_GAME],
  [1999, FIRST_GAME],
  [2000, null],
])('the game in progress at %i is %j', (now, expectedGame) => {
  expect(findGameInProgress(PARTNER, now)).toBe(expectedGame);
});

test('a merchant that is not a stadium partner has no game in progress', () => {
  expect(findGameInProgress({ ...PARTNER, stadiumPartner: false }, 1500)).toBeNull();
});

test('the next game is the first that has not started', () => {
  expect(findNextGame(PARTNER, 1500)).toBe(SECOND_GAME);
});

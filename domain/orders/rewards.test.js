import { calculateCashback, calculateCashbackPct, calculatePointsEarned } from './rewards.js';

const buildItem = (lineTotalUsdCents, cashbackPct) => ({ lineTotalUsdCents, cashbackPct });

test('weights cashbackPct by line amount', () => {
  expect(calculateCashbackPct([buildItem(3000, 10), buildItem(1000, 2)])).toBe(8);
});

test('has a cashbackPct of 0 when every line is free', () => {
  expect(calculateCashbackPct([buildItem(0, 10)])).toBe(0);
});

test('pays no cashback when every line is free', () => {
  expect(calculateCashback([buildItem(0, 10)], 0)).toBe(0);
});

test('pays cashback on the paid amount only', () => {
  expect(calculateCashback([buildItem(30000, 5)], 9000)).toBe(450);
});

test('rounds half a cent up when the average is a recurring decimal', () => {
  expect(calculateCashback([buildItem(100, 1), buildItem(200, 0)], 150)).toBe(1);
});

test('earns the points of every unit', () => {
  const items = [
    { pointsEarned: 20, qty: 3 },
    { pointsEarned: 5, qty: 1 },
  ];
  expect(calculatePointsEarned(items)).toBe(65);
});

import { listAxisTicks } from '../charts/valueScale';

it('extends the axis below zero for a negative value', () => {
  expect(listAxisTicks([-120, 640])).toEqual([-200, 0, 200, 400, 600, 800]);
});

it('starts the axis near values that are far from zero', () => {
  expect(listAxisTicks([181, 197])).toEqual([180, 185, 190, 195, 200]);
});

it('centres a constant value', () => {
  expect(listAxisTicks([7, 7])).toEqual([6, 6.5, 7, 7.5, 8]);
});

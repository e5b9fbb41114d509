import { calculateTotals } from '../estimationTotals';

const material = { kind: 'material', desc: 'Glass', qty: 10, rate: 50 } as const;
const labour = { kind: 'labour', desc: 'Glazier', qty: 5, rate: 100 } as const;
const overhead = { kind: 'overhead', desc: 'Crane', qty: 1, rate: 70 } as const;

describe('calculateTotals', () => {
  it('adds the percentage to materials and labour, and leaves overhead lines out', () => {
    expect(calculateTotals([material, labour, overhead], 10, 'AED').total).toBe(1100);
  });

  it('rounds each line half up', () => {
    const line = { ...material, qty: 1, rate: 1.005 };

    expect(calculateTotals([line, line], 0, 'AED').total).toBe(2.02);
  });

  it.each([
    [70, 7],
    [123.41, 12.35],
    [50, null],
    [20_000, null],
  ])('offers for overhead lines of %d the percentage %s', (rate, expectedPct) => {
    expect(calculateTotals([material, labour, { ...overhead, rate }], 5, 'AED').coveringPct).toBe(expectedPct);
  });

  it('offers no percentage without material or labour', () => {
    expect(calculateTotals([overhead], 5, 'AED').coveringPct).toBeNull();
  });
});

import fc from 'fast-check';
import { reconcileCounter } from '../liveCounter';

test('equals the walked total for any health store latency', () => {
  const eventArbitrary = fc.record({ stepCount: fc.nat(200), storeAdvance: fc.nat(400) });

  fc.assert(
    fc.property(fc.array(eventArbitrary), (events) => {
      let counter = { date: '2027-01-13', displayedSteps: 0, storedSteps: 0 };
      let walkedSteps = 0;
      for (const { stepCount, storeAdvance } of events) {
        walkedSteps += stepCount;
        counter = reconcileCounter(
          { ...counter, displayedSteps: counter.displayedSteps + stepCount },
          Math.min(walkedSteps, counter.storedSteps + storeAdvance),
        );
      }

      expect(counter.displayedSteps).toBe(walkedSteps);
    }),
    { seed: 1 },
  );
});

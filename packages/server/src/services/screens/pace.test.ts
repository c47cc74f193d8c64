import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { createPace } from './pace';

let time;
beforeEach(() => {
  time = 1;
  vi.spyOn(performance, 'now').mockImplementation(() => time);
});
afterEach(() => vi.restoreAllMocks());

test('scans that run together do not add up their holds on the event loop', async () => {
  const log = [];
  function slowStep() {
    time += 20;
    log.push('scan');
    setImmediate(() => log.push('other'));
  }
  await Promise.all([1, 2, 3].map(() => createPace('en')([1, 2, 3], slowStep)));
  expect(log.filter((entry) => entry === 'scan')).toHaveLength(9);
  expect(log.join()).not.toContain('scan,scan,scan');
});

test('a scan is refused after 30 seconds', async () => {
  const step = vi.fn(() => void (time += 1000));
  await expect(createPace('en')(Array(100).keys(), step)).rejects.toThrow('take too long');
  expect(step).toHaveBeenCalledTimes(30);
});

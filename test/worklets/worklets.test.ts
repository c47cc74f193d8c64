import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { expect, test } from 'vitest';
import { checkWorklets } from './check';

test("everything that the app's gestures and derived values call is a worklet", () => {
  const app = path.join(import.meta.dirname, '../../packages/mobile');
  const files = readdirSync(app, { recursive: true })
    .filter((file) => /(?<!\.test|\.web)\.tsx?$/.test(file) && !/^(node_modules|dist)/.test(file))
    .map((file) => path.join(app, file));
  const sources = new Map(files.map((file) => [file, readFileSync(file, 'utf8')]));
  const entries = files.filter((file) =>
    /'worklet'|react-native-(reanimated|gesture-handler|worklets)/.test(sources.get(file)),
  );

  const { worklets, problems } = checkWorklets(sources, entries);
  expect(problems).toEqual([]);
  expect(worklets).toBeGreaterThan(100);
});

test.each([
  ["import { plain } from './other'; Gesture.Pan().onEnd(() => plain());", 'plain is not a worklet'],
  ["import { plain } from './other'; useDerivedValue(() => [1].map(plain));", 'plain is not a worklet'],
  ["import { format } from 'date-fns'; useDerivedValue(() => format(1));", 'format is not a worklet'],
  ['const Row = ({ onTap }) => Gesture.Tap().onEnd(() => onTap());', 'onTap is not a worklet'],
  ["'worklet'; function early() { return late(); } function late() {}", 'late is captured before'],
  ["'worklet'; const GAP = 1; function space(gap = GAP) { return gap; }", 'GAP is a default parameter'],
])('the check finds the fault in: %s', (source, problem) => {
  const [file, other] = ['faulty.ts', 'other.ts'].map((name) => path.resolve(name));
  const sources = new Map([
    [file, source],
    [other, 'export function plain() {}'],
  ]);
  expect(checkWorklets(sources, [file]).problems).toEqual([expect.stringContaining(problem)]);
});

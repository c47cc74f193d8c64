import path from 'node:path';
import { parseSync, transformSync, traverse } from '@babel/core';

const UI_LIBRARIES = ['react-native-reanimated', 'react-native-worklets', '@shopify/react-native-skia'];
const SHARED_VALUE_METHODS = ['get', 'set', 'modify'];

/** The plugin turns each worklet into a call of a factory, whose argument lists what the worklet captures. */
const isWorklet = (node) => node?.type === 'CallExpression' && Boolean(node.callee.id?.name.endsWith('Factory'));

/** Whether a gesture's chain of calls, up to this one, has taken it off the UI thread. */
const runsOnJs = (link) =>
  link?.type === 'CallExpression' &&
  ((link.callee.property?.name === 'runOnJS' && link.arguments[0].value) || runsOnJs(link.callee.object));

/** How a captured value is used at one place: called, a method called on it, or handed to another function. */
function useOf(reference) {
  let whole = reference;
  while (whole.key === 'object') whole = whole.parentPath;
  if (whole.key === 'callee') return whole === reference ? 'call' : `.${whole.node.property.name}`;
  return whole === reference && whole.parent.callee?.name !== 'scheduleOnRN' ? 'value' : 'harmless';
}

/** Finds what would crash on a phone's UI thread, in the real plugin's output. `sources` maps paths to their text. */
export function checkWorklets(sources, entries) {
  const programs = new Map();

  function programOf(file) {
    if (!programs.has(file)) {
      const options = { filename: file, babelrc: false, configFile: false };
      const parserOpts = { plugins: file.endsWith('x') ? ['typescript', 'jsx'] : ['typescript'] };
      const plugins = [['react-native-worklets/plugin', { disableSourceMaps: true }]];
      const { code } = transformSync(sources.get(file), { ...options, parserOpts, plugins });
      traverse(parseSync(code, { ...options, parserOpts }), { Program: (program) => void programs.set(file, program) });
    }
    return programs.get(file);
  }

  function kindOfExport(importer, source, name) {
    if (!source.startsWith('.')) return UI_LIBRARIES.includes(source) ? 'worklet' : 'foreign';
    const stem = path.resolve(path.dirname(importer), source);
    const file = ['.ts', '.tsx', `${path.sep}index.ts`].map((end) => stem + end).find((known) => sources.has(known));
    const program = programOf(file);
    if (program.scope.hasOwnBinding(name)) return kindOf(file, program.scope.getBinding(name));
    const passedOn = program.node.body.filter((node) => node.type.startsWith('Export') && node.source);
    return passedOn.map((node) => kindOfExport(file, node.source.value, name)).find(Boolean);
  }

  function kindOf(file, binding) {
    if (!binding) return 'foreign';
    const { node, parent } = binding.path;
    if (binding.kind === 'module') return kindOfExport(file, parent.source.value, node.imported?.name);
    if (isWorklet(node.init)) return 'worklet';
    if (/Function/.test((node.init ?? node).type)) return 'function';
    return node.init?.type === 'ArrayExpression' ? 'array' : 'unknown';
  }

  function isUnsafe(kind, use) {
    if (kind === 'worklet' || kind === 'array' || use === 'harmless') return false;
    if (use === 'value') return kind === 'function';
    return kind !== 'unknown' || !SHARED_VALUE_METHODS.includes(use.slice(1));
  }

  function problemsOf(file, call, name) {
    const binding = call.scope.getBinding(name);
    const uses = call.get('callee').scope.getBinding(name).referencePaths;
    const inside = uses.filter((use) => use.getFunctionParent().node !== call.node.callee);
    const inOneScope = binding?.scope.getFunctionParent() === call.scope.getFunctionParent();
    const inParameters = (use) =>
      use.find((part) => part.listKey === 'params')?.parentPath.getFunctionParent().node === call.node.callee;
    return [
      inside.some((use) => isUnsafe(kindOf(file, binding), useOf(use))) && 'is not a worklet',
      inOneScope && binding.path.node.start > call.node.start && 'is captured before it is defined',
      inside.some(inParameters) && 'is a default parameter, which is read before the closure is unpacked',
    ].filter(Boolean);
  }

  const problems = [];
  let worklets = 0;
  for (const file of entries) {
    programOf(file).traverse({
      CallExpression(call) {
        if (!isWorklet(call.node) || runsOnJs(call.parent)) return;
        worklets++;
        for (const { key } of call.node.arguments[0].properties) {
          problems.push(
            ...problemsOf(file, call, key.name).map((text) => `${path.basename(file)}: ${key.name} ${text}`),
          );
        }
      },
    });
  }
  return { worklets, problems };
}

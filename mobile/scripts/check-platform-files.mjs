// The compiler checks every import against `thing.ts`, but a bundler may pick `thing.web.ts` or `thing.ios.ts` in its
// place. This checks that each such file exports all that the plain one does, with types that fit.
import assert from 'node:assert/strict';
import { join, relative } from 'node:path';
import ts from 'typescript';
import { appFolder } from './expo.mjs';

const platformSuffix = /\.(web|ios|android|native)\.tsx?$/;

const { fileNames, options } = ts.getParsedCommandLineOfConfigFile(join(appFolder, 'tsconfig.json'), {}, ts.sys);
const program = ts.createProgram(fileNames, options);
const checker = program.getTypeChecker();

/** The type of each value that a file exports, by its name. */
function exportsOf(file) {
  const module = checker.getSymbolAtLocation(program.getSourceFile(file));
  const values = checker.getPropertiesOfType(checker.getTypeOfSymbol(module));
  return new Map(values.map((value) => [value.name, checker.getTypeOfSymbol(value)]));
}

function faultsOf(file) {
  const stem = file.replace(platformSuffix, '');
  const plainFile = fileNames.find((name) => name === `${stem}.ts` || name === `${stem}.tsx`);
  if (!plainFile) return ['has no plain file beside it'];
  const own = exportsOf(file);
  return [...exportsOf(plainFile)].flatMap(([name, expected]) => {
    if (!own.has(name)) return [`does not export ${name}`];
    return checker.isTypeAssignableTo(own.get(name), expected) ? [] : [`exports ${name} with another type`];
  });
}

const faults = fileNames
  .filter((file) => platformSuffix.test(file))
  .flatMap((file) => faultsOf(file).map((fault) => `${relative(appFolder, file)} ${fault}`));

assert.deepEqual(faults, [], faults.join('\n'));

// A browser understands every Tailwind class. NativeWind silently drops those that a phone does not, so this names them.
import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import ts from 'typescript';
import { appFolder } from './expo.mjs';

const compiler = join(import.meta.dirname, 'native-styles.mjs');
const { rules } = JSON.parse(execFileSync(process.execPath, [compiler, 'android'], { encoding: 'utf8' }));

/** A browser's prefixed copy of a property is no loss. */
const isHarmless = ({ property }) => /^-(webkit|moz)-/.test(property);
const compiles = (name) => Object.hasOwn(rules, name) && (rules[name].warnings ?? []).every(isHarmless);

/** Whether the node is a class attribute's value, or a branch or a part of one. */
function isClassValue(node) {
  const { parent } = node;
  if (ts.isJsxAttribute(parent)) return /className$/i.test(parent.name.getText());
  if (ts.isConditionalExpression(parent)) return node !== parent.condition && isClassValue(parent);
  const wraps = [ts.isJsxExpression, ts.isTemplateExpression, ts.isTemplateSpan, ts.isParenthesizedExpression];
  return wraps.some((is) => is(parent)) && isClassValue(parent);
}

/** A string elsewhere, as in a table of variants, is taken for classes when it holds one. */
function classesIn(node) {
  if (!ts.isStringLiteral(node) && !ts.isTemplateLiteralToken(node)) return node.getChildren().flatMap(classesIn);
  const words = node.text.split(/\s+/).filter(Boolean);
  return isClassValue(node) || words.some((word) => word.includes('-') && compiles(word)) ? words : [];
}

const dropped = ['app', 'component']
  .flatMap((folder) => readdirSync(join(appFolder, folder), { recursive: true }).map((file) => join(folder, file)))
  .filter((file) => /(?<!\.web|\.test)\.tsx?$/.test(file))
  .flatMap((file) => {
    const source = ts.createSourceFile(file, readFileSync(join(appFolder, file), 'utf8'), ts.ScriptTarget.Latest, true);
    return classesIn(source)
      .filter((name) => !name.startsWith('web:') && !compiles(name))
      .map((name) => `${file}: ${name}`);
  });

assert.deepEqual(dropped, [], `Phones drop these classes. Use a style, or the prefix web:.\n${dropped.join('\n')}`);

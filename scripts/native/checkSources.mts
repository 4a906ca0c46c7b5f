import assert from 'node:assert/strict';
import { readdirSync } from 'node:fs';
import { join } from 'node:path';

import kotlin from '@ast-grep/lang-kotlin';
import swift from '@ast-grep/lang-swift';
import { parse, registerDynamicLanguage, type SgNode } from '@ast-grep/napi';

import { readText } from './projectCopy.mts';

const SOURCE_SETS = [
  { language: 'swift', extension: '.swift', directory: 'mobile/targets' },
  { language: 'kotlin', extension: '.kt', directory: 'mobile/wear/src' },
  { language: 'kotlin', extension: '.kt', directory: 'mobile/modules' },
];
const MESSAGE_FILES = [
  { path: 'mobile/targets/watch/Messages.swift', typePattern: /^struct (\w+): Codable \{([^}]*)\}/gm },
  {
    path: 'mobile/wear/src/main/java/app/kadran/wear/Messages.kt',
    typePattern: /^data class (\w+)\(([^)]*)\)/gm,
  },
];
const PRIMITIVE_CHECKS: Record<string, (value: unknown) => boolean> = {
  String: (value) => typeof value === 'string',
  Bool: (value) => typeof value === 'boolean',
  Boolean: (value) => typeof value === 'boolean',
  Double: Number.isFinite,
  Int: (value) => Number.isInteger(value) && Math.abs(Number(value)) < 2 ** 31,
  Int64: Number.isSafeInteger,
  Long: Number.isSafeInteger,
};

/** The parser reports unexpected text as an ERROR node, and a missing token as a leaf without text. */
function findSyntaxError(node: SgNode): SgNode | undefined {
  if (node.kind() === 'ERROR' || (node.isLeaf() && !node.isNamed() && node.text() === '')) return node;
  return node.children().map(findSyntaxError).find(Boolean);
}

export function checkSyntax(): void {
  registerDynamicLanguage({ swift, kotlin });
  for (const { language, extension, directory } of SOURCE_SETS) {
    const names = readdirSync(directory, { recursive: true, encoding: 'utf8' }).filter((name) =>
      name.endsWith(extension),
    );
    assert.ok(names.length > 0, `${directory} holds no ${extension} file.`);
    for (const path of names.map((name) => join(directory, name))) {
      const error = findSyntaxError(parse(language, readText(path)).root());
      if (error)
        assert.fail(
          `${path}:${error.range().start.line + 1}: syntax error near "${error.text().slice(0, 60)}"`,
        );
    }
  }
}

/** Fails unless a decoder for `type` would accept `value`. `bodyByType` holds each type's field declarations. */
function checkValue(value: unknown, type: string, bodyByType: Map<string, string>, path: string): void {
  const elementType = /^(?:\[|List<)(\w+)/.exec(type)?.[1];
  if (elementType) {
    assert.ok(Array.isArray(value) && value.length > 0, `${path} must be a non-empty array in the fixture.`);
    value.forEach((element, index) => checkValue(element, elementType, bodyByType, `${path}[${index}]`));
    return;
  }
  const body = bodyByType.get(type);
  if (body === undefined) {
    assert.ok(
      PRIMITIVE_CHECKS[type]?.(value),
      `${path} is ${JSON.stringify(value)}, but is declared as ${type}.`,
    );
    return;
  }
  for (const [, name = '', fieldType = ''] of body.matchAll(/(?:let|val) (\w+): ([^\s,]+)/g))
    checkValue(
      (value as Record<string, unknown> | undefined)?.[name],
      fieldType,
      bodyByType,
      `${path}.${name}`,
    );
}

export function checkMessageDeclarations(): void {
  const { state, batch } = JSON.parse(readText('mobile/src/features/watch/protocolFixture.json'));
  for (const { path, typePattern } of MESSAGE_FILES) {
    const declarations = [...readText(path).matchAll(typePattern)];
    const bodyByType = new Map(declarations.map(([, name = '', body = '']) => [name, body]));
    checkValue(state, 'WatchState', bodyByType, `${path}: state`);
    checkValue(batch, 'CommandBatch', bodyByType, `${path}: batch`);
    // A watch may ignore fields of the state, but it must send every field of a command.
    for (const name of Object.keys(batch.commands[0]))
      assert.ok(
        bodyByType.get('WatchCommand')?.includes(` ${name}: `),
        `${path}: WatchCommand lacks ${name}.`,
      );
  }
}

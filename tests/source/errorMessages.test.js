import { readdirSync } from 'node:fs';
import path from 'node:path';
import { ERROR_MESSAGES } from '@mapire/domain/errors';
import {
  listFirstArguments,
  listKeyPatterns,
  listSourceNodes,
  listStringValues,
  matchKeyPattern,
} from '../support/sourceCode.js';

const MESSAGES_DIRECTORY = 'domain/errors/messages';
const REASON_NAME_PATTERN = /(refusal|error|decline)Reason$|Refusal$/i;
const ZOD_MESSAGE_PROPERTIES = ['error', 'message'];
const ZOD_CHECKS = ['int', 'length', 'max', 'min', 'positive', 'refine', 'regex'];

const reasons = Object.keys(ERROR_MESSAGES);
// A payment gateway supplies the decline reasons, so its fake counts as source.
const nodes = ['domain', 'functions/src', 'dev/fakes', 'mobile/src', 'backoffice/src'].flatMap(
  listSourceNodes,
);

const lacksText = (pattern) => !reasons.some((reason) => matchKeyPattern(pattern, reason));

test('every refusal reason has a text', () => {
  const thrownReasons = listFirstArguments(nodes, 'RefusalError');
  const assignedReasons = nodes
    .filter((node) => REASON_NAME_PATTERN.test((node.key ?? node.id)?.name))
    .flatMap((node) => listStringValues(node.value ?? node.init ?? node));

  expect(thrownReasons).toContain('rate_limited');
  expect([...thrownReasons, ...assignedReasons].filter(lacksText)).toEqual([]);
});

test('every schema message has a text', () => {
  const messages = nodes
    .flatMap((node) => {
      if (ZOD_MESSAGE_PROPERTIES.includes(node.key?.name)) return node.value;
      return ZOD_CHECKS.includes(node.callee?.property?.name) ? node.arguments : [];
    })
    .flatMap(listStringValues)
    .filter((value) => /^[a-z]+(_[a-z]+)+$/.test(value));

  expect(messages).toContain('field_required');
  expect(messages.filter(lacksText)).toEqual([]);
});

test('every text belongs to a reason that the source can produce', () => {
  const patterns = listKeyPatterns(nodes)
    .map((pattern) => pattern.replace(/^errors\./, ''))
    .filter((pattern) => /^[a-z]/.test(pattern));

  const unusedReasons = reasons.filter(
    (reason) => !patterns.some((pattern) => matchKeyPattern(pattern, reason)),
  );
  expect(unusedReasons).toEqual([]);
});

test('no two areas define the same reason', () => {
  const areaReasons = readdirSync(MESSAGES_DIRECTORY)
    .flatMap((file) => Object.values(require(path.resolve(MESSAGES_DIRECTORY, file))))
    .flatMap(Object.keys);

  expect(areaReasons.filter((reason, index) => areaReasons.indexOf(reason) < index)).toEqual([]);
});

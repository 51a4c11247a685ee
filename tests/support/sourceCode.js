import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { parseSync, types } from '@babel/core';

const WILDCARD = '*';
const EXCLUDED_PATH_PATTERN = /node_modules|locales|errors\/messages|\.test\.js$/;

function listNodes(rootNode) {
  const nodes = [];
  types.traverseFast(rootNode, (node) => {
    nodes.push(node);
  });
  return nodes;
}

/** Returns every syntax node of the files under `directory`, except tests and users' texts. */
export function listSourceNodes(directory) {
  return readdirSync(directory, { recursive: true })
    .filter((file) => /\.jsx?$/.test(file) && !EXCLUDED_PATH_PATTERN.test(file))
    .map((file) => readFileSync(path.join(directory, file), 'utf8'))
    .map((source) => parseSync(source, { configFile: false, parserOpts: { plugins: ['jsx'] } }))
    .flatMap(listNodes);
}

/** Returns the strings that `node` evaluates to or returns, with WILDCARD for each `${…}`. */
export function listStringValues(node) {
  switch (node?.type) {
    case 'StringLiteral':
      return [node.value];
    case 'TemplateLiteral':
      return [node.quasis.map(({ value }) => value.cooked).join(WILDCARD)];
    case 'ConditionalExpression':
      return [node.consequent, node.alternate].flatMap(listStringValues);
    case 'LogicalExpression':
      return [node.left, node.right].flatMap(listStringValues);
    case 'ArrayExpression':
      return node.elements.flatMap(listStringValues);
    case 'FunctionDeclaration':
      return listNodes(node)
        .filter(({ type }) => type === 'ReturnStatement')
        .flatMap(({ argument }) => listStringValues(argument));
    default:
      return [];
  }
}

/** Returns the distinct first arguments of the calls to `functionName`, as `listStringValues` does. */
export function listFirstArguments(nodes, functionName) {
  const calls = nodes.filter((node) => node.callee?.name === functionName);
  return [...new Set(calls.flatMap((call) => listStringValues(call.arguments[0])))];
}

/** Returns the distinct strings of `nodes` that have the form of a key, such as "orders.*.title". */
export function listKeyPatterns(nodes) {
  return [...new Set(nodes.flatMap(listStringValues))].filter(
    (value) => /^[\w.*]+$/.test(value) && value !== WILDCARD,
  );
}

/** Returns the text that each WILDCARD of `pattern` matches in `key`, or undefined for no match. */
export function matchKeyPattern(pattern, key) {
  if (!pattern.includes(WILDCARD)) return pattern === key ? [] : undefined;
  const expression = pattern.replaceAll('.', '\\.').replaceAll(WILDCARD, '(\\w+)');
  return key.match(`^${expression}$`)?.slice(1);
}

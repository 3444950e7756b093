// Parses the Swift files named as arguments. It finds bad syntax, but no wrong name or type.
// The parser is no dependency of the app: .ci/run installs it and sets NODE_PATH.
const { readFileSync } = require('node:fs');
const Parser = require('tree-sitter');
const swift = require('tree-sitter-swift');

function innermostError(node) {
  const child = node.children.find(({ hasError }) => hasError);
  return child ? innermostError(child) : node;
}

const parser = new Parser();
parser.setLanguage(swift);

const paths = process.argv.slice(2);
if (paths.length === 0) throw new Error('No Swift file was named.');

for (const path of paths) {
  const { rootNode } = parser.parse(readFileSync(path, 'utf8'));
  if (!rootNode.hasError) continue;
  const { row, column } = innermostError(rootNode).startPosition;
  console.error(`${path}:${row + 1}:${column + 1}: syntax error`);
  process.exitCode = 1;
}
console.log(`Parsed ${paths.length} Swift files.`);

import kotlin from '@ast-grep/lang-kotlin';
import swift from '@ast-grep/lang-swift';
import { parse, registerDynamicLanguage, type SgNode } from '@ast-grep/napi';
import { formatPath, readText, requireFiles } from '../project.ts';

registerDynamicLanguage({ kotlin, swift });

function findInvalidNodes(node: SgNode): SgNode[] {
  // The parser represents a missing token as an empty leaf, not as an ERROR node.
  const isInvalid = node.kind() === 'ERROR' || (node.isLeaf() && node.text() === '');
  return isInvalid ? [node] : node.children().flatMap(findInvalidNodes);
}

/** Every Kotlin and Swift file parses. */
export function checkSourceSyntax(): string[] {
  return requireFiles('{android,ios,modules}/**/*.{kt,swift}').flatMap((file) => {
    const root = parse(file.endsWith('.kt') ? 'kotlin' : 'swift', readText(file)).root();
    return findInvalidNodes(root).map(
      (node) => `${formatPath(file)}:${node.range().start.line + 1}: syntax error`,
    );
  });
}

import kotlin from '@ast-grep/lang-kotlin';
import swift from '@ast-grep/lang-swift';
import { parse, registerDynamicLanguage, type SgNode } from '@ast-grep/napi';
import { filesMatching, read, type Check } from './tools.ts';

registerDynamicLanguage({ kotlin, swift });

/** The parser marks what it cannot read, and invents an empty token where one is missing. */
function faultsIn(node: SgNode): SgNode[] {
  const missing = node.isLeaf() && node.text() === '';
  return node.kind() === 'ERROR' || missing ? [node] : node.children().flatMap(faultsIn);
}

export const checkSyntax: Check = () =>
  Object.entries({ kotlin: 'android/**/*.kt', swift: 'ios/**/*.swift' }).flatMap(
    ([language, pattern]) =>
      filesMatching(pattern).flatMap((file) =>
        faultsIn(parse(language, read(file)).root()).map(
          (fault) => `${file}:${fault.range().start.line + 1} does not parse`,
        ),
      ),
  );

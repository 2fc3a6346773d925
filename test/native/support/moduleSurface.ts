import kotlin from '@ast-grep/lang-kotlin';
import swift from '@ast-grep/lang-swift';
import { Lang, parse, registerDynamicLanguage } from '@ast-grep/napi';

import { findCaptures } from './project';

registerDynamicLanguage({ kotlin, swift });

const formatSignature = (isAsync: boolean, name: string, parameterCount: number) =>
  `${isAsync ? 'async ' : ''}${name}/${parameterCount}`;

/** Reads the module name and the methods of `declare class … extends NativeModule`. */
export function parseTypeScriptSurface(source: string) {
  const methods = parse(Lang.TypeScript, source)
    .root()
    .findAll({ rule: { kind: 'method_signature', inside: { kind: 'class_body' } } });
  return {
    names: findCaptures(source, /require(?:Optional)?NativeModule<\w+>\(\s*'(\w+)'/g),
    functions: methods
      .map((method) =>
        formatSignature(
          /^:\s*Promise</.test(method.field('return_type').text()),
          method.field('name').text(),
          method
            .field('parameters')
            .children()
            .filter((node) => node.kind().endsWith('_parameter')).length,
        ),
      )
      .sort(),
  };
}

/** Reads `Name` and each function of a module definition. A `Promise` parameter is not counted. */
export function parseNativeSurface(language: 'swift' | 'kotlin', source: string) {
  const root = parse(language, source).root();
  const closures = root.findAll({ rule: { kind: 'lambda_literal' } });
  const declarations = [...source.matchAll(/^\s*(Async)?Function(?:<.+>)?\("(\w+)"\)/gm)];
  const parameterKind = language === 'swift' ? 'lambda_parameter' : 'variable_declaration';
  return {
    names: findCaptures(source, /^\s*Name\("(\w+)"\)/gm),
    functions: declarations
      .map(({ 1: asyncPrefix, 2: name, index }) => {
        const parameters = closures
          .find((closure) => closure.range().start.index > index)
          .children()
          .find((node) => ['lambda_function_type', 'lambda_parameters'].includes(node.kind()))
          ?.findAll({ rule: { kind: parameterKind, not: { regex: ':\\s*Promise$' } } });
        return formatSignature(Boolean(asyncPrefix), name, parameters?.length ?? 0);
      })
      .sort(),
  };
}

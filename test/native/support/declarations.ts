import swift from '@ast-grep/lang-swift';
import { Lang, parse, registerDynamicLanguage, type SgNode } from '@ast-grep/napi';

registerDynamicLanguage({ swift });

/** Each type's sorted members: `name: Type` in Swift's notation, or the cases of an enum. */
type Declarations = Record<string, string[]>;

const SWIFT_PRIMITIVES: Record<string, string> = {
  string: 'String',
  number: 'Double',
  boolean: 'Bool',
};

function findNodes(node: SgNode, kind: string): SgNode[] {
  return node.findAll({ rule: { kind } });
}

/** The parser recovers from a missing token by inserting an empty one. */
function findErrorNodes(node: SgNode): SgNode[] {
  if (node.kind() === 'ERROR' || node.text() === '') return [node];
  return node.children().flatMap(findErrorNodes);
}

export function listSwiftErrorLines(source: string): number[] {
  return findErrorNodes(parse('swift', source).root()).map((node) => node.range().start.line + 1);
}

function toDeclarations(nodes: SgNode[], listMembers: (node: SgNode) => string[]): Declarations {
  return Object.fromEntries(
    nodes.map((node) => [node.field('name')?.text(), listMembers(node).sort()]),
  );
}

function getAnnotatedType(property: SgNode): string {
  return findNodes(property, 'type_annotation')[0].text().replace(/^:\s*/, '');
}

export function parseSwiftDeclarations(source: string): Declarations {
  return toDeclarations(findNodes(parse('swift', source).root(), 'class_declaration'), (node) => [
    ...findNodes(node, 'property_declaration').map(
      (property) => `${property.field('name')?.text()}: ${getAnnotatedType(property)}`,
    ),
    ...findNodes(node, 'enum_entry')
      .flatMap((entry) => findNodes(entry, 'simple_identifier'))
      .map((identifier) => identifier.text()),
  ]);
}

function toSwiftType(type: string): string {
  if (type.endsWith(' | null')) return `${toSwiftType(type.replace(/ \| null$/, ''))}?`;
  if (type.endsWith('[]')) return `[${toSwiftType(type.slice(0, -2))}]`;
  return SWIFT_PRIMITIVES[type] ?? type;
}

export function parseTypeScriptDeclarations(source: string): Declarations {
  const aliases = findNodes(parse(Lang.TypeScript, source).root(), 'type_alias_declaration');
  return toDeclarations(aliases, (node) => [
    ...findNodes(node, 'property_signature').map((property) => {
      const isOptional = property.children().some((child) => child.kind() === '?');
      const type = toSwiftType(getAnnotatedType(property));
      return `${property.field('name')?.text()}: ${type}${isOptional ? '?' : ''}`;
    }),
    ...findNodes(node, 'string_fragment').map((literal) => literal.text()),
  ]);
}

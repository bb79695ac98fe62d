import { parse, type TNode } from 'txml/txml';

import { createDamagedFileError } from '../activity-file-error';
import { cleanValue } from '../normalize-text';

export type XmlElement = TNode;

/** Matches with or without a namespace prefix, which each exporter chooses freely. */
function isElementNamed(node: XmlElement | string, name: string): node is XmlElement {
  if (typeof node === 'string' || !node.tagName.endsWith(name)) return false;
  const prefixLength = node.tagName.length - name.length;
  return prefixLength === 0 || node.tagName[prefixLength - 1] === ':';
}

export function parseXml(bytes: Uint8Array, rootName: string, formatName: string): XmlElement {
  // txml gives these two HTML tags raw content, and loops forever when one is not closed.
  const text = new TextDecoder().decode(bytes).replace(/<(\/?)(script|style)/g, '<$1_$2');
  let root: XmlElement | undefined;
  try {
    const nodes = parse(text, { selfClosingTags: [], decodeEntities: true });
    root = nodes.find((node) => isElementNamed(node, rootName));
  } catch {
    throw createDamagedFileError(formatName);
  }
  // txml accepts a truncated document, which would yield a shortened activity.
  if (!root || !(root.selfClosed || text.includes(`</${root.tagName}`))) {
    throw createDamagedFileError(formatName);
  }
  return root;
}

export function findChildren(parent: XmlElement, name: string): XmlElement[] {
  return parent.children.filter((node) => isElementNamed(node, name));
}

/** Returns the outermost matches in document order. */
export function findDescendants(ancestor: XmlElement, name: string): XmlElement[] {
  const matches: XmlElement[] = [];
  const stack: (XmlElement | string)[] = [ancestor];
  for (let node = stack.pop(); node !== undefined; node = stack.pop()) {
    if (typeof node === 'string') continue;
    const { children } = node;
    if (isElementNamed(node, name)) matches.push(node);
    else for (const child of children) stack.push(child);
  }
  return matches.reverse();
}

/** Follows `path` from `element` through first matches. Returns '' when there is no text. */
export function readText(element: XmlElement | undefined, ...path: string[]): string {
  let target = element;
  for (const name of path) target = target?.children.find((node) => isElementNamed(node, name));
  const content = target?.children[0];
  return typeof content === 'string' ? cleanValue(content) : '';
}

/** Returns NaN when there is no number. */
export function readNumber(element: XmlElement | undefined, ...path: string[]): number {
  return parseFloat(readText(element, ...path));
}

export function readAttribute(element: XmlElement | undefined, name: string): string {
  return cleanValue(element?.attributes[name] ?? '');
}

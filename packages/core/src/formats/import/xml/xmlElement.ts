export interface XmlElement {
  /** Without its namespace prefix, because real files use prefixes that they never declare. */
  name: string;
  /** Values still hold their entity references. */
  attributes: Record<string, string>;
  text: string;
  children: XmlElement[];
  parent: XmlElement | null;
}

export function findChild(parent: XmlElement | undefined, name: string): XmlElement | undefined {
  return parent?.children.find((child) => child.name === name);
}

/** The trimmed text of the first child called `name`; empty if there is none. */
export function getChildText(parent: XmlElement | undefined, name: string): string {
  return findChild(parent, name)?.text.trim() ?? '';
}

/** The outermost elements below `parent` that satisfy `isMatch`, in document order. */
export function findDescendants(
  parent: XmlElement | undefined,
  isMatch: (element: XmlElement) => boolean,
  matches: XmlElement[] = [],
): XmlElement[] {
  for (const child of parent?.children ?? []) {
    if (isMatch(child)) matches.push(child);
    else if (child.children.length > 0) findDescendants(child, isMatch, matches);
  }
  return matches;
}

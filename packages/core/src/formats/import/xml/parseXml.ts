import { decodeXML } from 'entities/decode';
import { Parser } from 'saxen';
import type { Task } from '../../../time/task';
import { createMalformedError } from '../ImportError';
import type { XmlElement } from './xmlElement';

const CHUNK_LENGTH = 32_768;
const MAX_DEPTH = 256;

/** XML allows spaces around the equals sign of an attribute, but saxen then skips the attribute. */
function removeAttributeSpaces(xml: string): string {
  if (!xml.includes('= "')) return xml;
  return xml.replace(/<\w[^<>]*>/g, (tag) => tag.replace(/ ?= "/g, '="'));
}

/**
 * Parses `text` into a tree and returns the document node. `consumeElement` sees each element as
 * it closes, and returns true to keep it out of the tree, which bounds memory on long tracks.
 * No DTD is read, so entity expansion and external entities have no effect.
 */
export function* parseXml(
  text: string,
  consumeElement?: (element: XmlElement) => boolean,
): Task<XmlElement> {
  let current: XmlElement = { name: '', attributes: {}, text: '', children: [], parent: null };
  let depth = 0;
  const parser = new Parser()
    .on('openTag', (qualifiedName, getAttributes) => {
      if (++depth > MAX_DEPTH) throw createMalformedError('file');
      const name = qualifiedName.slice(qualifiedName.indexOf(':') + 1);
      current = { name, attributes: getAttributes(), text: '', children: [], parent: current };
    })
    .on('closeTag', () => {
      const element = current;
      current = element.parent ?? element;
      depth--;
      if (!consumeElement?.(element)) current.children.push(element);
    })
    .on('text', (encodedText) => {
      current.text += encodedText.includes('&') ? decodeXML(encodedText) : encodedText;
    })
    .on('cdata', (cdataText) => {
      current.text += cdataText;
    })
    .on('error', () => {
      throw createMalformedError('file');
    });

  let offset = 0;
  while (offset < text.length) {
    // saxen copies an unfinished text node on every write, so each chunk ends at a tag.
    const tagIndex = text.indexOf('<', offset + CHUNK_LENGTH);
    const end = tagIndex === -1 ? text.length : tagIndex;
    parser.write(removeAttributeSpaces(text.slice(offset, end)));
    offset = end;
    yield offset / text.length;
  }
  parser.end();
  return current;
}

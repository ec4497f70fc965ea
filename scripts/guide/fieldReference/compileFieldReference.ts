import { readFileSync } from 'node:fs';
import type { GuideContent } from '@wildland/core/guide/model';
import { CHAPTERS, SECTION_ENTRIES } from '../contents';
import { addLinks } from '../links';
import { parseMarkdown } from './parseMarkdown';

function readMarkdown(name: string): string {
  return readFileSync(new URL(`../content/${name}.md`, import.meta.url), 'utf8');
}

/** Each top-level heading of a chapter's file is the title of a section. */
function splitByTitle(markdown: string): [title: string, body: string][] {
  return markdown
    .split(/^# /m)
    .slice(1)
    .map((text) => {
      const [title = '', ...lines] = text.split(/\r?\n/);
      return [title, lines.join('\n')];
    });
}

export function compileFieldReference(): GuideContent {
  const bodiesByTitle = new Map(CHAPTERS.flatMap(({ id }) => splitByTitle(readMarkdown(id))));
  const sections = SECTION_ENTRIES.map((entry) => {
    const body = bodiesByTitle.get(entry.title);
    if (!body) throw new Error(`${entry.chapterId}.md has no section "${entry.title}".`);
    bodiesByTitle.delete(entry.title);
    return { ...entry, blocks: parseMarkdown(body, entry.page).map(addLinks) };
  });
  if (bodiesByTitle.size > 0) {
    throw new Error(`contents.ts does not list: ${[...bodiesByTitle.keys()].join(', ')}.`);
  }
  const aboutBlocks = parseMarkdown(readMarkdown('about'), 'title page').map(addLinks);
  return { source: 'fieldReference', sections, aboutBlocks };
}

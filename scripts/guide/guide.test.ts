import { readFileSync } from 'node:fs';
import { GuideSearch } from '@wildland/core/guide/GuideSearch';
import type { Guide } from '@wildland/core/guide/model';
import { findPageLocations } from '@wildland/core/guide/pages';
import { describe, expect, test } from 'vitest';
import { assembleGuide } from './assembleGuide';
import { compileFieldReference } from './fieldReference/compileFieldReference';
import { SEARCH_KEYWORDS } from './searchKeywords';

// The built asset is the official guide whenever GUIDE_PDF_SOURCE was set, as it is in CI.
const builtGuide: Guide = JSON.parse(readFileSync('packages/app/generated/guide.json', 'utf8'));

describe.each([
  ['the field reference', assembleGuide(compileFieldReference())],
  [`the built asset (${builtGuide.source})`, builtGuide],
])('%s', (_name, guide) => {
  const guideSearch = new GuideSearch(guide);
  const blocks = guide.sections.flatMap((section) => section.blocks);
  const searchTopIds = (text: string, count: number) =>
    guideSearch
      .search(text)
      .slice(0, count)
      .map(({ section }) => section.id);

  test('has 100 sections with content', () => {
    const ids = guide.sections.filter((section) => section.blocks.length > 0).map(({ id }) => id);

    expect(new Set(ids).size).toBe(100);
  });

  test('acceptance 1: "safety zone" finds Safety Zones first', () => {
    expect(guideSearch.search('safety zone')[0]?.section.title).toBe('Safety Zones');
  });

  test('finds each section in the top three by its title', () => {
    const missedSections = guide.sections.filter(
      ({ id, title }) => !searchTopIds(title, 3).includes(id),
    );

    expect(missedSections.map(({ title }) => title)).toEqual([]);
  });

  test.each([
    ['LCES', 'lces'],
    ['PIG', 'probability-of-ignition'],
    ['WUI', 'wildland-urban-interface'],
    ['LZ', 'helicopter-landing-area'],
    ['8-line', 'medical-incident-report'],
    ['fire orders', 'fire-orders'],
    ['shelter', 'last-resort-survival'],
    ['trapped', 'last-resort-survival'],
    ['heatstroke', 'heat-related-injury'],
    ['broken leg', 'specific-treatments'],
    ['not breathing', 'cpr'],
    ['no pulse', 'cpr'],
    ['p 6', 'safety-zones'],
    ['p 13', 'wildland-urban-interface'],
  ])('"%s" finds %s first', (text, expectedId) => {
    expect(searchTopIds(text, 1)).toEqual([expectedId]);
  });

  test('"medevac" finds the report, the planning questions and extraction', () => {
    expect(searchTopIds('medevac', 3).sort()).toEqual([
      'helicopter-extraction-operations',
      'medical-incident-report',
      'medical-planning',
    ]);
  });

  test('has a section for every keyword entry', () => {
    expect(guide.sections.map(({ id }) => id)).toEqual(
      expect.arrayContaining(Object.keys(SEARCH_KEYWORDS)),
    );
  });

  test('has a target for every page link', () => {
    const linkedPages = blocks
      .flatMap((block) => ('runs' in block ? block.runs : []))
      .flatMap(({ link }) => (link?.type === 'page' ? link.page : []));

    expect(linkedPages).toContain('120');
    expect(
      linkedPages.filter((page) => findPageLocations(guide.sections, page).length === 0),
    ).toEqual([]);
  });

  test('has one cell for each column in every table row', () => {
    const raggedTables = blocks.filter(
      (block) =>
        block.type === 'table' && block.rows.some((row) => row.length !== block.columns.length),
    );

    expect(raggedTables).toEqual([]);
  });
});

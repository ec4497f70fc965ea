import { getUncoveredCenter } from '@wildland/core/geo/camera';
import { createElement, Fragment } from 'react';
import { expect, test } from 'vitest';
import { getCanvasOffset, getUncoveredViewport } from './viewport';

const OPEN_PANEL = {
  panel: { key: 1, element: createElement(Fragment) },
  topInset: 0,
  bannerHeight: 0,
};

const sidePanelState = {
  ...OPEN_PANEL,
  size: { width: 760, height: 390 },
  sheetInsets: { left: 360, bottom: 0 },
  toolCursor: 'crosshair',
} as const;

function buildBottomSheetState(sheetHeight: number) {
  return {
    ...OPEN_PANEL,
    size: { width: 400, height: 800 },
    sheetInsets: { left: 0, bottom: sheetHeight },
    toolCursor: 'crosshair',
  } as const;
}

test('centers the canvas in the width that a side panel leaves', () => {
  expect(getCanvasOffset(sidePanelState)).toEqual({ x: 180, y: 0 });
});

test('frames a subject on the center of the camera beside a side panel', () => {
  expect(getUncoveredCenter(getUncoveredViewport(sidePanelState))).toEqual({ x: 0, y: 0 });
});

test('a bottom sheet without a crosshair does not shift the canvas', () => {
  const state = { ...buildBottomSheetState(500), toolCursor: null };

  expect(getCanvasOffset(state)).toEqual({ x: 0, y: 0 });
});

test('a sheet that grows below the crosshair does not shift the canvas further', () => {
  expect(getCanvasOffset(buildBottomSheetState(340))).toEqual(
    getCanvasOffset(buildBottomSheetState(280)),
  );
});

test('raises the crosshair above a sheet that would cover it', () => {
  expect(getCanvasOffset(buildBottomSheetState(500)).y).toBe(-172);
});

test.each([{ topInset: 140 }, { bannerHeight: 140 }])('frames a subject below %o', (banners) => {
  const { padding } = getUncoveredViewport({ ...sidePanelState, ...banners });

  expect(padding.top).toBeGreaterThan(140);
});

test('keeps a minimum height where the banners reach the sheet', () => {
  const { height, padding } = getUncoveredViewport({
    ...buildBottomSheetState(500),
    topInset: 300,
  });

  expect(height - padding.top - padding.bottom).toBe(80);
});

import type { Drawing } from './shapes';

const LUMA_WEIGHTS = [0.299, 0.587, 0.114];
// Lifts mid tones, such as the green of an escape route, clear of the dimmed map.
const GAIN = 1.7;

/**
 * Maps dark ink to bright red and white to black. The standard keeps symbols distinct in black and
 * white, whereas a red filter alone would erase red on white and hide black on a dark map.
 */
export function convertToNightColor(color: string): string {
  const luma = LUMA_WEIGHTS.reduce(
    (sum, weight, index) => sum + weight * parseInt(color.slice(1 + 2 * index, 3 + 2 * index), 16),
    0,
  );
  const red = Math.min(255, Math.round((255 - luma) * GAIN));
  return `#${red.toString(16).padStart(2, '0')}0000`;
}

export function convertToNightDrawing(drawing: Drawing): Drawing {
  const shapes = drawing.shapes.map((shape) => ({
    ...shape,
    fill: shape.fill && convertToNightColor(shape.fill),
    stroke: shape.stroke && convertToNightColor(shape.stroke),
  }));
  return { ...drawing, shapes };
}

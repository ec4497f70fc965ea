import type {
  ExpressionSpecification,
  SymbolLayerSpecification,
} from '@maplibre/maplibre-gl-style-spec';
import type { FeatureKind } from '@wildland/core/model/feature';

type Value = ExpressionSpecification | string | number;

/** The `symbol` property of a feature that has no symbol. */
export const NO_SYMBOL = '';

export function matchKinds(...kinds: FeatureKind[]): ExpressionSpecification {
  return ['match', ['get', 'kind'], kinds, true, false];
}

export function matchSymbols(symbols: { code: string }[]): ExpressionSpecification {
  return ['match', ['get', 'symbol'], symbols.map(({ code }) => code), true, false];
}

/** Looks up the feature's symbol code in `entries`. */
export function selectBySymbol(
  entries: [code: string, value: Value][],
  defaultValue: Value,
): ExpressionSpecification {
  // The specification's type needs a first pair, which a spread cannot prove.
  return [
    'match',
    ['get', 'symbol'],
    ...entries.flat(),
    defaultValue,
  ] as unknown as ExpressionSpecification;
}

export function selectSymbolImage(suffix: string): ExpressionSpecification {
  return ['concat', ['get', 'symbol'], suffix];
}

/** Shrinks a size at overview zooms, where full-size symbols would cover the fire's perimeter. */
export function scaleByZoom(size: ExpressionSpecification | number): ExpressionSpecification {
  return ['interpolate', ['linear'], ['zoom'], 9, ['*', size, 0.5], 13.5, size];
}

/** An icon that label collision never hides. */
export function buildIconLayout(imageSuffix: string): SymbolLayerSpecification['layout'] {
  return {
    'icon-image': selectSymbolImage(imageSuffix),
    'icon-size': scaleByZoom(1),
    'icon-allow-overlap': true,
    'icon-ignore-placement': true,
  };
}

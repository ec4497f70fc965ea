import type { SymbolGroup } from '../symbolGroups';

export interface SymbolDefinition {
  /** The FeatureCategory value of NWCG PMS 936. */
  name: string;
  /** A shorter name for the interface, where `name` does not fit a picker tile. */
  shortName?: string;
  group: SymbolGroup;
  /** Starts generated feature names, where the convention is not the short name and a space. */
  namePrefix?: string;
  /** Abbreviations and slang that search accepts. */
  aliases?: readonly string[];
  /** Former or alternative FeatureCategory values that import accepts. */
  alternateNames?: readonly string[];
  /** Whether the symbol is drawn at the feature's `rotationDeg`. */
  isRotatable?: boolean;
  /** On a planned line, the code of the same line once it is built. */
  completedCode?: string;
}

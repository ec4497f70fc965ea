interface BaseField {
  key: string;
  label: string;
  /** The read-aloud view does not prompt for the field when it is blank. */
  isOptional?: true;
}

export interface TextFieldDefinition extends BaseField {
  type: 'text' | 'paragraph' | 'number';
  hint?: string;
  isHalfWidth?: true;
  /** Data on the device that the form offers as values. */
  suggestionSource?: 'evacuationSites' | 'polygons' | 'weather';
}

export interface ChoiceFieldDefinition extends BaseField {
  type: 'choice';
  options: string[];
  columnCount?: number;
  /** With these, the options are shown as a list. */
  detailsByOption?: Record<string, { color: 'red' | 'yellow' | 'green'; description: string }>;
  /** What IRPG p. 108 says to do at once when the option is chosen. */
  resuscitationPromptsByOption?: Record<string, string>;
}

/** Shows `Report.location`. */
interface LocationFieldDefinition extends BaseField {
  type: 'location';
}

export type FieldDefinition = TextFieldDefinition | ChoiceFieldDefinition | LocationFieldDefinition;

export interface SectionDefinition {
  title: string;
  /** Shown in the form and in the read-aloud view. */
  instruction?: string;
  fields: FieldDefinition[];
}

import type { WeatherAlert } from './liveFireItems';

/** NWS marks a topic as in "* WIND...Southwest 15 to 25 mph." */
const TOPIC_PATTERN = /^\* ([A-Za-z /]+)\.\.\.\s*/;

export interface AlertParagraph {
  topic: string | null;
  text: string;
}

export function listAlertParagraphs({
  description,
  instruction,
}: Pick<WeatherAlert, 'description' | 'instruction'>): AlertParagraph[] {
  return `${description}\n\n${instruction}`
    .split(/\n\n|\n(?=\* )/)
    .map((paragraph) => paragraph.trim())
    .filter((paragraph) => paragraph !== '')
    .map((paragraph) => ({
      topic: TOPIC_PATTERN.exec(paragraph)?.[1] ?? null,
      text: paragraph.replace(TOPIC_PATTERN, ''),
    }));
}

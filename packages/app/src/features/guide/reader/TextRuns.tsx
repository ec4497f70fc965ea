import { highlightTerms } from '@wildland/core/guide/highlight';
import type { GuideLink, TextRun } from '@wildland/core/guide/model';
import { findPageLocations } from '@wildland/core/guide/pages';
import type { ReactNode } from 'react';
import { Linking, Text as NativeText } from 'react-native';
import { useFeedback } from '../../../ui/feedback/useFeedback';
import { FONT_FAMILIES } from '../../../ui/tokens';
import { createStyles } from '../../../ui/useTheme';
import { guide } from '../bundledGuide';
import { openGuideSection } from '../guideNavigation';

/** Left out of a link's text, so that the address fits one line. */
const URL_PREFIX_PATTERN = /^https:\/\/(www\.)?/;

/** The inline content of a `Text`, from which it inherits its size and color. */
export function TextRuns({
  runs,
  terms,
}: {
  runs: TextRun[];
  terms: ReadonlySet<string>;
}): ReactNode {
  const styles = useStyles();
  const { showError } = useFeedback();

  function openLink(link: GuideLink, text: string): void {
    if (link.type === 'url') {
      Linking.openURL(link.url).catch(() => showError(`This device couldn’t open ${text}.`));
      return;
    }
    const [location] = findPageLocations(guide.sections, link.page);
    if (location) openGuideSection(location.section.id, location);
  }

  return highlightTerms(runs, terms).map(
    ({ text, isBold, isItalic, isHighlighted, link }, index) => {
      const style = [
        isBold && styles.bold,
        isItalic && (isBold ? styles.boldItalic : styles.italic),
        link && styles.link,
        isHighlighted && styles.highlighted,
      ];
      if (!style.some(Boolean)) return text;
      return (
        <NativeText
          key={index}
          role={link && 'link'}
          onPress={link && (() => openLink(link, text))}
          // The pressed state on iOS is gray, even in night red.
          suppressHighlighting
          style={style}
        >
          {link ? text.replace(URL_PREFIX_PATTERN, '') : text}
        </NativeText>
      );
    },
  );
}

const useStyles = createStyles((colors) => ({
  bold: { fontFamily: FONT_FAMILIES.semiBold },
  italic: { fontFamily: FONT_FAMILIES.italic },
  boldItalic: { fontFamily: FONT_FAMILIES.semiBoldItalic },
  link: {
    fontFamily: FONT_FAMILIES.semiBold,
    color: colors.primary,
    textDecorationLine: 'underline',
  },
  highlighted: { color: colors.onAccent, backgroundColor: colors.accent },
}));

import BookOpen from 'lucide-react-native/icons/book-open';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Card } from '../../ui/Card';
import { IconTile } from '../../ui/IconTile';
import { Column, Row } from '../../ui/layout';
import { Screen } from '../../ui/Screen';
import { Text } from '../../ui/Text';
import { useIsNarrowLayout } from '../../ui/useWindowClass';
import { guide, GUIDE_SOURCE_LABEL } from './bundledGuide';
import { Block } from './reader/Block';
import { ReaderProvider } from './reader/ReaderContext';

export function AboutGuideScreen(): ReactNode {
  const isNarrow = useIsNarrowLayout();
  return (
    <Screen title="About this guide">
      <Card>
        <Row gap="md">
          {!isNarrow && <IconTile icon={BookOpen} />}
          <Column grow>
            <Text variant="rowTitle">{GUIDE_SOURCE_LABEL}</Text>
            <Text variant="secondary" color="textMuted">
              Content version {guide.version}
            </Text>
          </Column>
        </Row>
        <Text color="textMuted">
          Source: Incident Response Pocket Guide, PMS 461, {guide.edition}, by the National Wildfire
          Coordinating Group (NWCG). NWCG does not publish or endorse this app. The guide works with
          no signal, and is updated with the app.
        </Text>
      </Card>
      <ReaderProvider>
        <View>
          {guide.aboutBlocks.map((block, index) => (
            <Block key={index} block={block} />
          ))}
        </View>
      </ReaderProvider>
    </Screen>
  );
}

import { FlashList } from '@shopify/flash-list';
import type { Feature } from '@wildland/core/model/feature';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Card } from '../../../ui/Card';
import { EmptyState } from '../../../ui/EmptyState';
import { Column } from '../../../ui/layout';
import { LoadingState } from '../../../ui/LoadingState';
import { navigateToMap } from '../../../ui/navigation';
import { Notice } from '../../../ui/Notice';
import { Screen } from '../../../ui/Screen';
import { SPACING } from '../../../ui/tokens';
import { FeatureRow } from '../../editor/FeatureRow';
import { useShowFeature } from '../../editor/useShowFeature';
import { useFeatures } from '../../map/useFeatures';
import { useMapContent } from '../../map/useMapContent';
import { ProfileChart } from '../../terrain/ProfileChart';
import { useElevationProfile } from '../../terrain/useTerrain';
import { GuideButton } from '../GuideButton';
import { TOOLS } from '../tools';
import { WalkingTime } from './WalkingTime';

function RouteCard({ route }: { route: Feature }): ReactNode {
  const profile = useElevationProfile(route.geometry);
  const showFeature = useShowFeature();
  return (
    <Card variant="flush" style={styles.card}>
      <FeatureRow feature={route} onPress={() => showFeature(route)} />
      <Column gap="md" style={styles.figures}>
        <WalkingTime profile={profile} />
        <ProfileChart profile={profile} />
      </Column>
    </Card>
  );
}

function RouteList({ routes }: { routes: Feature[] }): ReactNode {
  if (routes.length === 0) {
    return (
      <EmptyState
        icon={TOOLS.escapeRoutes.icon}
        title="No escape routes on this map"
        message="Draw a line and give it the Escape Route symbol to see its walking time here."
        action={{ label: 'Open the map', onPress: navigateToMap }}
      />
    );
  }
  return (
    <FlashList
      data={routes}
      keyExtractor={({ id }) => id}
      // The key keeps a recycled card from showing another route's time while its own loads.
      renderItem={({ item }) => <RouteCard key={item.id} route={item} />}
      ListFooterComponent={
        <Notice message="Brush, loose rock, smoke, heat and fatigue all add time. Walk each route with your slowest person, and keep more than one." />
      }
    />
  );
}

export function EscapeRoutesScreen(): ReactNode {
  const { incident, incidentId } = useMapContent();
  const routes = useFeatures(incidentId)
    ?.filter(({ symbolCode }) => symbolCode === 'escape-route')
    .sort((a, b) => b.createdAt - a.createdAt);
  return (
    <Screen
      title={TOOLS.escapeRoutes.title}
      subtitle={incident?.name}
      isScrollable={false}
      headerActions={<GuideButton tool={TOOLS.escapeRoutes} />}
    >
      {routes ? <RouteList routes={routes} /> : <LoadingState />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  card: { marginBottom: SPACING.md, paddingTop: SPACING.xs },
  figures: { padding: SPACING.lg, paddingTop: SPACING.sm },
});

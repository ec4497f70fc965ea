import { BASE_MAP_NAMES, canUseBaseMap, type BaseMapId } from '@wildland/core/tiles/baseMaps';
import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useServices } from '../../../runtime/useRuntime';
import { useCapabilities } from '../../../runtime/useSession';
import { Row } from '../../../ui/layout';
import { Notice } from '../../../ui/Notice';
import { Section } from '../../../ui/Section';
import { Text } from '../../../ui/Text';
import { SPACING, TARGET_SIZE } from '../../../ui/tokens';
import { Touchable } from '../../../ui/Touchable';
import { useIsNarrowLayout } from '../../../ui/useWindowClass';
import { useMapContent } from '../../map/useMapContent';
import { canDownloadBaseMap } from '../../offline/styleStore';
import { useOfferedBaseMapIds } from '../useBaseMapCatalog';
import { useLayers } from '../useLayers';
import { useMapView } from '../useMapView';
import { useTilePlan } from '../useTilePlan';
import { BaseMapChoice } from './BaseMapChoice';

/** The first `count`, with the chosen one in place of the last if it is not among them. */
function listCollapsedIds(
  offeredIds: BaseMapId[],
  chosenId: BaseMapId,
  count: number,
): BaseMapId[] {
  const firstIds = offeredIds.slice(0, count);
  return firstIds.includes(chosenId) ? firstIds : [...firstIds.slice(0, -1), chosenId];
}

export function BaseMapSection(): ReactNode {
  const services = useServices();
  const { incidentId } = useMapContent();
  const { baseMapId, updateSettings } = useLayers(incidentId);
  const shownId = useTilePlan(incidentId, useMapView()).baseMapId;
  const capabilities = useCapabilities();
  const offeredIds = useOfferedBaseMapIds();
  const columnCount = useIsNarrowLayout() ? 2 : 3;
  const [isExpanded, setIsExpanded] = useState(false);

  function renderChoice(id: BaseMapId): ReactNode {
    const isLocked = !canUseBaseMap(id, capabilities);
    const { publisher } = BASE_MAP_NAMES[id];
    const detail = canDownloadBaseMap(id, services) ? publisher : `${publisher}\nOnline only`;
    return (
      <BaseMapChoice
        key={id}
        baseMapId={id}
        columnCount={columnCount}
        isSelected={id === baseMapId}
        isLocked={isLocked}
        detail={isExpanded ? detail : undefined}
        onPress={() =>
          isLocked ? router.push('/subscription') : updateSettings({ baseMapId: id })
        }
      />
    );
  }

  return (
    <Section
      title="Base map"
      trailing={
        <Touchable
          aria-expanded={isExpanded}
          onPress={() => setIsExpanded(!isExpanded)}
          style={styles.expander}
        >
          <Text variant="label" color="primary">
            {isExpanded ? 'See fewer' : `See all ${offeredIds.length}`}
          </Text>
        </Touchable>
      }
    >
      <Row role="radiogroup" aria-label="Base map" wrap align="flex-start" style={styles.choices}>
        {(isExpanded ? offeredIds : listCollapsedIds(offeredIds, baseMapId, columnCount)).map(
          renderChoice,
        )}
      </Row>
      {shownId !== baseMapId && (
        <Notice
          message={`${BASE_MAP_NAMES[baseMapId].name} isn’t downloaded here, so the map shows ${BASE_MAP_NAMES[shownId].name}.`}
        />
      )}
    </Section>
  );
}

const styles = StyleSheet.create({
  expander: { minHeight: TARGET_SIZE.minimum, justifyContent: 'center', paddingLeft: SPACING.xl },
  choices: { marginHorizontal: -SPACING.xs, marginTop: -SPACING.md, rowGap: SPACING.sm },
});

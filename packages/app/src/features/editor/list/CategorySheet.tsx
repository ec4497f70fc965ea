import { groupByCategory } from '@wildland/core/editing/featureQuery';
import type { Feature } from '@wildland/core/model/feature';
import { formatCount } from '@wildland/core/units/quantities';
import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import { useMemo, type ReactNode } from 'react';
import { IconButton } from '../../../ui/IconButton';
import { joinDetails } from '../../../ui/joinDetails';
import { Column, Row } from '../../../ui/layout';
import { ListGroup } from '../../../ui/ListGroup';
import { ListRow } from '../../../ui/ListRow';
import { ModalSheet } from '../../../ui/ModalSheet';
import { SPACING } from '../../../ui/tokens';
import { useIsNarrowLayout } from '../../../ui/useWindowClass';
import { FeatureIcon } from '../../symbols/FeatureIcon';
import { useHiddenCategories } from '../useHiddenCategories';

interface CategorySheetProps {
  features: Feature[];
  onSelect: (categoryCode: string) => void;
  onClose: () => void;
}

export function CategorySheet({ features, onSelect, onClose }: CategorySheetProps): ReactNode {
  const groups = useMemo(() => groupByCategory(features), [features]);
  const [hiddenCodes, setHiddenCodes] = useHiddenCategories();
  const isNarrow = useIsNarrowLayout();

  return (
    <ModalSheet
      title="Categories"
      subtitle="Tap one to list it. The eye hides it on your map."
      onClose={onClose}
    >
      <ListGroup>
        {groups.map(({ category: { code, shortName }, features: members }) => {
          const isHidden = hiddenCodes.includes(code);
          return (
            <Row key={code} style={{ paddingRight: SPACING.md }}>
              <Column grow>
                <ListRow
                  title={shortName}
                  subtitle={joinDetails(
                    formatCount(members.length, 'feature'),
                    isHidden && 'Hidden',
                  )}
                  leading={!isNarrow && <FeatureIcon feature={members[0]} />}
                  trailing={null}
                  onPress={() => onSelect(code)}
                />
              </Column>
              <IconButton
                label={`${isHidden ? 'Show' : 'Hide'} ${shortName}`}
                icon={isHidden ? EyeOff : Eye}
                isSelected={isHidden}
                onPress={() =>
                  setHiddenCodes(
                    isHidden
                      ? hiddenCodes.filter((hiddenCode) => hiddenCode !== code)
                      : [...hiddenCodes, code],
                  )
                }
              />
            </Row>
          );
        })}
      </ListGroup>
    </ModalSheet>
  );
}

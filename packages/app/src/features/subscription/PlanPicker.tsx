import type { Product, ProductId } from '@wildland/core/model/subscription';
import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactNode } from 'react';
import { Icon } from '../../ui/Icon';
import { joinDetails } from '../../ui/joinDetails';
import { Column, Row } from '../../ui/layout';
import { Text } from '../../ui/Text';
import { RADIUS, SPACING } from '../../ui/tokens';
import { Touchable } from '../../ui/Touchable';
import { createStyles } from '../../ui/useTheme';
import { useIsNarrowLayout } from '../../ui/useWindowClass';
import { formatPrice, PLAN_TEXTS } from './subscriptionText';

export const DEFAULT_PRODUCT_ID: ProductId = 'yearly';

const MONTHS_PER_YEAR = 12;

interface PlanPickerProps {
  products: Product[];
  selectedId: ProductId;
  onSelect: (productId: ProductId) => void;
}

function getYearlySavingPercent(products: Product[]): number {
  const monthly = products.find(({ productId }) => productId === 'monthly');
  const yearly = products.find(({ productId }) => productId === 'yearly');
  if (!monthly || !yearly) return 0;
  return Math.floor(100 * (1 - yearly.unitAmount / (MONTHS_PER_YEAR * monthly.unitAmount)));
}

/** A small screen shows only the first plan above Purchase, so that must be the one it buys. */
function sortDefaultFirst(products: Product[]): Product[] {
  const getRank = ({ productId }: Product): number => (productId === DEFAULT_PRODUCT_ID ? 0 : 1);
  return [...products].sort((a, b) => getRank(a) - getRank(b));
}

export function PlanPicker({ products, selectedId, onSelect }: PlanPickerProps): ReactNode {
  const styles = useStyles();
  const isNarrow = useIsNarrowLayout();
  const savingPercent = getYearlySavingPercent(products);
  return (
    <Column gap="sm">
      <Row role="radiogroup" aria-label="Plan" gap="sm" align="stretch" wrap>
        {sortDefaultFirst(products).map((product) => {
          const { productId } = product;
          const isSelected = productId === selectedId;
          const hasSaving = productId === 'yearly' && savingPercent > 0;
          return (
            <Touchable
              key={productId}
              role="radio"
              aria-checked={isSelected}
              onPress={() => onSelect(productId)}
              style={[
                styles.plan,
                { flexBasis: isNarrow ? '100%' : 0 },
                isSelected && styles.selected,
              ]}
            >
              <Row justify="space-between">
                <Text variant="rowTitle">{PLAN_TEXTS[productId].name}</Text>
                <Icon
                  icon={isSelected ? CircleCheck : Circle}
                  color={isSelected ? 'primary' : 'textMuted'}
                />
              </Row>
              <Text variant="screenTitle">{formatPrice(product)}</Text>
              <Text variant="secondary" color={hasSaving ? 'primary' : 'textMuted'}>
                {joinDetails(
                  `a ${PLAN_TEXTS[productId].period}`,
                  hasSaving && `Save ${savingPercent}%`,
                )}
              </Text>
            </Touchable>
          );
        })}
      </Row>
      <Text variant="secondary" color="textMuted" align="center">
        A plan starts today and renews until you cancel.
      </Text>
    </Column>
  );
}

const useStyles = createStyles((colors) => ({
  plan: {
    flexGrow: 1,
    padding: SPACING.md,
    borderWidth: 2,
    borderColor: colors.border,
    borderRadius: RADIUS.card,
    backgroundColor: colors.surface,
  },
  selected: { borderColor: colors.primary },
}));

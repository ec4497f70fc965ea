import { FEATURE_ORDERS, type FeatureOrder } from '@wildland/core/editing/featureQuery';
import ArrowDownUp from 'lucide-react-native/icons/arrow-down-up';
import { useState, type ReactNode } from 'react';
import { useSetting } from '../../../runtime/useSetting';
import { Chip } from '../../../ui/Chip';
import { ChoiceRow } from '../../../ui/ChoiceRow';
import { ListGroup } from '../../../ui/ListGroup';
import { ModalSheet } from '../../../ui/ModalSheet';
import { featureOrderSetting } from '../editorSettings';

const ORDER_NAMES: Record<FeatureOrder, string> = {
  newest: 'Newest',
  nearest: 'Nearest',
  name: 'Name',
};

export function OrderChip(): ReactNode {
  const [selectedOrder, setOrder] = useSetting(featureOrderSetting);
  const [isMenuOpen, setIsMenuOpen] = useState(false);

  function chooseOrder(order: FeatureOrder): void {
    setIsMenuOpen(false);
    setOrder(order);
  }

  return (
    <>
      <Chip
        label={ORDER_NAMES[selectedOrder]}
        icon={ArrowDownUp}
        onPress={() => setIsMenuOpen(true)}
      />
      {isMenuOpen && (
        <ModalSheet title="Sort by" onClose={() => setIsMenuOpen(false)}>
          <ListGroup>
            {FEATURE_ORDERS.map((order) => (
              <ChoiceRow
                key={order}
                role="radio"
                title={ORDER_NAMES[order]}
                isChecked={order === selectedOrder}
                onPress={() => chooseOrder(order)}
              />
            ))}
          </ListGroup>
        </ModalSheet>
      )}
    </>
  );
}

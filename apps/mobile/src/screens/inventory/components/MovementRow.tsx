import type { StockMovement } from '@crewfold/api-client';
import { StyleSheet, View } from 'react-native';

import { Row, Text } from '../../../components';
import { useFormat } from '../../../hooks';
import { formatNumber } from '../../../utils/numbers';

const KIND_PREFIXES: Partial<Record<StockMovement['kind'], string>> = {
  adjustment: 'Adjusted: ',
  reversal: 'Reversed: ',
};

export function MovementRow({ movement }: { movement: StockMovement }) {
  const format = useFormat();
  const isAddition = movement.qty > 0;
  return (
    <Row
      icon={isAddition ? 'arrow-bottom-left' : 'arrow-top-right'}
      accent={isAddition ? 'success' : 'orange'}
      title={`${KIND_PREFIXES[movement.kind] ?? ''}${movement.description}`}
      subtitle={[format.dateTime(movement.createdAt), movement.actorName].filter(Boolean).join(' · ')}
      trailing={
        <View style={styles.quantities}>
          <Text variant="title" color={isAddition ? 'success' : 'text'} isTabular>
            {`${isAddition ? '+' : '−'}${formatNumber(Math.abs(movement.qty), 3)}`}
          </Text>
          <Text variant="caption" isTabular>{`${formatNumber(movement.qtyAfter, 3)} left`}</Text>
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({ quantities: { alignItems: 'flex-end' } });

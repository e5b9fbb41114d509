import type { RequestSummary } from '@crewfold/api-client';
import { StyleSheet, View } from 'react-native';

import { Card, Row, Text, Touchable } from '../../../components';
import { spacing } from '../../../constants/theme';
import { useFormat } from '../../../hooks';
import { describeBalanceAfter } from '../../leave/leaveText';
import { describeRequest } from '../requestKinds';
import { DecisionButtons, type DecisionButtonsProps } from './DecisionButtons';

function describeImpact({ balanceAfter, awayNames }: RequestSummary): string {
  const phrases = balanceAfter === null ? [] : [describeBalanceAfter(balanceAfter)];
  if (awayNames?.length) {
    phrases.push(
      awayNames.length === 1 ? `${awayNames[0]} is also away` : `${awayNames.length} teammates are also away`,
    );
  }
  return phrases.join(' · ');
}

interface ApprovalCardProps extends DecisionButtonsProps {
  onPress: () => void;
}

export function ApprovalCard({ onPress, ...buttonProps }: ApprovalCardProps) {
  const { request } = buttonProps;
  const { title, accent, summary } = describeRequest(request, useFormat());
  const impact = describeImpact(request);
  return (
    <Card style={styles.card}>
      <Touchable
        label={[request.employeeName, title, summary, impact, request.reason].filter(Boolean).join(', ')}
        onPress={() => onPress()}
        style={styles.content}
      >
        <Row
          isFlush
          avatarName={request.employeeName}
          title={request.employeeName}
          subtitle={request.jobTitle}
          status={{ label: title, accent }}
        />
        <View style={styles.lines}>
          <Text variant="title">{summary}</Text>
          {impact ? <Text variant="caption">{impact}</Text> : null}
          {request.reason ? (
            <Text variant="caption" numberOfLines={2}>
              “{request.reason}”
            </Text>
          ) : null}
        </View>
      </Touchable>
      <DecisionButtons {...buttonProps} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
  content: { gap: spacing.md },
  lines: { gap: 2 },
});

import type { ProjectSummary } from '@crewfold/api-client';
import { StyleSheet, View } from 'react-native';

import { Card, ProgressBar, Row, Text, Touchable } from '../../../components';
import { spacing } from '../../../constants/theme';
import { formatHours } from '../../../utils/numbers';
import { describeProgress, formatProgress } from '../projectProgress';

export function ProjectCard({ project, onPress }: { project: ProjectSummary; onPress: () => void }) {
  const { name, customer, taskCount, doneTaskCount, doingTaskCount } = project;
  const hoursText = `${formatHours(project.hours)} logged`;
  return (
    <Touchable label={[name, customer, describeProgress(project), hoursText].join(', ')} onPress={onPress}>
      <Card style={styles.card}>
        <Row
          isFlush
          icon="briefcase-outline"
          accent="indigo"
          title={name}
          subtitle={customer}
          value={formatProgress(project)}
        />
        <ProgressBar
          label={`Progress of ${name}`}
          value={doneTaskCount / (taskCount || 1)}
          pendingValue={doingTaskCount / (taskCount || 1)}
        />
        <View style={styles.figures}>
          <Text variant="caption">{describeProgress(project)}</Text>
          <Text variant="caption">{hoursText}</Text>
        </View>
      </Card>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
  figures: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', columnGap: spacing.md },
});

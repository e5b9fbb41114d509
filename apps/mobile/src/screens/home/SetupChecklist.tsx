import type { HomeFigures } from '@crewfold/api-client';
import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import { Card, Icon, ProgressBar, Row, Text, type IconName } from '../../components';
import { spacing, type Accent } from '../../constants/theme';
import type { RootNavigation } from '../../navigation/types';

interface SetupStep {
  /** Null when the user's roles or the enabled modules exclude the step. */
  figure: 'hasSite' | 'hasHolidays' | 'hasColleagues' | 'hasYearlyLeave';
  title: string;
  description: string;
  icon: IconName;
  accent: Accent;
  open: (navigation: RootNavigation) => void;
}

const STEPS: readonly SetupStep[] = [
  {
    figure: 'hasSite',
    title: 'Add a site',
    description: 'Where people check in',
    icon: 'map-marker-radius-outline',
    accent: 'teal',
    open: (navigation) => navigation.navigate('Attendance', { screen: 'SiteForm' }),
  },
  {
    figure: 'hasHolidays',
    title: 'Add holidays',
    description: "They don't count as leave",
    icon: 'calendar-star',
    accent: 'orange',
    open: (navigation) => navigation.navigate('Leave', { screen: 'Holidays' }),
  },
  {
    figure: 'hasColleagues',
    title: 'Import your people',
    description: 'From a spreadsheet',
    icon: 'account-multiple-plus-outline',
    accent: 'pink',
    open: (navigation) => navigation.navigate('PeopleImport', { screen: 'ImportPeople' }),
  },
  {
    figure: 'hasYearlyLeave',
    title: 'Set yearly leave',
    description: 'Days a year for each type',
    icon: 'beach',
    accent: 'blue',
    open: (navigation) => navigation.navigate('Leave', { screen: 'LeaveTypes' }),
  },
];

/** Renders nothing once every step is done. */
export function SetupChecklist({ figures }: { figures: HomeFigures }) {
  const navigation = useNavigation<RootNavigation>();
  const steps = STEPS.filter(({ figure }) => figures[figure] !== null);
  const doneCount = steps.filter(({ figure }) => figures[figure]).length;
  if (doneCount === steps.length) {
    return null;
  }
  return (
    <Card>
      <View style={styles.heading}>
        <Text variant="section" role="heading" style={styles.title}>
          Set up your organisation
        </Text>
        <Text variant="label" color="primary">{`${doneCount} of ${steps.length}`}</Text>
      </View>
      <ProgressBar label="Set-up progress" value={doneCount / steps.length} />
      {steps.map(({ figure, title, description, icon, accent, open }) => (
        <Row
          key={figure}
          isFlush
          icon={icon}
          accent={figures[figure] ? 'slate' : accent}
          title={title}
          titleColor={figures[figure] ? 'textSecondary' : undefined}
          subtitle={figures[figure] ? 'Done' : description}
          trailing={figures[figure] ? <Icon name="check-circle" color="success" /> : undefined}
          onPress={figures[figure] ? undefined : () => open(navigation)}
        />
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  title: { flex: 1 },
});

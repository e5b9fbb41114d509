import type { HomeFigures } from '@crewfold/api-client';
import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import { Card, Icon, ProgressBar, Row, Text, type IconName } from '../../components';
import { spacing, type Accent } from '../../constants/theme';
import type { RootNavigation } from '../../navigation/types';

interface SetupStep {
  /** Returns null when the user's roles, the enabled modules or an earlier step exclude the step. */
  isDone: (figures: HomeFigures) => boolean | null;
  title: string;
  description: string;
  icon: IconName;
  accent: Accent;
  open: (navigation: RootNavigation) => void;
}

const STEPS: readonly SetupStep[] = [
  {
    isDone: (figures) => figures.hasSite,
    title: 'Add a site',
    description: 'Where people check in',
    icon: 'map-marker-radius-outline',
    accent: 'teal',
    open: (navigation) => navigation.navigate('Attendance', { screen: 'SiteForm' }),
  },
  {
    isDone: (figures) => figures.hasHolidays,
    title: 'Add holidays',
    description: 'Days off for everyone',
    icon: 'calendar-star',
    accent: 'orange',
    open: (navigation) => navigation.navigate('Holidays'),
  },
  {
    isDone: (figures) => figures.hasColleagues,
    title: 'Import your people',
    description: 'From a spreadsheet',
    icon: 'account-multiple-plus-outline',
    accent: 'pink',
    open: (navigation) => navigation.navigate('PeopleImport', { screen: 'ImportPeople' }),
  },
  {
    isDone: (figures) => figures.hasYearlyLeave,
    title: 'Set yearly leave',
    description: 'Days a year for each type',
    icon: 'beach',
    accent: 'blue',
    open: (navigation) => navigation.navigate('Leave', { screen: 'LeaveTypes' }),
  },
  {
    isDone: ({ hasColleagues, loginCount }) => (hasColleagues && loginCount !== null ? loginCount > 1 : null),
    title: 'Hand out logins',
    description: 'So that your people can sign in',
    icon: 'key-outline',
    accent: 'warning',
    open: (navigation) => navigation.navigate('PeopleImport', { screen: 'OneTimeLogins' }),
  },
];

/** Renders nothing once every step is done. */
export function SetupChecklist({ figures }: { figures: HomeFigures }) {
  const navigation = useNavigation<RootNavigation>();
  const steps = STEPS.map((step) => ({ ...step, isDone: step.isDone(figures) })).filter(
    ({ isDone }) => isDone !== null,
  );
  const doneCount = steps.filter(({ isDone }) => isDone).length;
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
      {steps.map(({ isDone, title, description, icon, accent, open }) => (
        <Row
          key={title}
          isFlush
          icon={icon}
          accent={isDone ? 'slate' : accent}
          title={title}
          titleColor={isDone ? 'textSecondary' : undefined}
          subtitle={isDone ? 'Done' : description}
          trailing={isDone ? <Icon name="check-circle" color="success" /> : undefined}
          onPress={isDone ? undefined : () => open(navigation)}
        />
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  title: { flex: 1 },
});

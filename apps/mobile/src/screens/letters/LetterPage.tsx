import type { LetterContent, LetterTemplate } from '@crewfold/api-client';
import { View } from 'react-native';

import { Card, Gradient, IconBadge, Text } from '../../components';
import { spacing } from '../../constants/theme';
import { createStyles } from '../../hooks';
import { LETTER_TEMPLATES } from './letterTemplates';

interface LetterPageProps {
  template: LetterTemplate;
  content: LetterContent;
  /** A letter gets its reference when it is issued. */
  reference?: string;
}

/** The wording of the printed letter, laid out for a phone. */
export function LetterPage({ template, content, reference = 'Draft' }: LetterPageProps) {
  const styles = useStyles();
  const { icon, accent } = LETTER_TEMPLATES[template];
  return (
    <Card>
      <View>
        <Text variant="section">{content.organisationName}</Text>
        {content.organisationAddress ? <Text variant="caption">{content.organisationAddress}</Text> : null}
        <Gradient style={styles.rule} />
        <View style={styles.reference}>
          <Text variant="label">{reference}</Text>
          <Text variant="caption">{content.date}</Text>
        </View>
      </View>
      <View style={styles.centered}>
        <IconBadge icon={icon} accent={accent} size={56} />
        <Text variant="overline" color={accent} isCentered style={styles.title}>
          {[content.title, content.subtitle].filter(Boolean).join('\n')}
        </Text>
        <Text variant="header" isCentered>
          {content.recipientName}
        </Text>
        <Text variant="caption" isCentered>
          {content.recipientRole}
        </Text>
      </View>
      {content.paragraphs.map((paragraph, index) => (
        <Text key={index}>{paragraph}</Text>
      ))}
      <View style={styles.signature}>
        <Text variant="title">{content.signatoryName}</Text>
        <Text variant="caption">{content.signatoryTitle}</Text>
      </View>
    </Card>
  );
}

const useStyles = createStyles(({ colors }) => ({
  rule: { height: 2, marginTop: spacing.md, marginBottom: spacing.sm },
  reference: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', columnGap: spacing.md },
  centered: { alignItems: 'center', gap: spacing.xs },
  title: { marginTop: spacing.sm },
  signature: { paddingTop: spacing.md, borderTopWidth: 1, borderColor: colors.border },
}));

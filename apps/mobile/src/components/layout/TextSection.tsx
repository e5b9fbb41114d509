import { Text } from '../primitives/Text';
import { Card } from './Card';
import { Section } from './Section';

/** A titled card of free text, such as notes. It renders nothing when `text` is empty. */
export function TextSection({ title, text }: { title: string; text: string }) {
  if (!text) {
    return null;
  }
  return (
    <Section title={title}>
      <Card>
        <Text selectable>{text}</Text>
      </Card>
    </Section>
  );
}

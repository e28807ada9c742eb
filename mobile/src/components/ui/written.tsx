import { Card } from './card';
import { Section } from './section';
import { Text } from './text';

/** A section of free text, or nothing if none was written. */
export function Written({ title, text }: { title: string; text: string }) {
  if (!text) return null;
  return (
    <Section title={title}>
      <Card>
        <Text selectable>{text}</Text>
      </Card>
    </Section>
  );
}

import { View } from 'react-native';

import { Card } from '@/components/ui/card';
import { Text } from '@/components/ui/text';
import type { PdfField, TextBlock } from '@/models/documents/pdf/blocks';

export function FieldList({ fields }: { fields: PdfField[] }) {
  return fields
    .filter(({ value }) => value.trim() !== '')
    .map(({ label, value }, index) => (
      <View key={index}>
        <Text variant="secondary">{label}</Text>
        <Text>{value}</Text>
      </View>
    ));
}

function Block({ block }: { block: TextBlock }) {
  switch (block.kind) {
    case 'heading':
      return (
        <Text variant="heading" role="heading" className="mt-1 border-t border-line pt-4">
          {block.text}
        </Text>
      );
    case 'paragraph':
      // One Text for many pages can exceed the largest layer that iOS draws.
      return block.text
        .trim()
        .split(/\n\s*\n/)
        .map((paragraph, index) => <Text key={index}>{paragraph}</Text>);
    case 'note':
      return <Text variant="secondary">{block.text}</Text>;
    case 'fields':
      return <FieldList fields={block.fields} />;
  }
}

interface TextBlocksProps {
  blocks: TextBlock[];
}

/** Shows the text of a PDF at a size for reading on the phone. */
export function TextBlocks({ blocks }: TextBlocksProps) {
  return (
    <Card className="gap-3">
      {blocks.map((block, index) => (
        <Block key={index} block={block} />
      ))}
    </Card>
  );
}

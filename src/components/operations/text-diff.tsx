import { Fragment, useMemo } from 'react';

import { Text, type TextProps, TextSpan } from '@/components/ui/text';
import { diffText } from '@/lib/text/diff-text';

const CHANGE_CLASS_NAMES = {
  unchanged: undefined,
  added: 'bg-highlight font-bold text-foreground',
  removed: 'text-muted line-through',
};

interface TextDiffProps extends TextProps {
  /** Null for a first version, which is shown without highlights. */
  previous: string | null;
  current: string;
  /** Leaves out the dropped words, for text that is read aloud. */
  isRemovedHidden?: boolean;
}

/** Shows `current` with the words that are new since `previous` highlighted, and the dropped ones struck through. */
export function TextDiff({ previous, current, isRemovedHidden, ...textProps }: TextDiffProps) {
  const allChanges = useMemo(() => diffText(previous ?? current, current), [previous, current]);
  const changes = isRemovedHidden ? allChanges.filter(({ kind }) => kind !== 'removed') : allChanges;
  return (
    <Text {...textProps}>
      {changes.map(({ kind, text }, index) => (
        <Fragment key={index}>
          <TextSpan className={CHANGE_CLASS_NAMES[kind]}>{text}</TextSpan>
          {kind === 'removed' && changes[index + 1]?.kind === 'added' ? ' ' : null}
        </Fragment>
      ))}
    </Text>
  );
}

import type { ReactElement } from 'react';

import type { SheetOfType } from '@/domain/editor';
import { useEditor } from '@/hooks/editor';

import { EditorSheetHeader } from '../EditorSheetHeader';
import { PagedList } from '../PagedList';
import { SelectionRow } from './SelectionRow';

const COUNT_WORDS: Record<number, string | undefined> = {
  2: 'Two',
  3: 'Three',
  4: 'Four',
  5: 'Five',
  6: 'Six',
};

export function SelectionStackSheet({
  sheet: { candidates },
}: {
  sheet: SheetOfType<'selectionStack'>;
}): ReactElement {
  const { inspectSelection } = useEditor();
  return (
    <>
      <EditorSheetHeader
        title="Which one?"
        subtitle={`${COUNT_WORDS[candidates.length] ?? candidates.length} things are under your finger`}
      />
      <PagedList
        items={candidates}
        renderItem={(selection, index) => (
          <SelectionRow key={index} selection={selection} onPress={() => inspectSelection(selection)} />
        )}
      />
    </>
  );
}

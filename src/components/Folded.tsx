import { useState, type ReactElement } from 'react';
import { useWords } from '@/contexts/DisplayContext';
import { Button } from './Button';

const FIRST_SHOWN = 5;

interface Props<Item> {
  /** The ones that matter most come first. */
  items: Item[];
  children(item: Item, place: number): ReactElement;
}

/** The first few of a long list, and a button for the rest. */
export function Folded<Item>({ items, children }: Props<Item>): ReactElement {
  const { common } = useWords();
  const [whole, setWhole] = useState(false);
  const long = items.length > FIRST_SHOWN + 1;
  return (
    <>
      {(long && !whole ? items.slice(0, FIRST_SHOWN) : items).map(children)}
      {long && (
        <Button
          kind="plain"
          icon={whole ? 'chevron-up' : 'chevron-down'}
          label={whole ? common.showFewer : common.showAll(items.length)}
          onPress={() => setWhole(!whole)}
        />
      )}
    </>
  );
}

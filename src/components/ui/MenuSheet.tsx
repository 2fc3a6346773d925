import { useCurrentSheet } from '@/contexts/sheets';
import { Icon } from './Icon';
import { Row, type RowProps } from './Row';
import { RowGroup } from './RowGroup';
import { Sheet } from './Sheet';

export interface MenuItem extends Pick<
  RowProps,
  'label' | 'icon' | 'description' | 'isDestructive'
> {
  /** Makes the item one of several exclusive choices. */
  isSelected?: boolean;
  onPress(): void;
}

interface MenuSheetProps {
  title: string;
  subtitle?: string;
  items: MenuItem[];
}

/** A list of actions or choices. Pressing one closes the sheet. */
export function MenuSheet({ title, subtitle, items }: MenuSheetProps) {
  const { closeSheet } = useCurrentSheet();
  return (
    <Sheet title={title} subtitle={subtitle}>
      <RowGroup>
        {items.map(({ isSelected, onPress, ...item }) => (
          <Row
            key={item.label}
            {...item}
            role={isSelected === undefined ? 'button' : 'radio'}
            aria-checked={isSelected}
            accessory={isSelected ? <Icon name="checkmark" color="accentText" /> : null}
            onPress={() => {
              closeSheet();
              onPress();
            }}
          />
        ))}
      </RowGroup>
    </Sheet>
  );
}

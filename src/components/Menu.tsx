import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { Action } from './Button';
import { IconButton } from './IconButton';
import { Row, RowGroup } from './Row';
import { Sheet } from './Sheet';

export interface MenuItem extends Action {
  destructive?: boolean;
}

interface MenuProps {
  items: MenuItem[];
  /** What the actions apply to. */
  title?: string;
}

/** A "⋮" button whose actions open at the bottom of the screen, under the thumb. */
export function Menu({ items, title }: MenuProps) {
  const { t } = useTranslation();
  const [open, setOpen] = useState(false);
  return (
    <>
      <IconButton
        icon="dots-vertical"
        color="muted"
        label={t('common.moreActions')}
        onPress={() => setOpen(true)}
      />
      {open && (
        <Sheet title={title ?? t('common.moreActions')} onClose={() => setOpen(false)}>
          <RowGroup>
            {items.map((item) => (
              <Row
                key={item.label}
                title={item.label}
                icon={item.icon}
                tone={item.destructive ? 'danger' : 'accent'}
                chevron={false}
                onPress={() => {
                  setOpen(false);
                  item.onPress();
                }}
              />
            ))}
          </RowGroup>
        </Sheet>
      )}
    </>
  );
}

import { router, type Href } from 'expo-router';
import { useState, type ReactElement } from 'react';

import { FLY_ILLUSTRATIONS } from '@/assets/illustrations/flies';
import { SCENE_ILLUSTRATIONS } from '@/assets/illustrations/scenes';
import { Card } from '@/components/ui/Card';
import { IconButton } from '@/components/ui/IconButton';
import { Illustration } from '@/components/ui/Illustration';
import { ListRow } from '@/components/ui/ListRow';
import { Sheet } from '@/components/ui/Sheet';

const MENU_ITEMS = [
  {
    title: 'New fly',
    subtitle: 'From a pattern or from scratch',
    picture: FLY_ILLUSTRATIONS['elk-hair-caddis-tan'],
    href: '/flies/new',
  },
  {
    title: 'New box',
    subtitle: 'Lay out a box you carry',
    picture: SCENE_ILLUSTRATIONS['empty-fly-box'],
    href: '/boxes/new?origin=fly-box',
  },
  {
    title: 'Enter a kit code',
    subtitle: 'Link a Riseform kit',
    picture: SCENE_ILLUSTRATIONS.kit,
    href: '/kit-code',
  },
];

export function AddMenuButton(): ReactElement {
  const [isMenuOpen, setIsMenuOpen] = useState(false);

  function openRoute(href: Href): void {
    setIsMenuOpen(false);
    router.push(href);
  }

  return (
    <>
      <IconButton
        label="Add a fly, box or kit"
        icon="plus"
        onPress={() => setIsMenuOpen(true)}
      />
      {isMenuOpen && (
        <Sheet title="Add to your Fly Box" onClose={() => setIsMenuOpen(false)}>
          {MENU_ITEMS.map(({ title, subtitle, picture, href }) => (
            <Card key={title} className="px-2">
              <ListRow
                title={title}
                subtitle={subtitle}
                leading={
                  <Illustration source={picture} className="h-[60px] w-20" />
                }
                onPress={() => openRoute(href)}
              />
            </Card>
          ))}
        </Sheet>
      )}
    </>
  );
}

import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Gradient } from '@/components/ui/Gradient';
import { Icon, type IconName } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { MAX_TITLE_FONT_SCALE, SHADOWS } from '@/lib/theme/tokens';

import { TabBarBackground } from './TabBarBackground';
import {
  IDENTIFY_BUTTON_OVERHANG,
  IDENTIFY_BUTTON_SIZE,
  TAB_BAR_HEIGHT,
} from './tabBarLayout';

interface Tab {
  routeName: string;
  label: string;
  icon: IconName;
  selectedIcon: IconName;
}

const TABS: Tab[] = [
  {
    routeName: 'index',
    label: 'Home',
    icon: 'home-variant-outline',
    selectedIcon: 'home-variant',
  },
  {
    routeName: 'fly-box',
    label: 'Fly Box',
    icon: 'view-grid-outline',
    selectedIcon: 'view-grid',
  },
  { routeName: 'map', label: 'Map', icon: 'map-outline', selectedIcon: 'map' },
  {
    routeName: 'journal',
    label: 'Journal',
    icon: 'notebook-outline',
    selectedIcon: 'notebook',
  },
];

const styles = StyleSheet.create({
  bar: { pointerEvents: 'box-none' },
  tab: { height: TAB_BAR_HEIGHT, marginTop: IDENTIFY_BUTTON_OVERHANG },
  identifyButton: { width: IDENTIFY_BUTTON_SIZE, height: IDENTIFY_BUTTON_SIZE },
});

interface Props extends BottomTabBarProps {
  onIdentify: () => void;
}

export function TabBar({
  state,
  navigation,
  insets,
  onIdentify,
}: Props): ReactElement {
  function renderTab(tab: Tab): ReactElement {
    const isSelected = state.routes[state.index].name === tab.routeName;
    const color = isSelected ? 'primary' : 'muted-foreground';
    return (
      <Touchable
        key={tab.routeName}
        role="tab"
        label={tab.label}
        aria-selected={isSelected}
        onPress={() => navigation.navigate(tab.routeName)}
        className="flex-1 items-center justify-center gap-0.5"
        style={styles.tab}
      >
        <Icon
          name={isSelected ? tab.selectedIcon : tab.icon}
          size={25}
          color={color}
        />
        <Text
          variant="caption"
          color={color}
          maxFontSizeMultiplier={MAX_TITLE_FONT_SCALE}
        >
          {tab.label}
        </Text>
      </Touchable>
    );
  }

  return (
    <View
      role="tablist"
      className="absolute inset-x-0 bottom-0 flex-row"
      style={[styles.bar, { paddingBottom: insets.bottom }]}
    >
      <TabBarBackground height={TAB_BAR_HEIGHT + insets.bottom} />
      {TABS.slice(0, 2).map(renderTab)}
      <Touchable
        role="tab"
        label="Identify"
        onPress={onIdentify}
        className="mx-3 items-center justify-center rounded-full"
        style={[styles.identifyButton, SHADOWS.raised]}
      >
        <Gradient name="navy" borderRadius={IDENTIFY_BUTTON_SIZE / 2} />
        <Icon name="camera-iris" size={34} color="white" />
      </Touchable>
      {TABS.slice(2).map(renderTab)}
    </View>
  );
}

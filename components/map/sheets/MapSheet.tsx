import BottomSheet, {
  BottomSheetScrollView,
  type BottomSheetBackgroundProps,
} from '@gorhom/bottom-sheet';
import { useIsFocused } from '@react-navigation/native';
import { useEffect, type PropsWithChildren, type ReactElement } from 'react';
import { BackHandler, Platform, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useTabBarInset } from '@/components/navigation/tabBarLayout';
import { IconButton } from '@/components/ui/IconButton';
import { SHADOWS } from '@/lib/theme/tokens';

function SheetBackground({ style }: BottomSheetBackgroundProps): ReactElement {
  return (
    <View
      className="rounded-t-3xl bg-background"
      style={[style, SHADOWS.raised]}
    />
  );
}

function SheetHandle(): ReactElement {
  return <View className="my-2 h-1 w-10 self-center rounded-full bg-border" />;
}

interface Props extends PropsWithChildren {
  onClose: () => void;
}

/** A sheet that leaves the map usable. A swipe down, its Close button and Android's back button close it. */
export function MapSheet({ onClose, children }: Props): ReactElement {
  const insets = useSafeAreaInsets();
  const tabBarInset = useTabBarInset();
  const isFocused = useIsFocused();

  useEffect(() => {
    if (Platform.OS !== 'android' || !isFocused) return;
    const subscription = BackHandler.addEventListener(
      'hardwareBackPress',
      () => {
        onClose();
        return true;
      }
    );
    return () => subscription.remove();
  }, [isFocused, onClose]);

  return (
    <BottomSheet
      enablePanDownToClose
      topInset={insets.top + 8}
      // By default the sheet is one accessibility element, which hides its content from VoiceOver.
      accessible={false}
      accessibilityRole={null}
      accessibilityLabel={null}
      backgroundComponent={SheetBackground}
      handleComponent={SheetHandle}
      onClose={onClose}
    >
      <BottomSheetScrollView testID="map-sheet">
        <View className="gap-3 px-4" style={{ paddingBottom: tabBarInset + 8 }}>
          {children}
          <View className="absolute right-1 top-0">
            <IconButton
              label="Close"
              icon="close"
              variant="plain"
              onPress={onClose}
            />
          </View>
        </View>
      </BottomSheetScrollView>
    </BottomSheet>
  );
}

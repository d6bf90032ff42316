import type { ReactElement } from 'react';
import { View } from 'react-native';

/** Four corner marks on the edges of the parent. */
export function FrameCorners(): ReactElement {
  return (
    <>
      <View className="absolute left-0 top-0 h-7 w-7 rounded-tl-md border-l-4 border-t-4 border-highlight" />
      <View className="absolute right-0 top-0 h-7 w-7 rounded-tr-md border-r-4 border-t-4 border-highlight" />
      <View className="absolute bottom-0 left-0 h-7 w-7 rounded-bl-md border-b-4 border-l-4 border-highlight" />
      <View className="absolute bottom-0 right-0 h-7 w-7 rounded-br-md border-b-4 border-r-4 border-highlight" />
    </>
  );
}

import { useState, type PropsWithChildren } from 'react';
import { View, type NativeScrollEvent, type NativeSyntheticEvent } from 'react-native';
import { create } from 'zustand';

const ROWS_ABOVE = 12;
const ROWS_BELOW = 24;
const USUAL_ROW_HEIGHT = 65;

/** The share of the list that has scrolled out at the top. */
const useScrolledShare = create(() => 0);

export function followScroll({ nativeEvent }: NativeSyntheticEvent<NativeScrollEvent>): void {
  useScrolledShare.setState(nativeEvent.contentOffset.y / nativeEvent.contentSize.height || 0);
}

export const resetScroll = (): void => useScrolledShare.setState(0);

interface NearViewportProps {
  index: number;
  count: number;
  /** Mounted wherever it is, as the row being dragged must be. */
  pinned: boolean;
}

/** A sortable grid mounts all its rows. This leaves the distant ones empty, so that they neither render nor tick. */
export function NearViewport({ index, count, pinned, children }: PropsWithChildren<NearViewportProps>) {
  const [height, setHeight] = useState(USUAL_ROW_HEIGHT);
  const near = useScrolledShare((share) => index > share * count - ROWS_ABOVE && index < share * count + ROWS_BELOW);
  const shown = near || pinned;
  return (
    <View style={!shown && { height }} onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height || height)}>
      {shown && children}
    </View>
  );
}

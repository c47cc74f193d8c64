import { router, useSegments } from 'expo-router';
import { useEffect } from 'react';
import { BackHandler, Platform } from 'react-native';
import { goBack } from '../../lib/navigation';

/** A screen that a link opened has none beneath it, so Android's back button would close the app, form and all. */
export function BackToMarkets() {
  const [group] = useSegments();
  const pushed = group !== '(tabs)' && group !== '(auth)';

  useEffect(() => {
    if (Platform.OS !== 'android' || !pushed) return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      if (router.canGoBack()) return false;
      goBack();
      return true;
    });
    return () => subscription.remove();
  }, [pushed]);

  return null;
}

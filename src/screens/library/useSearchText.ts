import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { BackHandler, Platform } from 'react-native';

/** The search field's text. Android's back button clears it before it leaves the tab. */
export function useSearchText(): [string, (text: string) => void] {
  const [text, setText] = useState('');
  const hasText = text !== '';
  useFocusEffect(
    useCallback(() => {
      if (Platform.OS === 'android' && hasText) {
        const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
          setText('');
          return true;
        });
        return () => subscription.remove();
      }
    }, [hasText]),
  );
  return [text, setText];
}

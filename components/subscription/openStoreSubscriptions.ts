import { openURL } from 'expo-linking';
import { Platform } from 'react-native';

const STORE_SUBSCRIPTIONS_URL =
  Platform.OS === 'ios'
    ? 'https://apps.apple.com/account/subscriptions'
    : 'https://play.google.com/store/account/subscriptions';

/** Opens the store page on which the user changes or cancels a subscription. */
export function openStoreSubscriptions(): void {
  void openURL(STORE_SUBSCRIPTIONS_URL);
}

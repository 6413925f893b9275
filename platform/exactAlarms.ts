import type { ExactAlarms } from '@/features/reminders';
import { t } from '@/i18n';
import { requireOptionalNativeModule } from 'expo';
import { Alert, Platform } from 'react-native';

const FIRST_API_WITH_ALARM_SETTING = 31;

interface ExactAlarmsModule {
  areAllowed(): boolean;
  openSettings(): void;
}

function exactAlarmsOf(native: ExactAlarmsModule): ExactAlarms {
  const openSettings = () => native.openSettings();
  return {
    allowed: () => native.areAllowed(),
    openSettings,
    // A system dialog, like the permission prompt that it follows: it may come over the sheet or the keyboard.
    ask: () =>
      Alert.alert(t('reminders.exactQuestion'), t('reminders.exactReason'), [
        { text: t('reminders.notNow'), style: 'cancel' },
        { text: t('reminders.carryOn'), onPress: openSettings },
      ]),
  };
}

// modules/exact-alarms, which Expo Go lacks.
const native =
  Platform.OS === 'android' &&
  Platform.Version >= FIRST_API_WITH_ALARM_SETTING &&
  requireOptionalNativeModule<ExactAlarmsModule>('ExactAlarms');

export const exactAlarms = native ? exactAlarmsOf(native) : undefined;

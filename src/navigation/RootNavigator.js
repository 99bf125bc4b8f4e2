import {
  DarkTheme,
  DefaultTheme,
  NavigationContainer,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useMemo } from 'react';
import { Keyboard } from 'react-native';

import { useTheme } from '../context/ThemeContext';
import { useSetting } from '../hooks/useSetting';
import { AboutScreen } from '../screens/About/AboutScreen';
import { ConversationScreen } from '../screens/Conversation/ConversationScreen';
import { SavedConversationScreen } from '../screens/Conversation/SavedConversationScreen';
import { CurrencyPickerScreen } from '../screens/Currency/CurrencyPickerScreen';
import { CurrencyScreen } from '../screens/Currency/CurrencyScreen';
import { HistoryEntryScreen } from '../screens/History/HistoryEntryScreen';
import { LanguagePickerScreen } from '../screens/LanguagePicker/LanguagePickerScreen';
import { LargeTextScreen } from '../screens/LargeText/LargeTextScreen';
import { LanguagesStepScreen } from '../screens/Onboarding/LanguagesStepScreen';
import { NotificationsStepScreen } from '../screens/Onboarding/NotificationsStepScreen';
import { PacksScreen } from '../screens/Packs/PacksScreen';
import { PaywallScreen } from '../screens/Paywall/PaywallScreen';
import { PhrasesScreen } from '../screens/Phrases/PhrasesScreen';
import { CameraScreen } from '../screens/Scan/CameraScreen';
import { PhotoScreen } from '../screens/Scan/PhotoScreen';
import { TipScreen } from '../screens/Tip/TipScreen';
import { UnitsScreen } from '../screens/Units/UnitsScreen';
import { TabNavigator } from './TabNavigator';

const Stack = createNativeStackNavigator();

// A native modal would cover the toasts on iOS, so these screens only slide up like one.
const MODAL_OPTIONS = { animation: 'slide_from_bottom' };

// A field of a covered screen can keep its focus, and its keyboard would cover the new screen.
const SCREEN_LISTENERS = { blur: () => Keyboard.dismiss() };

export function RootNavigator() {
  const [isOnboarded] = useSetting('isOnboarded');
  return (
    <NavigationContainer
      theme={useNavigationTheme()}
      documentTitle={{ enabled: false }}
    >
      <Stack.Navigator
        screenOptions={{ headerShown: false }}
        screenListeners={SCREEN_LISTENERS}
      >
        {isOnboarded ? (
          <>
            <Stack.Screen name="Tabs" component={TabNavigator} />
            <Stack.Screen
              name="Camera"
              component={CameraScreen}
              options={MODAL_OPTIONS}
            />
            <Stack.Screen name="Photo" component={PhotoScreen} />
            <Stack.Screen
              name="Conversation"
              component={ConversationScreen}
              options={MODAL_OPTIONS}
            />
            <Stack.Screen
              name="SavedConversation"
              component={SavedConversationScreen}
            />
            <Stack.Screen name="HistoryEntry" component={HistoryEntryScreen} />
            <Stack.Screen name="Currency" component={CurrencyScreen} />
            <Stack.Screen
              name="CurrencyPicker"
              component={CurrencyPickerScreen}
              options={MODAL_OPTIONS}
            />
            <Stack.Screen name="Tip" component={TipScreen} />
            <Stack.Screen name="Units" component={UnitsScreen} />
            <Stack.Screen name="Phrases" component={PhrasesScreen} />
            <Stack.Screen name="Packs" component={PacksScreen} />
            <Stack.Screen name="About" component={AboutScreen} />
            <Stack.Screen
              name="Paywall"
              component={PaywallScreen}
              options={MODAL_OPTIONS}
            />
            <Stack.Screen
              name="LargeText"
              component={LargeTextScreen}
              options={MODAL_OPTIONS}
            />
          </>
        ) : (
          <>
            <Stack.Screen
              name="LanguagesStep"
              component={LanguagesStepScreen}
            />
            <Stack.Screen
              name="NotificationsStep"
              component={NotificationsStepScreen}
            />
          </>
        )}
        <Stack.Screen
          name="LanguagePicker"
          component={LanguagePickerScreen}
          options={MODAL_OPTIONS}
        />
      </Stack.Navigator>
    </NavigationContainer>
  );
}

function useNavigationTheme() {
  const { colors, isDark } = useTheme();
  return useMemo(() => {
    const baseTheme = isDark ? DarkTheme : DefaultTheme;
    return {
      ...baseTheme,
      colors: { ...baseTheme.colors, background: colors.background },
    };
  }, [colors, isDark]);
}

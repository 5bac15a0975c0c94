import type { ReactElement } from 'react';
import { AboutScreen } from '../../screens/about/AboutScreen';
import { AsrSettingScreen } from '../../screens/settings/AsrSettingScreen';
import { CorrectionsSettingScreen } from '../../screens/settings/CorrectionsSettingScreen';
import { HighLatitudeSettingScreen } from '../../screens/settings/HighLatitudeSettingScreen';
import { HijriOffsetSettingScreen } from '../../screens/settings/HijriOffsetSettingScreen';
import { LanguageSettingScreen } from '../../screens/settings/LanguageSettingScreen';
import { MethodSettingScreen } from '../../screens/settings/MethodSettingScreen';
import { PrayerRemindersSettingScreen } from '../../screens/settings/PrayerRemindersSettingScreen';
import { SchoolSettingScreen } from '../../screens/settings/SchoolSettingScreen';
import { SettingsScreen } from '../../screens/settings/SettingsScreen';
import { ThemeSettingScreen } from '../../screens/settings/ThemeSettingScreen';
import { Stack } from '../Stack';

export const settingsRoutes: ReactElement = (
  <Stack.Group>
    <Stack.Screen name="Settings" component={SettingsScreen} />
    <Stack.Screen name="SchoolSetting" component={SchoolSettingScreen} />
    <Stack.Screen name="MethodSetting" component={MethodSettingScreen} />
    <Stack.Screen name="AsrSetting" component={AsrSettingScreen} />
    <Stack.Screen name="HighLatitudeSetting" component={HighLatitudeSettingScreen} />
    <Stack.Screen name="CorrectionsSetting" component={CorrectionsSettingScreen} />
    <Stack.Screen name="HijriOffsetSetting" component={HijriOffsetSettingScreen} />
    <Stack.Screen name="PrayerRemindersSetting" component={PrayerRemindersSettingScreen} />
    <Stack.Screen name="LanguageSetting" component={LanguageSettingScreen} />
    <Stack.Screen name="ThemeSetting" component={ThemeSettingScreen} />
    <Stack.Screen name="About" component={AboutScreen} />
  </Stack.Group>
);

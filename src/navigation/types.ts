import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { ProgramId } from '../content/types';
import type { Prayer } from '../domain/prayer/types';
import type { LocationTarget } from '../tasks/refreshLocation';

export type TabParamList = {
  Today: undefined;
  Library: undefined;
  Programs: undefined;
};

export type RootParamList = {
  Welcome: undefined;
  SchoolStep: undefined;
  MethodStep: undefined;
  LocationStep: undefined;

  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  PrayerDetail: { prayer: Prayer };
  LocationOptions: { target: LocationTarget };
  CitySearch: { target: LocationTarget };
  Timetable: undefined;
  Qibla: undefined;

  Category: { categoryId: string };
  DuaDetail: { duaId: string };
  ReaderOptions: undefined;
  ShareCard: { duaId: string };
  Saved: undefined;
  Names: undefined;
  NamesProvenance: undefined;

  Program: { programId: ProgramId };
  Memorize: { duaId: string };
  Tasbeeh: undefined;

  Settings: undefined;
  SchoolSetting: undefined;
  MethodSetting: undefined;
  AsrSetting: undefined;
  HighLatitudeSetting: undefined;
  CorrectionsSetting: undefined;
  HijriOffsetSetting: undefined;
  PrayerRemindersSetting: undefined;
  LanguageSetting: undefined;
  ThemeSetting: undefined;
  About: undefined;
};

export type ScreenProps<Name extends keyof RootParamList> = NativeStackScreenProps<
  RootParamList,
  Name
>;

type AppParamList = RootParamList;

declare global {
  namespace ReactNavigation {
    interface RootParamList extends AppParamList {}
  }
}

import type { Answer, Bin, CountryCode, Region } from '@binocle/common';
import type { StackNavigationProp, StackScreenProps } from '@react-navigation/stack';
import type { Question } from '../services/historyService.ts';
import type { Identified } from '../services/identifyService.ts';
import type { LocateProblem } from '../services/regionService.ts';
import type { Scan } from '../storage/scanTable.ts';

export type ItemSelection = {
  title: string;
  caption: string;
  itemKeys: string[];
  /** Where they all go in the case that `title` names. It is shown in place of their usual bins. */
  exceptionBin?: Bin;
};

export type Routes = {
  Onboarding: undefined;
  Language: undefined;
  Countries: { problem: LocateProblem } | undefined;
  /** `problem` is set when the country was guessed from the network. */
  Regions: { countryCode: CountryCode; problem?: LocateProblem };
  NearBorder: { region: Region; nearby: Region[] };
  Home: { startDescribing: boolean } | undefined;
  Capture: undefined;
  Identifying: { question: Question };
  /** Without `fresh`, the answer comes from History and is read-only. */
  Answer: { scanId: string; fresh?: Omit<Identified, 'scan'> };
  Feedback: { scan: Scan };
  /** With an answer, the map shows where its item can be brought. */
  Map: { answer: Answer } | undefined;
  History: undefined;
  Bins: { query: string } | undefined;
  Bin: { bin: Bin };
  /** The A–Z, of every item unless some are selected. */
  Items: ItemSelection | undefined;
  Item: { answer: Answer };
  /** Without `other`, the comparison is with the previous region. */
  Differences: { other: Region } | undefined;
  CompareCountries: undefined;
  CompareRegions: { countryCode: CountryCode };
  Settings: undefined;
  Privacy: undefined;
  Credits: undefined;
};

export type AppNavigation = StackNavigationProp<Routes>;
export type ScreenProps<Name extends keyof Routes> = StackScreenProps<Routes, Name>;

/** Closes every screen above Home and opens this one, so that Back leads Home. */
export function openOverHome<Name extends keyof Routes>(
  navigation: Pick<AppNavigation, 'getState' | 'reset'>,
  name: Name,
  params?: Routes[Name],
): void {
  const [home] = navigation.getState().routes;
  navigation.reset({
    index: 1,
    routes: [
      { name: 'Home', key: home?.key },
      { name, params },
    ],
  });
}

export function describeOnHome(navigation: Pick<AppNavigation, 'popTo'>): void {
  navigation.popTo('Home', { startDescribing: true });
}

import type { NativeStackScreenProps } from "@react-navigation/native-stack";

import type { SetOptions } from "../models/ProblemSet";

export type RootStackParamList = {
  Home: undefined;
  /** The parameters override the initial values of the form. */
  NewSet: Partial<SetOptions> | undefined;
  SetPreview: { setId: string };
  /** Continues the set's interrupted attempt, if there is one. */
  Solving: { setId: string };
  HandBack: { setId: string; attemptId: string };
  Results: { setId: string; attemptId: string };
  Explanation: { setId: string; attemptId: string; problemId: string };
  Mistakes: undefined;
  Export: { setId: string };
  PaperAnswers: { setId: string };
  Settings: undefined;
  About: undefined;
  Privacy: undefined;
  Licenses: undefined;
  LicenseText: { packageName: string; text: string };
};

export type ScreenProps<RouteName extends keyof RootStackParamList> =
  NativeStackScreenProps<RootStackParamList, RouteName>;

declare global {
  namespace ReactNavigation {
    // Types `useNavigation()` in the layers that may not import this file.
    interface RootParamList extends RootStackParamList {}
  }
}

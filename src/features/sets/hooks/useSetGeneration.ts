import { CommonActions, useNavigation } from "@react-navigation/native";
import { useSetAtom } from "jotai";
import { useState } from "react";

import { saveSetAtom } from "../../../atoms/recordAtoms";
import { createProblemSet } from "../../../core/generation/createProblemSet";
import { createRecordContext } from "../../../core/platform/createRecordContext";
import { useExclusiveAction } from "../../../hooks/useExclusiveAction";
import { useInterstitial } from "../../../hooks/useInterstitial";
import type { SetOptions } from "../../../models/ProblemSet";

const SEED_RANGE = 2 ** 31;

interface SetGeneration {
  isGenerating: boolean;
  /** Stores a new set, shows the interstitial and opens the set's preview. */
  generateSet(options: SetOptions): Promise<void>;
}

export function useSetGeneration(): SetGeneration {
  const navigation = useNavigation();
  const saveSet = useSetAtom(saveSetAtom);
  const showInterstitial = useInterstitial();
  const [isGenerating, setIsGenerating] = useState(false);

  /** Keeps only Home below the preview, so repeated practice does not grow the stack. */
  function openPreview(setId: string): void {
    navigation.dispatch((state) =>
      CommonActions.reset({
        index: 1,
        routes: [
          { name: "Home", key: state.routes[0]?.key },
          { name: "SetPreview", params: { setId } },
        ],
      }),
    );
  }

  const generateSet = useExclusiveAction(async (options: SetOptions) => {
    const seed = Math.floor(Math.random() * SEED_RANGE);
    const problemSet = createProblemSet(options, seed, createRecordContext());
    if (!saveSet(problemSet)) {
      return;
    }
    setIsGenerating(true);
    await showInterstitial();
    if (navigation.isFocused()) {
      openPreview(problemSet.id);
    }
  });

  return { generateSet, isGenerating };
}

import { useAtomValue } from "jotai";

import { dependenciesAtom } from "../atoms/serviceAtoms";
import type { AppServices } from "../core/platform/types";

export function useServices(): AppServices {
  return useAtomValue(dependenciesAtom).services;
}

import type { SetOptions } from "../../models/ProblemSet";
import { findTargetRule, isUnitAllowed } from "./targetRules";

/**
 * Applies the kind and the coarsest unit that `options.targetCause` requires.
 * The cause "other" resolves to an untargeted set.
 */
export function resolveSetOptions(options: SetOptions): SetOptions {
  const rule = findTargetRule(options.targetCause);
  if (!rule) {
    return { ...options, targetCause: null };
  }
  return {
    ...options,
    kind: rule.kind,
    unit: isUnitAllowed(options.unit, rule) ? options.unit : rule.coarsestUnit,
  };
}

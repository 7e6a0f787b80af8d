import { atom, createStore } from "jotai";

import type { AppServices, SqlDatabase } from "../core/platform/types";

interface AppDependencies {
  services: AppServices;
  database: SqlDatabase;
}

export type AppStore = ReturnType<typeof createStore>;

const injectedDependenciesAtom = atom<AppDependencies | null>(null);

export const dependenciesAtom = atom((get) => {
  const dependencies = get(injectedDependenciesAtom);
  if (!dependencies) {
    throw new Error("dependenciesAtom requires a store from createAppStore");
  }
  return dependencies;
});

export function createAppStore(dependencies: AppDependencies): AppStore {
  const store = createStore();
  store.set(injectedDependenciesAtom, dependencies);
  return store;
}

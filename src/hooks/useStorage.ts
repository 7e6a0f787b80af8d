import { useFocusEffect } from "@react-navigation/native";
import { useStore } from "jotai";
import { useCallback, useState } from "react";

import { type StorageState, storageStateAtom } from "../atoms/storageAtoms";

/**
 * Returns the storage state, to be used as the `useMemo` dependency of a query.
 * It updates only while the screen is focused, so a write runs no query for
 * the screens lower in the stack.
 */
export function useStorage(): StorageState {
  const store = useStore();
  const [storage, setStorage] = useState(() => store.get(storageStateAtom));

  useFocusEffect(
    useCallback(() => {
      function updateStorage(): void {
        setStorage(store.get(storageStateAtom));
      }
      updateStorage();
      return store.sub(storageStateAtom, updateStorage);
    }, [store]),
  );

  return storage;
}

import uuid from "react-native-uuid";

import type { RecordContext } from "../../models/RecordContext";

export function createRecordContext(): RecordContext {
  return { now: new Date(), createId: () => uuid.v4() };
}

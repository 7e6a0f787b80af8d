import type { ReactElement } from "react";

import { initializeDatabase } from "../src/core/storage/initializeDatabase";
import {
  DATABASE_STORAGE_KEY,
  readSimulation,
  type Simulation,
  SIMULATION_STORAGE_KEY,
  updateSimulation,
} from "./previewStorage";
import { insertSampleHistory } from "./sampleData/insertSampleHistory";
import { openPreviewDatabase } from "./services/openPreviewDatabase";

const CONTROLS: {
  [Key in keyof Simulation]: {
    name: Key;
    label: string;
    values: Simulation[Key][];
  };
}[keyof Simulation][] = [
  { name: "ads", label: "Ads", values: ["none", "shown", "slow", "failed"] },
  { name: "storage", label: "Storage", values: ["available", "full"] },
  { name: "permission", label: "Permission", values: ["granted", "denied"] },
  { name: "export", label: "Export", values: ["working", "slow", "failed"] },
  {
    name: "database",
    label: "Database",
    values: ["working", "unreadable", "newer"],
  },
];

function clearPreviewStorage(): void {
  localStorage.removeItem(DATABASE_STORAGE_KEY);
  localStorage.removeItem(SIMULATION_STORAGE_KEY);
}

function resetData(): void {
  clearPreviewStorage();
  location.reload();
}

async function loadSampleHistory(): Promise<void> {
  clearPreviewStorage();
  const database = await openPreviewDatabase();
  initializeDatabase(database);
  insertSampleHistory(database, new Date());
  location.reload();
}

export function PreviewPanel(): ReactElement {
  const simulation = readSimulation();

  return (
    <>
      <h2>Preview data</h2>
      <button onClick={loadSampleHistory}>Load six weeks of history</button>
      <button onClick={resetData}>Reset data</button>
      <h2>Simulate</h2>
      {CONTROLS.map(({ name, label, values }) => (
        <label key={name}>
          {label}
          <select
            defaultValue={simulation[name]}
            onChange={({ target }) =>
              updateSimulation({ [name]: target.value })
            }
          >
            {values.map((value) => (
              <option key={value}>{value}</option>
            ))}
          </select>
        </label>
      ))}
    </>
  );
}

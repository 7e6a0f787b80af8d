import type { AdMode } from "./services/createFakeAdSlots";

/** The preview's localStorage keys. Browser tests write them directly. */
export const DATABASE_STORAGE_KEY = "tocki.database";
export const SIMULATION_STORAGE_KEY = "tocki.simulation";

/** The conditions that the stand-in services simulate. */
export interface Simulation {
  ads: AdMode;
  database: "working" | "unreadable" | "newer";
  export: "working" | "slow" | "failed";
  permission: "granted" | "denied";
  storage: "available" | "full";
}

const DEFAULT_SIMULATION: Simulation = {
  ads: "none",
  database: "working",
  export: "working",
  permission: "granted",
  storage: "available",
};

export function readSimulation(): Simulation {
  return {
    ...DEFAULT_SIMULATION,
    ...JSON.parse(localStorage.getItem(SIMULATION_STORAGE_KEY) ?? "{}"),
  };
}

export function updateSimulation(changes: Partial<Simulation>): void {
  localStorage.setItem(
    SIMULATION_STORAGE_KEY,
    JSON.stringify({ ...readSimulation(), ...changes }),
  );
}

import { useQueryClient } from "@tanstack/react-query";
import { SettingsCard } from "@toposcope/app/src/components/settings/SettingsCard";
import { DAY_MS } from "@toposcope/shared/units";

import { buildPurchases, getTestPlan } from "../billing/fakePurchases";
import { simulatedClock } from "../simulator/simulatedClock";
import type { SimulatorPatch } from "../simulator/simulatorState";
import { updateSimulator, useSimulatorStore } from "../simulator/simulatorStore";
import { ChoiceRow } from "./ChoiceRow";

export function StoreControls() {
  const queryClient = useQueryClient();
  const { purchases, storeAnswer, needsRestore, clockOffsetMs } = useSimulatorStore();

  function updateStore(patch: SimulatorPatch) {
    updateSimulator(patch);
    void queryClient.invalidateQueries({ queryKey: ["entitlement"] });
  }

  return (
    <SettingsCard title="App store">
      <ChoiceRow
        title="Plan"
        hint="A signed-in account also keeps the plans that it has synced."
        options={{
          Free: "free",
          Lifetime: "lifetime",
          Monthly: "monthly",
          Yearly: "yearly",
          Trial: "trial",
          Expired: "expired",
        }}
        value={getTestPlan(purchases, simulatedClock.now())}
        onChange={(plan) => updateStore({ purchases: buildPurchases(plan, simulatedClock.now()) })}
      />
      <ChoiceRow
        title="Next purchase"
        options={{
          Succeeds: "purchased",
          Pending: "pending",
          Cancelled: "cancelled",
          Fails: "failed",
          "Store unavailable": "unavailable",
        }}
        value={storeAnswer}
        onChange={(answer) => updateStore({ storeAnswer: answer })}
      />
      <ChoiceRow
        title="Purchases"
        options={{ "On this phone": false, "Need a restore": true }}
        value={needsRestore}
        onChange={(value) => updateStore({ needsRestore: value })}
      />
      <ChoiceRow
        title="Clock"
        options={{ Now: 0, "+8 days": 8 * DAY_MS, "+45 days": 45 * DAY_MS }}
        value={clockOffsetMs}
        onChange={(offsetMs) => updateStore({ clockOffsetMs: offsetMs })}
      />
    </SettingsCard>
  );
}

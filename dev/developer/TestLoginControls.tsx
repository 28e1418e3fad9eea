import { useMutation } from "@tanstack/react-query";
import { SettingsCard } from "@toposcope/app/src/components/settings/SettingsCard";
import { ErrorBanner } from "@toposcope/app/src/components/ui";
import { useUser } from "@toposcope/app/src/hooks/useUser";
import { useAppData } from "@toposcope/app/src/providers/AppDataContext";

import { requestTestLogin } from "../testLogin";
import { ChoiceRow } from "./ChoiceRow";

export function TestLoginControls() {
  const { api, session } = useAppData();
  const user = useUser();
  const { mutate: switchUser, error } = useMutation({
    async mutationFn(displayName: string | null) {
      await session.signOut();
      if (displayName === null) return;
      const login = { username: displayName.toLowerCase(), displayName };
      await session.signIn(await requestTestLogin(api, login));
    },
  });

  return (
    <>
      <SettingsCard title="Account">
        <ChoiceRow
          title="Test login"
          hint="For any other address, the server prints the sign-in code."
          options={{ "Signed out": null, Anna: "Anna", Ben: "Ben", Chiara: "Chiara" }}
          value={user?.displayName ?? null}
          onChange={switchUser}
        />
      </SettingsCard>
      {error && <ErrorBanner error={error} />}
    </>
  );
}
